import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import { createTraceMeter, type UnmeasuredPoint } from "@/domain/trip/trace-meter";
import { insertTracePoints } from "@/storage/trace-point-repository";
import { saveTrace } from "@/storage/trace-repository";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceWalker, createWalker, HELSINKI_START, WALKING_SPEED_MPS } from "@dev/simulation/walker";

const DEFAULT_START_TIME_MS = Date.UTC(2026, 8, 6, 9, 0, 0);

/** The defaults give a level kilometre at 5 km/h. */
export interface WalkOptions {
  path?: Coordinates[];
  /** Null gives points without times. */
  startTimeMs?: number | null;
  intervalSec?: number;
  getSpeedMps?: (distanceM: number) => number;
  getAltitudeM?: (position: Coordinates, distanceM: number) => number | null;
}

export function createStraightPath(distanceM: number): Coordinates[] {
  return [HELSINKI_START, offsetCoordinates(HELSINKI_START, distanceM, 0)];
}

/** The exact positions of a walk along `path`. */
export function generateWalk({
  path = createStraightPath(1000),
  startTimeMs = DEFAULT_START_TIME_MS,
  intervalSec = 5,
  getSpeedMps = () => WALKING_SPEED_MPS,
  getAltitudeM = () => 12,
}: WalkOptions = {}): UnmeasuredPoint[] {
  const walker = { ...createWalker(), position: path[0] ?? HELSINKI_START, path: path.slice(1) };
  const points: UnmeasuredPoint[] = [];
  let distanceM = 0;

  function appendPoint(): void {
    const { lat, lon } = walker.position;
    const altM = getAltitudeM(walker.position, distanceM);
    const ts = startTimeMs === null ? null : startTimeMs + points.length * intervalSec * 1000;
    points.push({ segment: 0, lat, lon, altM, ts, speedMps: null, hAccM: null, vAccM: null });
  }

  appendPoint();
  while (walker.path.length > 0) {
    walker.speedMps = getSpeedMps(distanceM);
    distanceM += (advanceWalker(walker, intervalSec * 1000, 0)?.speedMps ?? 0) * intervalSec;
    appendPoint();
  }
  return points;
}

export interface GeneratedTrace {
  trace: Trace;
  points: TracePoint[];
}

/** Measures `walk` as an import does, which is far quicker than simulating its recording. */
export function measureWalk(walk: UnmeasuredPoint[], id: string, name = id): GeneratedTrace {
  const points: TracePoint[] = [];
  const meter = createTraceMeter((point) => points.push(point));
  walk.forEach(meter.addPoint);
  const times = { createdAt: walk[0]?.ts ?? DEFAULT_START_TIME_MS, endedAt: walk.at(-1)?.ts ?? null };
  return { trace: { id, name, status: "complete", ...times, ...meter.finishTrace() }, points };
}

/** Commits a trace without a summary, which is what process death right after Stop leaves. */
export function insertTrace({ runtime }: SimulatedApp, { trace, points }: GeneratedTrace): Promise<void> {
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
export async function storeGeneratedTrace(app: SimulatedApp, { id, name, ...walk }: TraceOptions): Promise<Trace> {
  const generatedTrace = measureWalk(generateWalk(walk), id, name);
  await insertTrace(app, generatedTrace);
  await app.runtime.traces.registerTraces([id]);
  return generatedTrace.trace;
}
