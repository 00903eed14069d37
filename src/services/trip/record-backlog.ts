import { settingsAtom } from "@/atoms/settings-atoms";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { reduceTrip } from "@/domain/trip/reduce-trip";
import { openSegment } from "@/domain/trip/trip-segment";
import { createTripSnapshot, restoreTrip, type TripSnapshot } from "@/domain/trip/trip-snapshot";
import { createYielder } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";

/**
 * The snapshot that a process would have left if it had recorded from the first fix of `backlog` to the last.
 * None of its new points is stored yet, so all of them are in `closingPoints`.
 */
export async function recordBacklog(
  { store, clock }: ServiceContext,
  snapshot: TripSnapshot,
  backlog: readonly AcceptedFix[],
): Promise<TripSnapshot> {
  const newFixes = backlog.filter(({ fix }) => fix.ts > snapshot.savedAt);
  const [first, last] = [newFixes[0], newFixes.at(-1)];
  if (snapshot.status !== "recording" || !first || !last) return snapshot;

  const restored = restoreTrip(snapshot, { timeMs: first.fix.ts, monotonicMs: first.sample.timeMs });
  const points = [...restored.points];
  const yieldIfDue = createYielder(clock);
  let state = openSegment(restored.state, first.sample.timeMs);
  for (const accepted of newFixes) {
    const update = reduceTrip(state, { type: "fix", accepted }, store.get(settingsAtom));
    state = update.state;
    points.push(...update.points);
    await yieldIfDue();
  }

  const nextSnapshot = createTripSnapshot(state, restored.interruption, last.fix.ts);
  return { ...nextSnapshot, closingPoints: [...points, ...nextSnapshot.closingPoints] };
}
