import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { MAX_FIX_AGE_MS } from "@/domain/location/fix-timeline";
import { wasClockSetBack } from "@/domain/trip/redelivery";
import { reduceTrip, type TripSettings } from "@/domain/trip/reduce-trip";
import { openSegment } from "@/domain/trip/trip-segment";
import {
  canContinueAfter,
  createTripSnapshot,
  type RestoredTrip,
  restoreTrip,
  type TripSnapshot,
} from "@/domain/trip/trip-snapshot";
import type { Clock } from "@/ports/clock";
import { readClock } from "@/services/location/read-clock";
import { forEachInSlices } from "@/services/scheduler/yielder";

/** More fixes than arrive during one launch. They show that the system went on recording, however long the gap was. */
const MIN_CONTINUING_FIX_COUNT = 30;

/** Removes the fixes that the previous process has handled. After a step back, it moves the snapshot before them. */
function alignBacklog(snapshot: TripSnapshot, backlog: readonly AcceptedFix[]) {
  const firstNewIndex = backlog.findIndex(({ fix }) => fix.ts > snapshot.savedAt);
  const oldFixes = firstNewIndex < 0 ? backlog : backlog.slice(0, firstNewIndex);
  const [first] = oldFixes;
  return first && wasClockSetBack(snapshot.lastFix, oldFixes)
    ? { start: { ...snapshot, savedAt: first.fix.ts, lastFix: null }, newFixes: backlog }
    : { start: snapshot, newFixes: backlog.slice(oldFixes.length) };
}

/** Restores the trip as of the first fix of `backlog`, and records the fixes as a running process would have. */
export async function recoverTrip(
  clock: Clock,
  snapshot: TripSnapshot,
  backlog: readonly AcceptedFix[],
  settings: TripSettings,
): Promise<RestoredTrip> {
  const now = readClock(clock);
  const { start, newFixes } = alignBacklog(snapshot, backlog);
  const [first, last] = [newFixes[0], newFixes.at(-1)];
  if (snapshot.status !== "recording" || !first || !last) return restoreTrip(snapshot, now);
  // Days later, a few fixes from just after the last commit are only what the previous process left unhandled.
  const isRecent = now.monotonicMs - first.sample.timeMs <= MAX_FIX_AGE_MS;
  const isContinued = isRecent && canContinueAfter(first.fix.ts - start.savedAt);
  if (!isContinued && newFixes.length < MIN_CONTINUING_FIX_COUNT) return restoreTrip(snapshot, now);

  const restored = restoreTrip(start, { timeMs: first.fix.ts, monotonicMs: first.sample.timeMs });
  const points = [...restored.points];
  let state = openSegment(restored.state, first.sample.timeMs);
  await forEachInSlices(clock, newFixes, (accepted) => {
    const update = reduceTrip(state, { type: "fix", accepted }, settings);
    state = update.state;
    points.push(...update.points);
  });
  if (canContinueAfter(now.monotonicMs - last.sample.timeMs)) return { ...restored, state, points };

  const paused = restoreTrip(createTripSnapshot(state, restored.interruption, last.fix.ts), now);
  return { ...paused, points: [...points, ...paused.points] };
}
