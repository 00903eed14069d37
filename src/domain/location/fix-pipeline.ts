import type { Sample } from "@/domain/trip/sample";
import { deriveVelocity, updateSampleWindow } from "./derived-velocity";
import type { Fix } from "./fix";
import {
  type ClockReading,
  type FixTimeline,
  INITIAL_FIX_TIMELINE,
  MAX_FIX_AGE_MS,
  resolveFixTime,
} from "./fix-timeline";
import { isWeakFix, sanitizeFix } from "./fix-validation";
import { filterJump, type JumpFilter } from "./position-jump";

const PROVISIONAL_FIX_COUNT = 3;

export interface AcceptedFix {
  /** With `ts` on the device's clock, and with speed and course derived where the receiver gave none. */
  fix: Fix;
  /** The reported values, with `timeMs` on the monotonic clock. */
  sample: Sample;
  /** Set when the step from the previous fix was never travelled. Measuring starts again from this sample. */
  relocatedFrom: Sample | null;
}

export interface FixPipeline {
  timeline: FixTimeline;
  jumpFilter: JumpFilter | null;
  recentSamples: Sample[];
  /** The latest fixes that `jumpFilter` rejected, as long as they agree with one another. */
  jumpedFixes: AcceptedFix[];
}

export const INITIAL_FIX_PIPELINE: FixPipeline = {
  timeline: INITIAL_FIX_TIMELINE,
  jumpFilter: null,
  recentSamples: [],
  jumpedFixes: [],
};

export type FixResult =
  | { type: "rejected" }
  | { type: "weak"; hAccM: number }
  /** For display and guidance, but not for recording. */
  | { type: "provisional"; fixes: AcceptedFix[] }
  | { type: "accepted"; accepted: AcceptedFix };

const REJECTED: FixResult = { type: "rejected" };

/** Guidance must notice a displacement after three fixes. Recording waits longer, because distance is never retracted. */
function getJumpResult(jumpedFixes: AcceptedFix[]): FixResult {
  if (jumpedFixes.length < PROVISIONAL_FIX_COUNT) return REJECTED;
  return {
    type: "provisional",
    fixes: jumpedFixes.length === PROVISIONAL_FIX_COUNT ? jumpedFixes : jumpedFixes.slice(-1),
  };
}

/** Decides whether a fix from the platform is used: by its values, accuracy, time and position, in that order. */
export function processFix(
  pipeline: FixPipeline,
  rawFix: Fix,
  now: ClockReading,
  maxAgeMs = MAX_FIX_AGE_MS,
): { pipeline: FixPipeline; result: FixResult } {
  const validFix = sanitizeFix(rawFix);
  if (!validFix) return { pipeline, result: REJECTED };
  if (isWeakFix(validFix)) return { pipeline, result: { type: "weak", hAccM: validFix.hAccM } };

  const { ts, ...values } = validFix;
  const { timeline, measuredAt } = resolveFixTime(pipeline.timeline, ts, now, maxAgeMs);
  if (!measuredAt) return { pipeline: { ...pipeline, timeline }, result: REJECTED };

  const sample = { ...values, timeMs: measuredAt.monotonicMs };
  const jumpFilter = filterJump(pipeline.jumpFilter, sample);
  if (jumpFilter.rejected) {
    const jumpedFix = { fix: { ...values, ts: measuredAt.timeMs }, sample, relocatedFrom: null };
    const jumpedFixes = jumpFilter.rejected.sampleCount > 1 ? [...pipeline.jumpedFixes, jumpedFix] : [jumpedFix];
    return { pipeline: { ...pipeline, timeline, jumpFilter, jumpedFixes }, result: getJumpResult(jumpedFixes) };
  }

  const relocatedFrom = jumpFilter.isRelocation ? jumpFilter.accepted.firstSample : null;
  const recentSamples = updateSampleWindow(relocatedFrom ? [] : pipeline.recentSamples, sample);
  const fix: Fix = { ...values, ...deriveVelocity(recentSamples, sample), ts: measuredAt.timeMs };
  if (timeline.clockOffsetMs !== 0) fix.receiverTs = fix.ts - timeline.clockOffsetMs;
  if (sample.speedMps === null && fix.speedMps !== null) fix.isSpeedDerived = true;
  return {
    pipeline: { ...pipeline, timeline, jumpFilter, recentSamples, jumpedFixes: [] },
    result: { type: "accepted", accepted: { fix, sample, relocatedFrom } },
  };
}
