import { assertWithinBackupLimit, BACKUP_LIMITS } from "@/domain/gpx/backup-limits";
import { createUniqueNamer, getBackupFileName, getFileStem } from "@/domain/gpx/file-names";
import {
  createPointFormatter,
  formatGpxStart,
  formatTrackStart,
  formatWaypoint,
  GPX_END,
  type GpxFormat,
  TRACK_END,
} from "@/domain/gpx/gpx-writer";
import type { Trace } from "@/domain/traces/trace";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { ExportFile, ExportFileType, TraceFileStore } from "@/ports/trace-file-store";
import type { ServiceContext } from "@/services/service-context";
import { listBackupTraces } from "@/storage/backup-repository";
import { openPointCursor } from "@/storage/trace-point-repository";
import { findTrace } from "@/storage/trace-repository";
import { countWaypoints, readLongWaypoints, readWaypoints } from "@/storage/waypoint-repository";
import type { ByteSink } from "./file-reader";
import type { Transfer } from "./transfer";
import { createZipWriter } from "./zip-writer";

/** A smaller export is over before a dialog could be read. */
const MIN_PROGRESS_POINT_COUNT = 3000;
/** Points that are formatted between two yields. */
const POINTS_PER_SLICE = 125;
/** A byte takes at most 5 characters when escaped, so a waypoint with less text is within `waypointLength`. */
const MIN_LONG_WAYPOINT_BYTES = BACKUP_LIMITS.waypointLength / 6;

function isExportable(trace: Trace | null): trace is Trace {
  return trace?.status === "complete" || trace?.status === "recording";
}

function formatWaypoints(waypoints: Waypoint[]): string {
  return waypoints.map(formatWaypoint).join("");
}

/** Both functions resolve with a complete file that is ready to share, or with null when there is nothing to export. */
export function createExporter({ database, clock }: ServiceContext, traceFiles: TraceFileStore, transfer: Transfer) {
  const encoder = new TextEncoder();
  const progress = { fileName: "", pointCount: 0, writtenPointCount: 0 };

  async function writeFile(type: ExportFileType, writeContent: (sink: ByteSink) => Promise<void>): Promise<ExportFile> {
    const file = traceFiles.createExportFile(progress.fileName, type);
    try {
      await writeContent(file.appendBytes);
      await transfer.yieldOrAbort();
      return file;
    } catch (error) {
      file.discard();
      throw error;
    }
  }

  async function writePoints<Point>(points: Point[], formatPoints: (slice: Point[]) => string, sink: ByteSink) {
    for (let index = 0; index < points.length; index += POINTS_PER_SLICE) {
      const slice = points.slice(index, index + POINTS_PER_SLICE);
      await sink(encoder.encode(formatPoints(slice)));
      progress.writtenPointCount += slice.length;
      if (progress.pointCount >= MIN_PROGRESS_POINT_COUNT) {
        transfer.showProgress("exporting", progress.fileName, progress.writtenPointCount / progress.pointCount);
      }
      await transfer.yieldOrAbort();
    }
  }

  /** Stops at `trace.pointCount`, so that a trace which is still growing agrees with the totals written for it. */
  async function writeTrace(trace: Trace, format: GpxFormat, sink: ByteSink): Promise<void> {
    const formatPoints = createPointFormatter(format);
    const readPage = await openPointCursor(database, trace.id);
    await sink(encoder.encode(formatTrackStart(trace, format)));
    for (let remainingCount = trace.pointCount; remainingCount > 0;) {
      const points = (await readPage()).slice(0, remainingCount);
      if (points.length === 0) throw new Error(`trace ${trace.id} lost ${remainingCount} points during its export`);
      remainingCount -= points.length;
      await writePoints(points, formatPoints, sink);
    }
    await sink(encoder.encode(TRACK_END));
  }

  async function writeWaypoints(sink: ByteSink): Promise<void> {
    await sink(encoder.encode(formatGpxStart("standard")));
    await readWaypoints(database, (page) => writePoints(page, formatWaypoints, sink));
    await sink(encoder.encode(GPX_END));
  }

  function assertWaypointLengths(): Promise<void> {
    return readLongWaypoints(database, MIN_LONG_WAYPOINT_BYTES, async (waypoints) => {
      for (const waypoint of waypoints) {
        await transfer.yieldOrAbort();
        assertWithinBackupLimit("waypointLength", formatWaypoint(waypoint).length, waypoint.name);
      }
    });
  }

  async function exportTrace(traceId: string): Promise<ExportFile | null> {
    const trace = await findTrace(database, traceId);
    if (!isExportable(trace)) return null;
    progress.fileName = `${getFileStem(trace.name)}.gpx`;
    progress.pointCount = trace.pointCount;
    return writeFile("gpx", (sink) => writeTrace(trace, "standard", sink));
  }

  async function exportBackup(): Promise<ExportFile | null> {
    const listedTraces = await listBackupTraces(database);
    const waypointCount = await countWaypoints(database);
    if (listedTraces.ids.length === 0 && waypointCount === 0) return null;
    assertWithinBackupLimit("traceCount", listedTraces.ids.length);
    assertWithinBackupLimit("pointCount", listedTraces.pointCount);
    assertWithinBackupLimit("pointsPerTrace", listedTraces.maxPointCount);
    assertWithinBackupLimit("waypointCount", waypointCount);
    await assertWaypointLengths();
    progress.fileName = getBackupFileName(clock.getTimeMs());
    progress.pointCount = listedTraces.pointCount + waypointCount;

    return writeFile("zip", async (fileSink) => {
      const zip = createZipWriter(fileSink, transfer, clock.getTimeMs());
      const getUniqueStem = createUniqueNamer();
      if (waypointCount > 0) {
        await zip.addEntry(`${getUniqueStem("waypoints")}.gpx`, writeWaypoints);
      }
      for (const id of listedTraces.ids) {
        const trace = await findTrace(database, id);
        if (!isExportable(trace)) continue;
        const path = `${getUniqueStem(getFileStem(trace.name))}.gpx`;
        await zip.addEntry(path, (sink) => writeTrace(trace, "backup", sink));
      }
      await zip.end();
    });
  }

  return { exportTrace, exportBackup };
}
