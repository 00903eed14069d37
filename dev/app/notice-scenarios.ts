import type { ParseKeys } from "i18next";
import { noticeAtom } from "@/atoms/notice-atoms";
import { i18n } from "@/i18n";
import type { Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { acquireFix } from "@dev/map/acquire-fix";
import { GUIDANCE_SCENARIOS } from "@dev/navigation/guidance-scenarios";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";

const MAP: Scenario = { tab: "Map", prepare: acquireFix };
const TRACE_DETAIL: Scenario = { tab: "Traces", screen: { name: "TraceDetail", params: { traceId: SAMPLE_TRACE_ID } } };

/** `scenario`, with the notice of `messageKey` showing. */
function addNotice(scenario: Scenario, messageKey: ParseKeys): Scenario {
  return {
    ...scenario,
    isClockStopped: true,
    async prepare(app) {
      await scenario.prepare?.(app);
      app.runtime.store.set(noticeAtom, { message: i18n.t(messageKey, { name: "Helsinki" }) });
    },
  };
}

export const NOTICE_SCENARIOS: Record<string, Scenario> = {
  "notice-recovering": addNotice({ prepare: (app) => recordHelsinkiWalk(app, 8) }, "trip.recovering"),
  "notice-save-failed": addNotice({ screen: { name: "Settings" } }, "common.saveFailed"),
  "notice-delete-failed": addNotice({ tab: "Traces" }, "traces.delete.failed"),
  "notice-trimmed": addNotice(TRACE_DETAIL, "traces.trim.done"),
  "notice-import-cancelled": addNotice({ tab: "Traces" }, "gpx.importCancelled"),
  "notice-nothing-to-export": addNotice({ tab: "Traces", isFreshInstall: true }, "gpx.nothingToExport"),
  "notice-trace-too-short": addNotice({ tab: "Navigate" }, "navigation.trace.tooShort"),
  "notice-trace-unreadable": addNotice({ tab: "Navigate" }, "navigation.trace.unreadable"),
  "notice-stored-trace-failed": addNotice(MAP, "map.storedTrace.loadFailed"),
  "notice-region-installed": addNotice({ screen: { name: "OfflineMaps" } }, "regions.installed"),
  "notice-download-stopped": addNotice(GUIDANCE_SCENARIOS["guidance-turn"], "regions.download.stopped"),
  "notice-heads-up": addNotice({ screen: { name: "HeadsUp" }, prepare: acquireFix }, "trip.traceSaved"),
  "notice-download-hint": {
    screen: { name: "OfflineMaps" },
    prepare: acquireFix,
    interactions: ["choose-download-area"],
    isClockStopped: true,
  },
  "notice-waypoint-no-fix": {
    screen: { name: "Waypoints" },
    configure: ({ walker }) => (walker.hasSignal = false),
    interactions: ["waypoints-mark"],
    isClockStopped: true,
  },
};
