import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace, type TraceOptions } from "./generate-trace";
import { getHelsinkiAltitudeM, OLD_CHURCH_TO_ESPLANADI, STATION_TO_HAKANIEMI } from "./helsinki-paths";
import { createLongTrek } from "./long-trek";
import { addSampleTraces, createVaryingSpeed, SAMPLE_TRACE_ID } from "./sample-traces";

const DAY_MS = 86_400_000;
const BUS_STOP_DISTANCE_M = 700;
const getWalkingSpeedMps = createVaryingSpeed(4.8);
const getBusSpeedMps = createVaryingSpeed(22);

const SAMPLE_DETAIL = { name: "TraceDetail", params: { traceId: SAMPLE_TRACE_ID } } as const;
const SAMPLE_ACTIONS = `trace-actions-${SAMPLE_TRACE_ID}`;

/** Stores one more trace and opens it on `screenName`. */
function createTraceScenario(screenName: "TraceDetail" | "TrimTrace", options: Omit<TraceOptions, "id">): Scenario {
  const id = "scenario-trace";
  const defaults = {
    path: OLD_CHURCH_TO_ESPLANADI,
    getSpeedMps: getWalkingSpeedMps,
    getAltitudeM: getHelsinkiAltitudeM,
  };
  return {
    tab: "Traces",
    screen: { name: screenName, params: { traceId: id } },
    async prepare(app) {
      await storeGeneratedTrace(app, { id, ...defaults, ...options });
    },
  };
}

async function addManyTraces(app: SimulatedApp): Promise<void> {
  for (let ageDays = 1; ageDays <= 100; ageDays += 1) {
    await storeGeneratedTrace(app, {
      id: `walk-${ageDays}`,
      name: "Walk to work",
      path: STATION_TO_HAKANIEMI,
      startTimeMs: app.runtime.clock.getTimeMs() - ageDays * DAY_MS,
      intervalSec: 30,
      getAltitudeM: getHelsinkiAltitudeM,
    });
  }
}

/** Replaces the result of the queries behind the list and the detail. */
function interceptSummaryQueries(getResult: () => Promise<never>) {
  return async ({ runtime: { database } }: SimulatedApp) => {
    const { query } = database;
    database.query = (sql, parameters) => (sql.includes("traceSummaries") ? getResult() : query(sql, parameters));
  };
}

const failQueries = interceptSummaryQueries(() => Promise.reject(new Error("disk I/O error")));
const suspendQueries = interceptSummaryQueries(() => new Promise(() => undefined));

const trimScenario = createTraceScenario("TrimTrace", {
  name: "Walk, then the bus home",
  getSpeedMps: (distanceM) =>
    distanceM < BUS_STOP_DISTANCE_M ? getWalkingSpeedMps(distanceM) : getBusSpeedMps(distanceM),
});

export const tracesPreview: FeaturePreview = {
  addSampleData: addSampleTraces,
  scenarios: {
    "traces-list": { tab: "Traces" },
    "traces-many": { tab: "Traces", isFreshInstall: true, prepare: addManyTraces },
    "traces-picker-search": {
      tab: "Navigate",
      isFreshInstall: true,
      prepare: addManyTraces,
      interactions: ["pick-trace"],
    },
    "traces-empty": { tab: "Traces", isFreshInstall: true },
    "traces-loading": { tab: "Traces", prepare: suspendQueries },
    "traces-failed": { tab: "Traces", prepare: failQueries },
    "traces-no-match": { tab: "Traces", interactions: [{ testId: "trace-search", text: "Halti" }] },
    "traces-actions": { tab: "Traces", interactions: [SAMPLE_ACTIONS] },
    "traces-rename": { tab: "Traces", interactions: [SAMPLE_ACTIONS, "trace-action-rename"] },
    "traces-delete": { tab: "Traces", interactions: [SAMPLE_ACTIONS, "trace-action-delete"] },
    "traces-export-all": { tab: "Traces", interactions: ["export-all"] },
    "traces-detail": { tab: "Traces", screen: SAMPLE_DETAIL },
    "traces-detail-failed": { tab: "Traces", screen: SAMPLE_DETAIL, prepare: failQueries },
    "traces-detail-deleted": { tab: "Traces", screen: SAMPLE_DETAIL, isFreshInstall: true },
    "traces-detail-long": createTraceScenario("TraceDetail", {
      ...createLongTrek(120),
      name: "Five days across the fells, from Hetta towards Kilpisjärvi",
    }),
    "traces-detail-no-times": createTraceScenario("TraceDetail", { name: "Planned park walk", startTimeMs: null }),
    "traces-detail-no-altitude": createTraceScenario("TraceDetail", { name: "Sunday walk", getAltitudeM: () => null }),
    "traces-detail-line-only": createTraceScenario("TraceDetail", {
      name: "Route drawn at home",
      startTimeMs: null,
      getAltitudeM: () => null,
    }),
    "traces-trim": trimScenario,
    "traces-trim-confirm": { ...trimScenario, interactions: ["trim-end-earlier", "trim-trace"] },
    "traces-trimming": {
      tab: "Traces",
      screen: { ...SAMPLE_DETAIL, name: "TrimTrace" },
      async prepare({ runtime }) {
        runtime.traces.trimTrace = (_traceId, _keptRange, options) => new Promise(() => options?.onProgress?.(40));
      },
      interactions: ["trim-end-earlier", "trim-trace", "dialog-confirm"],
    },
  },
};
