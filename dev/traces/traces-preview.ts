import { DAY_MS } from "@/domain/units/durations";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace, type TraceOptions } from "./generate-trace";
import { getHelsinkiAltitudeM, OLD_CHURCH_TO_ESPLANADI, STATION_TO_HAKANIEMI } from "./helsinki-paths";
import { createLongTrek } from "./long-trek";
import { addSampleTraces, createVaryingSpeed, SAMPLE_TRACE_ID } from "./sample-traces";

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

const LINE_ONLY_TRACE = { name: "Route drawn at home", startTimeMs: null, getAltitudeM: () => null };
const SHOW_SPLITS = [{ scrollToTestId: "trace-splits" }];

const DETAIL: Scenario = { tab: "Traces", screen: SAMPLE_DETAIL };
const LONG_DETAIL = createTraceScenario("TraceDetail", {
  ...createLongTrek(120),
  name: "Five days across the fells, from Hetta towards Kilpisjärvi",
});
const UNTIMED_DETAIL = createTraceScenario("TraceDetail", { name: "Planned park walk", startTimeMs: null });
const NO_ALTITUDE_DETAIL = createTraceScenario("TraceDetail", { name: "Sunday walk", getAltitudeM: () => null });
const PICKER: Scenario = {
  tab: "Navigate",
  isFreshInstall: true,
  prepare: addManyTraces,
  interactions: ["pick-trace"],
};
const TRIM = createTraceScenario("TrimTrace", {
  name: "Walk, then the bus home",
  getSpeedMps: (distanceM) =>
    distanceM < BUS_STOP_DISTANCE_M ? getWalkingSpeedMps(distanceM) : getBusSpeedMps(distanceM),
});

export const tracesPreview: FeaturePreview = {
  addSampleData: addSampleTraces,
  scenarios: {
    "traces-list": { tab: "Traces" },
    "traces-many": { tab: "Traces", isFreshInstall: true, prepare: addManyTraces },
    "traces-list-line-only": {
      ...createTraceScenario("TraceDetail", LINE_ONLY_TRACE),
      isFreshInstall: true,
      screen: undefined,
    },
    "traces-swiped": {
      tab: "Traces",
      interactions: [{ dragTestId: `trace-row-${SAMPLE_TRACE_ID}`, startFraction: 0.9, endFraction: 0.2 }],
    },
    "traces-picker-search": PICKER,
    "traces-picker-no-match": { ...PICKER, interactions: ["pick-trace", { testId: "trace-search", text: "Halti" }] },
    "traces-picker-loading": { ...PICKER, prepare: suspendQueries },
    "traces-picker-failed": { ...PICKER, prepare: failQueries },
    "traces-empty": { tab: "Traces", isFreshInstall: true },
    "traces-loading": { tab: "Traces", prepare: suspendQueries },
    "traces-failed": { tab: "Traces", prepare: failQueries },
    "traces-no-match": { tab: "Traces", interactions: [{ testId: "trace-search", text: "Halti" }] },
    "traces-actions": { tab: "Traces", interactions: [SAMPLE_ACTIONS] },
    "traces-actions-two-points": {
      ...createTraceScenario("TraceDetail", { name: "Across the park", intervalSec: 3600 }),
      isFreshInstall: true,
      screen: undefined,
      interactions: ["trace-actions-scenario-trace"],
    },
    "traces-thumbnails-pending": {
      tab: "Traces",
      async prepare({ runtime: { traces } }) {
        const { listTraces } = traces;
        traces.listTraces = async (searchText, limit) => {
          const list = await listTraces(searchText, limit);
          return { ...list, items: list.items.map((item) => ({ ...item, thumbnailPath: null })) };
        };
      },
    },
    "traces-rename": { tab: "Traces", interactions: [SAMPLE_ACTIONS, "trace-action-rename"] },
    "traces-rename-too-long": {
      tab: "Traces",
      interactions: [SAMPLE_ACTIONS, "trace-action-rename", { testId: "name-input", text: "Pallas ".repeat(10) }],
    },
    "traces-delete": { tab: "Traces", interactions: [SAMPLE_ACTIONS, "trace-action-delete"] },
    "traces-deleted": { tab: "Traces", interactions: [SAMPLE_ACTIONS, "trace-action-delete", "dialog-confirm"] },
    "traces-export-all": { tab: "Traces", interactions: ["export-all"] },
    "traces-detail": DETAIL,
    "traces-detail-cursor": {
      ...DETAIL,
      interactions: [{ dragTestId: "profile-chart", startFraction: 0.2, endFraction: 0.6 }],
    },
    "traces-detail-speed": { ...DETAIL, interactions: ["profile-speedMps"] },
    "traces-detail-wifi-tablet": { ...DETAIL, deviceName: "wifi-tablet" },
    "traces-detail-loading": { ...DETAIL, prepare: suspendQueries },
    "traces-detail-failed": { ...DETAIL, prepare: failQueries },
    "traces-detail-deleted": { ...DETAIL, isFreshInstall: true },
    "traces-detail-long": LONG_DETAIL,
    "traces-detail-no-times": UNTIMED_DETAIL,
    "traces-detail-no-altitude": NO_ALTITUDE_DETAIL,
    "traces-detail-line-only": createTraceScenario("TraceDetail", LINE_ONLY_TRACE),
    "traces-pane-failed": {
      tab: "Traces",
      async prepare({ runtime }) {
        runtime.traces.loadDetail = () => Promise.reject(new Error("disk I/O error"));
      },
    },
    "traces-splits": { ...LONG_DETAIL, interactions: SHOW_SPLITS },
    "traces-splits-all": { ...LONG_DETAIL, interactions: ["toggle-splits", { scrollToTestId: "toggle-splits" }] },
    "traces-splits-no-times": { ...UNTIMED_DETAIL, interactions: SHOW_SPLITS },
    "traces-splits-no-altitude": { ...NO_ALTITUDE_DETAIL, interactions: SHOW_SPLITS },
    "traces-trim": TRIM,
    "traces-trim-shortened": {
      ...TRIM,
      interactions: [{ dragTestId: "trim-timeline", startFraction: 0.98, endFraction: 0.7 }],
    },
    "traces-trim-line-only": createTraceScenario("TrimTrace", LINE_ONLY_TRACE),
    "traces-trim-load-failed": { tab: "Traces", screen: { ...SAMPLE_DETAIL, name: "TrimTrace" }, prepare: failQueries },
    "traces-trim-confirm": { ...TRIM, interactions: ["trim-end-earlier", "trim-trace"] },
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
