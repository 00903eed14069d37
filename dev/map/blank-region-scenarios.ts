import type { Scenario } from "@dev/browser/feature-preview";
import {
  disableLocationServices,
  joinTrace,
  leaveRoute,
  startTrace,
  walkTowardsTurn,
} from "@dev/navigation/guidance-stages";
import { LIBRARY } from "@dev/navigation/sample-destinations";
import { SAMPLE_TILE_SOURCE_URL } from "@dev/regions/helsinki-region";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { addSampleTraces, SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { acquireFix } from "./acquire-fix";
import { installBlankRegion } from "./install-blank-region";

const LOAD_ONLINE = ["map-missing-detail-action"];

function createBlankScenario(scenario: Scenario, ...stages: ((app: SimulatedApp) => unknown)[]): Scenario {
  return {
    ...scenario,
    isFreshInstall: true,
    // A walk would first ask whether to use the routing server.
    settings: { tileSourceUrl: SAMPLE_TILE_SOURCE_URL, travelMode: "drive" },
    async prepare(app) {
      for (const runStage of [installBlankRegion, ...stages]) await runStage(app);
    },
  };
}

function createTraceScenario(name: "TraceDetail" | "TrimTrace"): Scenario {
  return createBlankScenario({ screen: { name, params: { traceId: SAMPLE_TRACE_ID } } }, addSampleTraces);
}

const GUIDANCE: Scenario = { screen: { name: "Guidance" }, isClockStopped: true };
const TRACE_DETAIL = createTraceScenario("TraceDetail");

/** The maps outside the Map tab, where an installed region has no tiles. */
export const BLANK_REGION_SCENARIOS: Record<string, Scenario> = {
  "map-blank-guidance": createBlankScenario(GUIDANCE, walkTowardsTurn),
  "map-blank-guidance-overview": createBlankScenario(
    { ...GUIDANCE, interactions: [{ optionalTestId: "toggle-overview" }] },
    walkTowardsTurn,
  ),
  "map-blank-guidance-off-route": createBlankScenario(GUIDANCE, addSampleTraces, startTrace, joinTrace, leaveRoute),
  "map-blank-guidance-access-lost": createBlankScenario(GUIDANCE, walkTowardsTurn, disableLocationServices),
  "map-blank-trace": TRACE_DETAIL,
  "map-blank-trace-loaded": { ...TRACE_DETAIL, interactions: LOAD_ONLINE },
  "map-blank-trace-load-failed": {
    ...TRACE_DETAIL,
    configure: ({ adapters }) => adapters.network.setOnline(false),
    interactions: LOAD_ONLINE,
  },
  "map-blank-trim": createTraceScenario("TrimTrace"),
  "map-blank-destination": createBlankScenario({ tab: "Navigate" }, acquireFix, ({ runtime }) =>
    runtime.destinations.selectDestination(LIBRARY),
  ),
  "map-blank-dashboard": createBlankScenario({ tab: "Dashboard" }, acquireFix),
};
