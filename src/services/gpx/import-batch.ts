import uuid from "react-native-uuid";
import type { GpxWaypoint, ParsedTrack } from "@/domain/gpx/gpx-content";
import { assertWithinLimit, ImportError } from "@/domain/gpx/import-error";
import { truncateName } from "@/domain/text/name";
import type { Trace } from "@/domain/traces/trace";
import { i18n } from "@/i18n";
import type { ServiceContext } from "@/services/service-context";
import type { TraceService } from "@/services/traces/trace-service";
import { commitImport, stageWaypoints } from "@/storage/import-repository";
import { saveTrace } from "@/storage/trace-repository";
import { createDuplicateChecker } from "./duplicate-traces";
import { createStagedTrace, type StagedTrace } from "./staged-trace";
import type { Transfer } from "./transfer";

interface ImportedContent {
  traces: Trace[];
  waypointCount: number;
  duplicateCount: number;
}

/** All that one file adds. It is written in many short transactions, and stays hidden until `commit`. */
export interface ImportBatch {
  startTrace: () => StagedTrace;
  addTrace: (stagedTrace: StagedTrace, track: ParsedTrack) => Promise<void>;
  addWaypoints: (waypoints: GpxWaypoint[]) => Promise<void>;
  commit: () => Promise<ImportedContent>;
}

export function createImportBatch(
  context: ServiceContext,
  traces: TraceService,
  transfer: Transfer,
  waypointLimit: "waypointCount" | "zipWaypointCount",
): ImportBatch {
  const { database } = context;
  const isDuplicateTrace = createDuplicateChecker(database, transfer);
  const newTraces: Trace[] = [];
  let duplicateTraceCount = 0;
  let stagedWaypointCount = 0;

  return {
    startTrace: () => createStagedTrace(context, transfer),

    async addTrace(stagedTrace, { name, details }) {
      const trace = await stagedTrace.finishTrace(name, details);
      if (!trace) return;
      assertWithinLimit("traceCount", newTraces.length + duplicateTraceCount + 1);
      if (await isDuplicateTrace(trace, details?.isUnfinished ?? false)) {
        duplicateTraceCount += 1;
        // Purged at once, so that importing a backup again needs room for one trace rather than for all.
        await database.runTransaction((transaction) => saveTrace(transaction, { ...trace, status: "deleting" }));
        await traces.purgeRemovedPoints();
      } else {
        newTraces.push(trace);
      }
    },

    async addWaypoints(gpxWaypoints) {
      if (gpxWaypoints.length === 0) return;
      stagedWaypointCount += gpxWaypoints.length;
      assertWithinLimit(waypointLimit, stagedWaypointCount);
      const defaultName = i18n.t("gpx.unnamedWaypoint");
      const waypoints = gpxWaypoints.map((waypoint) => ({
        ...waypoint,
        id: uuid.v4(),
        name: truncateName(waypoint.name) || defaultName,
      }));
      await database.runTransaction((transaction) => stageWaypoints(transaction, waypoints));
    },

    async commit() {
      if (newTraces.length + duplicateTraceCount + stagedWaypointCount === 0) {
        throw new ImportError("nothingToImport", "the file has no waypoint, and no track or route with 2 points");
      }
      await transfer.yieldOrAbort();
      const traceIds = newTraces.map(({ id }) => id);
      const waypointCount = await database.runTransaction((transaction) => commitImport(transaction, traceIds));
      const duplicateCount = duplicateTraceCount + stagedWaypointCount - waypointCount;
      return { traces: newTraces, waypointCount, duplicateCount };
    },
  };
}
