import { bisector, count } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getAverageSpeedMps } from "@/domain/trip/trip";
import { clampAltitudeM, type Endpoints, type Trace, type TracePoint } from "./trace";

/** Applies to distance and to `seq` separately, so that neither a bus ride nor a night in camp takes all the samples. */
const INTERVAL_COUNT = 200;

/** Distance is counted in steps of several metres, which makes a speed over a few seconds jagged. */
const SPEED_WINDOW_RADIUS_MS = 20_000;

/** Points are stored unfiltered. One this far outside the trace's filtered extremes would flatten the whole chart. */
const ALTITUDE_SPIKE_MARGIN_M = 50;

/** One of the trace's own points. `distanceM` is measured from the first point, and `speedMps` is a local average. */
export interface ProfileSample extends Coordinates {
  seq: number;
  distanceM: number;
  altM: number | null;
  speedMps: number | null;
}

const PROFILE_QUANTITIES = ["altM", "speedMps"] as const;

export type ProfileQuantity = (typeof PROFILE_QUANTITIES)[number];

const movingTimeBisector = bisector((point: TracePoint) => point.movingMs);
const distanceBisector = bisector((sample: ProfileSample) => sample.distanceM);

/** Averages between the nearest of `points` that are at least `SPEED_WINDOW_RADIUS_MS` before and after `point`. */
function getLocalSpeedMps(points: TracePoint[], point: TracePoint): number | null {
  const startIndex = movingTimeBisector.right(points, point.movingMs - SPEED_WINDOW_RADIUS_MS) - 1;
  const endIndex = movingTimeBisector.left(points, point.movingMs + SPEED_WINDOW_RADIUS_MS);
  const start = points[Math.max(startIndex, 0)] ?? point;
  const end = points[Math.min(endIndex, points.length - 1)] ?? point;
  return getAverageSpeedMps(end.distanceM - start.distanceM, end.movingMs - start.movingMs);
}

function getPlausibleAltitudeM({ altM }: TracePoint, trace: Trace): number | null {
  return altM !== null && Math.abs(altM - clampAltitudeM(altM, trace)) <= ALTITUDE_SPIKE_MARGIN_M ? altM : null;
}

export function createProfileBuilder(trace: Trace, { firstPoint, lastPoint }: Endpoints) {
  const distanceIntervalM = (lastPoint.distanceM - firstPoint.distanceM) / INTERVAL_COUNT;
  const seqInterval = (lastPoint.seq - firstPoint.seq) / INTERVAL_COUNT;
  const sampledPoints: TracePoint[] = [];

  function addPoint(point: TracePoint): void {
    const previous = sampledPoints.at(-1);
    const isSampleDue =
      !previous ||
      point.seq === lastPoint.seq ||
      point.seq - previous.seq > seqInterval ||
      point.distanceM - previous.distanceM > distanceIntervalM;
    if (isSampleDue) sampledPoints.push(point);
  }

  function getSamples(): ProfileSample[] {
    return sampledPoints.map((point) => ({
      seq: point.seq,
      lat: point.lat,
      lon: point.lon,
      distanceM: point.distanceM - firstPoint.distanceM,
      altM: getPlausibleAltitudeM(point, trace),
      speedMps: getLocalSpeedMps(sampledPoints, point),
    }));
  }

  return { addPoint, getSamples };
}

/** The quantities that have enough values to draw a line. A trace that covers no distance has none. */
export function listProfileQuantities(samples: ProfileSample[]): ProfileQuantity[] {
  if (samples.at(-1)?.distanceM === 0) return [];
  return PROFILE_QUANTITIES.filter((quantity) => count(samples, (sample) => sample[quantity]) >= 2);
}

export function findNearestSample(samples: ProfileSample[], distanceM: number): ProfileSample | null {
  return samples[distanceBisector.center(samples, distanceM)] ?? null;
}
