import type { Sample } from "@/domain/trip/sample";
import { deriveVelocity, updateSampleWindow } from "./derived-velocity";
import type { Fix } from "./fix";
import { type ClockReading, type FixTimeline, INITIAL_FIX_TIMELINE, resolveFixTime } from "./fix-timeline";
import { isWeakFix, sanitizeFix } from "./fix-validation";
import { filterJump, type JumpFilter } from "./position-jump";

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
}

export const INITIAL_FIX_PIPELINE: FixPipeline = {
  timeline: INITIAL_FIX_TIMELINE,
  jumpFilter: null,
  recentSamples: [],
};

type FixResult = { type: "rejected" } | { type: "weak"; hAccM: number } | { type: "accepted"; accepted: AcceptedFix };

const REJECTED: FixResult = { type: "rejected" };

/** Decides whether a fix from the platform is used at all: by its values, accuracy, time and position, in that order. */
export function processFix(
  pipeline: FixPipeline,
  rawFix: Fix,
  now: ClockReading,
): { pipeline: FixPipeline; result: FixResult } {
  const validFix = sanitizeFix(rawFix);
  if (!validFix) return { pipeline, result: REJECTED };
  if (isWeakFix(validFix)) return { pipeline, result: { type: "weak", hAccM: validFix.hAccM } };

  const { ts, ...values } = validFix;
  const { timeline, measuredAt } = resolveFixTime(pipeline.timeline, ts, now);
  if (!measuredAt) return { pipeline: { ...pipeline, timeline }, result: REJECTED };

  const sample = { ...values, timeMs: measuredAt.monotonicMs };
  const jumpFilter = filterJump(pipeline.jumpFilter, sample);
  if (jumpFilter.result === "rejected") return { pipeline: { ...pipeline, timeline, jumpFilter }, result: REJECTED };

  const relocatedFrom = jumpFilter.result === "relocated" ? jumpFilter.accepted.firstSample : null;
  const recentSamples = updateSampleWindow(relocatedFrom ? [] : pipeline.recentSamples, sample);
  const fix = { ...values, ...deriveVelocity(recentSamples, sample), ts: measuredAt.timeMs };
  return {
    pipeline: { timeline, jumpFilter, recentSamples },
    result: { type: "accepted", accepted: { fix, sample, relocatedFrom } },
  };
}
