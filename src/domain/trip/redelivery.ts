import { getDistanceM } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { STEADY_FIX_COUNT } from "@/domain/location/fix-timeline";
import type { TripState } from "./trip-state";

/** A fix that is farther behind the last recorded one means that the clock was set back. */
const MAX_REDELIVERY_LAG_MS = 10_000;

/** Only the previous process knew the offset between the two clocks, so the receiver's own times are compared. */
function getLagMs(lastFix: Fix, fix: Fix): number {
  return (lastFix.receiverTs ?? lastFix.ts) - (fix.receiverTs ?? fix.ts);
}

/** After process death, the background task can deliver the last fixes that the previous process recorded. */
export function isAlreadyRecorded({ lastFix, phase }: TripState, { fix }: AcceptedFix): boolean {
  if (!lastFix) return false;
  const isSegmentStart = phase.name === "running" && phase.segment.lastFix === null;
  const lagMs = getLagMs(lastFix, fix);
  return lagMs >= 0 && lagMs <= (isSegmentStart ? MAX_REDELIVERY_LAG_MS : 0);
}

/**
 * `oldFixes` are the first fixes of a backlog that are stamped before the last commit. Repeats lead up to `lastFix`, in
 * both time and position, or show the rest that followed it. A cached fix comes alone. Any others were measured after
 * the clock was set back.
 */
export function wasClockSetBack(lastFix: Fix | null, oldFixes: readonly AcceptedFix[]): boolean {
  const [first, last] = [oldFixes[0]?.fix, oldFixes.at(-1)?.fix];
  if (!lastFix || !first || !last || oldFixes.length < STEADY_FIX_COUNT) return false;
  // The two clocks differed before process death, which explains the old times without a step.
  if (lastFix.receiverTs !== undefined) return false;

  const nearest = oldFixes.findLast(({ fix }) => getLagMs(lastFix, fix) >= 0)?.fix;
  if (!nearest) return getDistanceM(first, last) > first.hAccM + last.hAccM;
  const lagMs = getLagMs(lastFix, nearest);
  const reachM = ((nearest.speedMps ?? 0) * lagMs) / 1000 + nearest.hAccM + lastFix.hAccM;
  return lagMs > MAX_REDELIVERY_LAG_MS || getDistanceM(nearest, lastFix) > reachM;
}
