import uuid from "react-native-uuid";
import type { GpxWaypoint, ParsedTrack } from "@/domain/gpx/gpx-content";
import type { ContentCounts } from "@/domain/gpx/gpx-counter";
import { assertWithinLimit, ImportError } from "@/domain/gpx/import-error";
import { truncateName } from "@/domain/text/name";
import type { Trace } from "@/domain/traces/trace";
import { i18n } from "@/i18n";
import type { ServiceContext } from "@/services/service-context";
import type { TraceService } from "@/services/traces/trace-service";
import { commitImport, findLastStagedRowid, stageWaypoints, type TraceStart } from "@/storage/import-repository";
import { saveTrace } from "@/storage/trace-repository";
import { createDuplicateChecker } from "./duplicate-traces";
import type { WaypointLimit } from "./gpx-documents";
import { createStagedTrace, type StagedTrace } from "./staged-trace";
import type { Transfer } from "./transfer";

interface ImportedContent {
  traces: Trace[];
  waypointCount: number;
  duplicateCount: number;
}

/** All that one file adds. It is written in many short transactions, and stays hidden until `commit`. */
export interface ImportBatch {
  /** A document's content is compared with that of earlier documents, as if they had been imported separately. */
  startDocument: () => Promise<void>;
  startTrace: () => StagedTrace;
  addTrace: (stagedTrace: StagedTrace, track: ParsedTrack) => Promise<void>;
  addWaypoints: (waypoints: GpxWaypoint[]) => Promise<void>;
  /** Duplicates are included. */
  getCounts: () => ContentCounts;
  commit: () => Promise<ImportedContent>;
}

export function createImportBatch(
  context: ServiceContext,
  traces: TraceService,
  transfer: Transfer,
  waypointLimit: WaypointLimit,
): ImportBatch {
  const { database } = context;
  const duplicateChecker = createDuplicateChecker(database, transfer);
  // Waypoint ids share this prefix: random ones would scatter the commit's writes over the whole index.
  const batchId = uuid.v4();
  const newTraces: Trace[] = [];
  const documentTraceStarts: TraceStart[] = [];
  const boundaryRowids: number[] = [];
  let hasDocumentWaypoints = false;
  let duplicateTraceCount = 0;
  let stagedWaypointCount = 0;
  let latestTrace: StagedTrace | undefined;
  let maxEarlierPointCount = 0;

  function getMaxPointCount(): number {
    return Math.max(maxEarlierPointCount, latestTrace?.getPointCount() ?? 0);
  }

  return {
    async startDocument() {
      await duplicateChecker.addStarts(documentTraceStarts.splice(0));
      if (hasDocumentWaypoints) boundaryRowids.push(await findLastStagedRowid(database));
      hasDocumentWaypoints = false;
    },

    startTrace() {
      maxEarlierPointCount = getMaxPointCount();
      latestTrace = createStagedTrace(context, transfer);
      return latestTrace;
    },

    async addTrace(stagedTrace, { name, details }) {
      const trace = await stagedTrace.finishTrace(name, details);
      const firstPoint = stagedTrace.getFirstPoint();
      if (!trace || !firstPoint) return;
      assertWithinLimit("traceCount", newTraces.length + duplicateTraceCount + 1);
      if (await duplicateChecker.isDuplicate(trace, firstPoint, details?.isUnfinished ?? false)) {
        duplicateTraceCount += 1;
        // Purged at once, so that importing a backup again needs room for one trace rather than for all.
        await database.runTransaction((transaction) => saveTrace(transaction, { ...trace, status: "deleting" }));
        await traces.purgeRemovedPoints();
      } else {
        newTraces.push(trace);
        // A backup can hold two traces with the same points, and has to restore both.
        if (!details) documentTraceStarts.push({ ...firstPoint, traceId: trace.id, pointCount: trace.pointCount });
      }
    },

    async addWaypoints(gpxWaypoints) {
      if (gpxWaypoints.length === 0) return;
      hasDocumentWaypoints = true;
      const firstIndex = stagedWaypointCount;
      stagedWaypointCount += gpxWaypoints.length;
      assertWithinLimit(waypointLimit, stagedWaypointCount);
      const defaultName = i18n.t("gpx.unnamedWaypoint");
      const waypoints = gpxWaypoints.map((waypoint, index) => ({
        ...waypoint,
        id: `${batchId}-${firstIndex + index}`,
        name: truncateName(waypoint.name) || defaultName,
      }));
      await database.runTransaction((transaction) => stageWaypoints(transaction, waypoints));
    },

    getCounts: () => ({
      traceCount: newTraces.length + duplicateTraceCount,
      waypointCount: stagedWaypointCount,
      maxPointCount: getMaxPointCount(),
    }),

    async commit() {
      if (newTraces.length + duplicateTraceCount + stagedWaypointCount === 0) {
        throw new ImportError("nothingToImport", "the file has no waypoint, and no track or route with 2 points");
      }
      await transfer.yieldOrAbort();
      const traceIds = newTraces.map(({ id }) => id);
      const waypointCount = await database.runTransaction((transaction) =>
        commitImport(transaction, traceIds, boundaryRowids),
      );
      const duplicateCount = duplicateTraceCount + stagedWaypointCount - waypointCount;
      return { traces: newTraces, waypointCount, duplicateCount };
    },
  };
}
