import { max, min } from "d3-array";
import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { RunningTotals, Trace, TracePoint } from "@/domain/traces/trace";
import { insertTracePoints } from "@/storage/trace-point-repository";
import { saveTrace } from "@/storage/trace-repository";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceWalker, createWalker, HELSINKI_START, WALKING_SPEED_MPS } from "@dev/simulation/walker";

const DEFAULT_START_TIME_MS = Date.UTC(2026, 8, 6, 9, 0, 0);

/** The defaults give a level kilometre at 5 km/h. */
export interface WalkOptions {
  path?: Coordinates[];
  /** Null gives points without times or speeds. */
  startTimeMs?: number | null;
  intervalSec?: number;
  getSpeedMps?: (totals: RunningTotals) => number;
  getAltitudeM?: (position: Coordinates, distanceM: number) => number | null;
}

export function createStraightPath(distanceM: number): Coordinates[] {
  return [HELSINKI_START, offsetCoordinates(HELSINKI_START, distanceM, 0)];
}

/** The points, with exact running totals, of a walk along `path`. It is far quicker than simulating the recording. */
export function generatePoints({
  path = createStraightPath(1000),
  startTimeMs = DEFAULT_START_TIME_MS,
  intervalSec = 5,
  getSpeedMps = () => WALKING_SPEED_MPS,
  getAltitudeM = () => 12,
}: WalkOptions = {}): TracePoint[] {
  const walker = { ...createWalker(), position: path[0] ?? HELSINKI_START, path: path.slice(1) };
  const totals = { distanceM: 0, movingMs: 0, ascentM: 0, descentM: 0 };
  const points: TracePoint[] = [];

  function appendPoint(): void {
    const altM = getAltitudeM(walker.position, totals.distanceM);
    const climbM = altM === null ? 0 : altM - (points.at(-1)?.altM ?? altM);
    totals.ascentM += Math.max(climbM, 0);
    totals.descentM += Math.max(-climbM, 0);
    walker.speedMps = getSpeedMps(totals);
    const timing =
      startTimeMs === null
        ? { ts: null, speedMps: null, movingMs: 0 }
        : { ts: startTimeMs + totals.movingMs, speedMps: walker.speedMps };
    points.push({
      seq: points.length,
      segment: 0,
      altM,
      hAccM: null,
      vAccM: null,
      ...walker.position,
      ...totals,
      ...timing,
    });
  }

  appendPoint();
  while (walker.path.length > 0) {
    const fix = advanceWalker(walker, intervalSec * 1000, 0);
    totals.distanceM += (fix?.speedMps ?? 0) * intervalSec;
    totals.movingMs += intervalSec * 1000;
    appendPoint();
  }
  return points;
}

/** The complete trace that consists of `points`. */
export function createTrace(id: string, name: string, points: TracePoint[]): Trace {
  const lastPoint = points.at(-1);
  if (!lastPoint) throw new RangeError("points must not be empty");
  return {
    id,
    name,
    status: "complete",
    createdAt: points[0]?.ts ?? DEFAULT_START_TIME_MS,
    endedAt: lastPoint.ts,
    distanceM: lastPoint.distanceM,
    durationMs: lastPoint.ts === null ? null : lastPoint.movingMs,
    ascentM: lastPoint.ascentM,
    descentM: lastPoint.descentM,
    maxSpeedMps: max(points, (point) => point.speedMps) ?? 0,
    altMaxM: max(points, (point) => point.altM) ?? null,
    altMinM: min(points, (point) => point.altM) ?? null,
    pointCount: points.length,
  };
}

/** Commits a trace without a summary, which is what process death right after Stop leaves. */
export function insertTrace({ runtime }: SimulatedApp, trace: Trace, points: TracePoint[]): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    await saveTrace(transaction, trace);
    await insertTracePoints(transaction, trace.id, points);
  });
}

export interface TraceOptions extends WalkOptions {
  id: string;
  name?: string;
}

/** Generates a walk and stores it as a listed trace. */
export async function storeGeneratedTrace(app: SimulatedApp, { id, name = id, ...walk }: TraceOptions): Promise<Trace> {
  const points = generatePoints(walk);
  const trace = createTrace(id, name, points);
  await insertTrace(app, trace, points);
  await app.runtime.traces.registerTraces([id]);
  return trace;
}
