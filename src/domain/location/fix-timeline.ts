import { DAY_MS } from "@/domain/units/durations";

/** An older fix is not shown as a live value. */
export const STALE_FIX_MS = 10_000;

/** GPS broadcasts a 10-bit week number, so old firmware reports dates that are a multiple of 1,024 weeks early. */
const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** No platform holds a batch of fixes back from a running process for longer. */
export const MAX_FIX_AGE_MS = DAY_MS;
/** This many consecutive fixes, arriving in real time with the same error, show that the two clocks differ. */
export const STEADY_FIX_COUNT = 3;

/** One instant on both of the device's clocks. */
export interface ClockReading {
  timeMs: number;
  monotonicMs: number;
}

interface Timestamp {
  receiverTs: number;
  monotonicMs: number;
}

interface Measurement extends Timestamp {
  /** The device's time minus its monotonic time. It changes when the clock is set. */
  clockOriginMs: number;
}

export interface FixTimeline {
  /** The newest accepted fix, and when it was measured. */
  lastAccepted: Measurement | null;
  /** The greatest accepted `receiverTs`. After a step back, it exceeds that of `lastAccepted`. */
  maxAcceptedTs: number;
  /** The previous fix, and when it arrived. */
  lastArrival: Timestamp | null;
  steadyCount: number;
  /** The device's clock minus the receiver's. */
  clockOffsetMs: number;
}

export const INITIAL_FIX_TIMELINE: FixTimeline = {
  lastAccepted: null,
  maxAcceptedTs: -Infinity,
  lastArrival: null,
  steadyCount: 0,
  clockOffsetMs: 0,
};

function correctWeekRollover(ts: number, nowMs: number, maxAgeMs: number): number {
  const rolloverCount = Math.round((nowMs - ts) / WEEK_ROLLOVER_MS);
  const correctedTs = ts + rolloverCount * WEEK_ROLLOVER_MS;
  return Math.abs(nowMs - correctedTs) <= maxAgeMs ? correctedTs : ts;
}

/** True when two fixes arrived about as far apart as they were measured, which the fixes of a batch do not. */
function isRealTimeArrival(previous: Timestamp, arrival: Timestamp): boolean {
  const intervalMs = arrival.receiverTs - previous.receiverTs;
  const errorMs = Math.abs(arrival.monotonicMs - previous.monotonicMs - intervalMs);
  return errorMs < Math.min(intervalMs, STALE_FIX_MS) / 2;
}

function observeArrival(timeline: FixTimeline, receiverTs: number, now: ClockReading): FixTimeline {
  const lastArrival = { receiverTs, monotonicMs: now.monotonicMs };
  const isSteady = timeline.lastArrival !== null && isRealTimeArrival(timeline.lastArrival, lastArrival);
  const steadyCount = isSteady ? timeline.steadyCount + 1 : 1;
  const offsetMs = now.timeMs - receiverTs;

  let { clockOffsetMs } = timeline;
  if (Math.abs(offsetMs) < STALE_FIX_MS / 2) clockOffsetMs = 0;
  else if (steadyCount >= STEADY_FIX_COUNT) clockOffsetMs = offsetMs;
  return { ...timeline, lastArrival, steadyCount, clockOffsetMs };
}

/**
 * Finds when a fix stamped `ts` was measured, on the device's clocks. `measuredAt` is null for a duplicate, a fix
 * that is out of order, and a corrupt time. Order is judged on the monotonic clock, which no correction affects.
 */
export function resolveFixTime(
  previous: FixTimeline,
  ts: number,
  now: ClockReading,
  maxAgeMs: number,
): { timeline: FixTimeline; measuredAt: ClockReading | null } {
  const receiverTs = correctWeekRollover(ts, now.timeMs, maxAgeMs);
  const { lastAccepted, lastArrival } = previous;
  const isDuplicate = receiverTs === lastArrival?.receiverTs || receiverTs === lastAccepted?.receiverTs;
  if (isDuplicate) return { timeline: previous, measuredAt: null };

  const timeline = observeArrival(previous, receiverTs, now);
  const timeMs = receiverTs + timeline.clockOffsetMs;
  const ageMs = now.timeMs - timeMs;
  const monotonicMs = now.monotonicMs - Math.max(ageMs, 0);
  const isCorrupt = ageMs <= -STALE_FIX_MS || ageMs > maxAgeMs;
  // A late fix from before a short step back seems to lie just ahead.
  const precedesStepBack = ageMs < 0 && receiverTs <= timeline.maxAcceptedTs && timeline.steadyCount < STEADY_FIX_COUNT;
  const measurement = { receiverTs, monotonicMs, clockOriginMs: now.timeMs - now.monotonicMs };
  if (isCorrupt || precedesStepBack || (lastAccepted && !isNewer(lastAccepted, measurement, timeline.steadyCount))) {
    return { timeline, measuredAt: null };
  }
  const maxAcceptedTs = Math.max(timeline.maxAcceptedTs, receiverTs);
  return { timeline: { ...timeline, lastAccepted: measurement, maxAcceptedTs }, measuredAt: { timeMs, monotonicMs } };
}

/** A step back in `receiverTs` is a late delivery, unless the device's clock or further fixes confirm it. */
function isNewer(previous: Measurement, next: Measurement, steadyCount: number): boolean {
  const stepBackMs = previous.receiverTs - next.receiverTs;
  const isDeviceSetBack = previous.clockOriginMs - next.clockOriginMs > STALE_FIX_MS / 2;
  const isCorrection = (stepBackMs > STALE_FIX_MS / 2 && isDeviceSetBack) || steadyCount >= STEADY_FIX_COUNT;
  return next.monotonicMs > previous.monotonicMs && (stepBackMs < 0 || isCorrection);
}
