import { pairs } from "d3-array";
import { isOutOfSequence } from "@/domain/trip/time-sequence";
import { canFollow, estimateClockStepMs, isRegularInterval, isShortInterval } from "./clock-step";
import type { Fix } from "./fix";
import { getFixKey } from "./fix-key";
import { type ClockReading, MAX_FIX_AGE_MS, STALE_FIX_MS, STEADY_FIX_COUNT } from "./fix-timeline";
import { isWeakFix, sanitizeFix } from "./fix-validation";

/** Consecutive fixes between which the clock was not set. Their times increase. */
interface FixRun {
  fixes: Fix[];
  /** What the clocks would read now, had the device's time not been set since these fixes. */
  now: ClockReading;
}

interface BacklogSplitter {
  addFix: (rawFix: Fix) => void;
  finishRuns: (now: ClockReading) => FixRun[];
}

/** A clock step moves `laterTimesMs` too, which a corrupt time or a late fix does not. */
function isTimeConfirmed(previousMs: number, timeMs: number, laterTimesMs: number[]): boolean {
  if (isRegularInterval(previousMs, timeMs)) return true;
  if (pairs([timeMs, ...laterTimesMs], isRegularInterval).every(Boolean)) return true;
  if (laterTimesMs.some((laterMs) => isOutOfSequence(previousMs, timeMs, laterMs))) return false;
  // Beside a step back no time is out of sequence, but it must still belong to one side of the step.
  const followsPrevious = timeMs > previousMs && timeMs - previousMs <= MAX_FIX_AGE_MS;
  return followsPrevious || laterTimesMs.every((laterMs) => timeMs < laterMs);
}

/**
 * Splits the fixes that waited for a launch wherever the clock was set. No process read the monotonic clock when they
 * arrived, so their order and motion stand in for it. Unusable fixes, duplicates and corrupt times are left out.
 */
export function createBacklogSplitter(): BacklogSplitter {
  const runs: { fixes: Fix[]; earlierStepsMs: number }[] = [];
  const keptFixKeys = new Set<string>();
  /** A fix waits here for the ones that confirm its time. */
  const pendingFixes: { fix: Fix; fixKey: string }[] = [];
  let lastKeptFix: Fix | null = null;
  let totalStepMs = 0;

  /** A run was a late batch, and not a step back, if `fix` continues the run before it instead. */
  function dropLateRun(fix: Fix): void {
    const earlierRun = runs.at(-2);
    const earlierFix = earlierRun?.fixes.at(-1);
    if (!earlierRun || !earlierFix || !lastKeptFix || isShortInterval(lastKeptFix.ts, fix.ts)) return;
    if (!isRegularInterval(earlierFix.ts, fix.ts) || !canFollow(earlierFix, fix)) return;
    runs.pop();
    totalStepMs = earlierRun.earlierStepsMs;
    lastKeptFix = earlierFix;
  }

  function flushFix(finalTimesMs: number[] = []): void {
    const pending = pendingFixes.shift();
    if (!pending) return;
    const { fix, fixKey } = pending;
    const laterTimesMs = pendingFixes.map((later) => later.fix.ts).concat(finalTimesMs);
    if (keptFixKeys.has(fixKey) || !isTimeConfirmed(lastKeptFix?.ts ?? -Infinity, fix.ts, laterTimesMs)) return;

    dropLateRun(fix);
    const stepMs = lastKeptFix ? estimateClockStepMs(lastKeptFix, fix) : 0;
    totalStepMs += stepMs;
    const run = runs.at(-1);
    if (run && stepMs === 0) run.fixes.push(fix);
    else runs.push({ fixes: [fix], earlierStepsMs: totalStepMs });
    keptFixKeys.add(fixKey);
    lastKeptFix = fix;
  }

  return {
    addFix(rawFix) {
      const fix = sanitizeFix(rawFix);
      if (!fix || isWeakFix(fix) || fix.ts === pendingFixes.at(-1)?.fix.ts) return;
      const fixKey = getFixKey(fix);
      // Duplicates must not confirm the time of a late fix.
      if (keptFixKeys.has(fixKey)) return;
      pendingFixes.push({ fix, fixKey });
      if (pendingFixes.length === STEADY_FIX_COUNT) flushFix();
    },
    finishRuns({ timeMs, monotonicMs }) {
      // The launch confirms the last fixes. As for a live fix, the receiver may be slightly ahead of the device.
      while (pendingFixes.length > 0) flushFix([timeMs + STALE_FIX_MS]);
      // A last fix that lies in the future shows a step back after it.
      if (lastKeptFix) totalStepMs += Math.min(timeMs - lastKeptFix.ts, 0);
      return runs.map(({ fixes, earlierStepsMs }) => ({
        fixes,
        now: { timeMs: timeMs - (totalStepMs - earlierStepsMs), monotonicMs },
      }));
    },
  };
}
