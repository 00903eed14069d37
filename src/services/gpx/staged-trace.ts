import uuid from "react-native-uuid";
import type { GpxPoint, ParsedPoint, PointDetails, TraceDetails } from "@/domain/gpx/gpx-content";
import { assertWithinLimit } from "@/domain/gpx/import-error";
import { MIN_TRACE_POINT_COUNT, type Trace, type TracePoint } from "@/domain/traces/trace";
import { MAX_POINT_INTERVAL_MS } from "@/domain/trip/time-sequence";
import { createTraceMeter } from "@/domain/trip/trace-meter";
import type { ServiceContext } from "@/services/service-context";
import { PAGE_SIZE } from "@/storage/row-pages";
import { insertTracePoints, readTracePoints } from "@/storage/trace-point-repository";
import { saveTrace } from "@/storage/trace-repository";
import type { Transfer } from "./transfer";

/** A logger can stamp its first points with a default date, until the receiver has set its clock. */
const MAX_MISDATED_POINT_COUNT = 100;

/** The row that the points refer to until the trace's own values are known. */
const PLACEHOLDER_TRACE: Omit<Trace, "id"> = {
  name: "",
  status: "importing",
  createdAt: 0,
  endedAt: null,
  distanceM: 0,
  durationMs: null,
  ascentM: 0,
  descentM: 0,
  maxSpeedMps: 0,
  altMaxM: null,
  altMinM: null,
  pointCount: 0,
};

const PLACEHOLDER_DETAILS: PointDetails = {
  speedMps: null,
  hAccM: null,
  vAccM: null,
  distanceM: 0,
  movingMs: 0,
  ascentM: 0,
  descentM: 0,
};

/** One track or route on its way into the database, where its status "importing" hides it. */
export interface StagedTrace {
  addPoint: (point: ParsedPoint) => void;
  getPointCount: () => number;
  getFirstPoint: () => TracePoint | null;
  storeFullPages: () => Promise<void>;
  /** Null, with nothing stored, when there are too few points for a trace. */
  finishTrace: (name: string, details: TraceDetails | null) => Promise<Trace | null>;
}

export function createStagedTrace(context: ServiceContext, transfer: Transfer): StagedTrace {
  const { database, clock } = context;
  const id = uuid.v4();
  const unstoredPoints: TracePoint[] = [];
  const meter = createTraceMeter(bufferPoint);
  let firstPoint: TracePoint | null = null;
  let isRowStored = false;
  let isFromBackup = false;
  let pointCount = 0;
  let detailedPointCount = 0;
  let firstTimeMs: number | null = null;
  let lastTimeMs: number | null = null;

  function bufferPoint(point: TracePoint): void {
    firstPoint ??= point;
    unstoredPoints.push(point);
  }

  function addPoint({ segment, lat, lon, altM, ts, details }: ParsedPoint): void {
    if (pointCount === 0) isFromBackup = details !== null;
    if (isFromBackup) {
      bufferPoint({ seq: pointCount, segment, lat, lon, altM, ts, ...(details ?? PLACEHOLDER_DETAILS) });
    } else {
      meter.addPoint({ segment, lat, lon, altM, ts, speedMps: null, hAccM: null, vAccM: null });
    }
    pointCount += 1;
    if (details) detailedPointCount += 1;
    if (ts !== null) updateDates(ts);
  }

  function updateDates(ts: number): void {
    firstTimeMs ??= ts;
    const isDateJump = ts - Math.max(firstTimeMs, lastTimeMs ?? ts) > MAX_POINT_INTERVAL_MS;
    if (isDateJump && pointCount <= MAX_MISDATED_POINT_COUNT && ts <= clock.getTimeMs()) firstTimeMs = ts;
    lastTimeMs = ts;
  }

  async function storeFullPages(): Promise<void> {
    assertWithinLimit("pointsPerTrace", pointCount);
    while (unstoredPoints.length >= PAGE_SIZE) {
      const page = unstoredPoints.splice(0, PAGE_SIZE);
      await database.runTransaction(async (transaction) => {
        if (!isRowStored) await saveTrace(transaction, { ...PLACEHOLDER_TRACE, id });
        await insertTracePoints(transaction, id, page);
      });
      isRowStored = true;
    }
  }

  /** For a backup file that another program has edited, so that the totals in it no longer describe its points. */
  async function measureStoredPoints(name: string): Promise<Trace | null> {
    const replacement = createStagedTrace(context, transfer);
    await readTracePoints(database, id, async (points: GpxPoint[]) => {
      for (const point of points) replacement.addPoint({ ...point, details: null });
      await replacement.storeFullPages();
      await transfer.yieldOrAbort();
    });
    return replacement.finishTrace(name, null);
  }

  async function finishTrace(name: string, details: TraceDetails | null): Promise<Trace | null> {
    if (pointCount < MIN_TRACE_POINT_COUNT) return null;
    const isIntactBackup = details?.pointCount === pointCount && detailedPointCount === pointCount;
    const datesAndTotals = isIntactBackup
      ? details
      : { createdAt: firstTimeMs ?? clock.getTimeMs(), endedAt: lastTimeMs, ...meter.finishTrace() };
    const endedAt = datesAndTotals.endedAt ?? lastTimeMs;
    const trace: Trace = { ...datesAndTotals, endedAt, id, name, status: "importing" };

    await storeFullPages();
    await database.runTransaction(async (transaction) => {
      await saveTrace(transaction, trace);
      await insertTracePoints(transaction, id, unstoredPoints);
    });
    return isFromBackup && !isIntactBackup ? measureStoredPoints(name) : trace;
  }

  return { addPoint, getPointCount: () => pointCount, getFirstPoint: () => firstPoint, storeFullPages, finishTrace };
}
