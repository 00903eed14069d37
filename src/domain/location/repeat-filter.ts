import { pairs } from "d3-array";
import { canFollow } from "./clock-step";
import type { Fix } from "./fix";
import { addFixKey, getFixKey } from "./fix-key";
import { isWeakFix } from "./fix-validation";

/** Five minutes at 1 Hz, which is more than the background task batches. */
const MAX_BATCH_FIX_COUNT = 300;

export interface RepeatFilter {
  /** Adds the keys that earlier processes have stored. */
  restoreFixKeys: (fixKeys: readonly string[]) => void;
  isRepeat: (fix: Fix) => boolean;
  /** True at the first delivery of `fix`, and false at each later one. */
  admitFix: (fix: Fix) => boolean;
  /** The fixes at the start of `backlog` that lead up to a delivered one, and so precede what has been recorded. */
  countSupersededFixes: (backlog: readonly Fix[]) => number;
  /** The keys of the fixes that were admitted since the previous call. */
  takeNewFixKeys: () => string[];
}

/** Recognises a fix that the platform delivers again, whatever has happened to the clock or the process meanwhile. */
export function createRepeatFilter(): RepeatFilter {
  const deliveredKeys = new Set<string>();
  const newKeys = new Set<string>();
  const isRepeat = (fix: Fix) => deliveredKeys.has(getFixKey(fix));

  return {
    isRepeat,
    restoreFixKeys(fixKeys) {
      for (const fixKey of fixKeys) addFixKey(deliveredKeys, fixKey);
    },
    admitFix(fix) {
      // A weak fix is never recorded, and must not displace the key of one that was.
      if (isWeakFix(fix)) return true;
      const fixKey = getFixKey(fix);
      if (deliveredKeys.has(fixKey)) return false;
      addFixKey(deliveredKeys, fixKey);
      addFixKey(newKeys, fixKey);
      return true;
    },
    countSupersededFixes(backlog) {
      const fixes = backlog.slice(0, MAX_BATCH_FIX_COUNT);
      const firstRepeatIndex = fixes.findIndex(isRepeat);
      // Earlier gaps and outliers do not matter. A repeat that does not follow its neighbour is late, and supersedes nothing.
      const breakIndex = pairs(fixes).findIndex(([earlier, later], index) =>
        index + 1 < firstRepeatIndex ? earlier.ts >= later.ts : !canFollow(earlier, later),
      );
      const leadingFixes = breakIndex < 0 ? fixes : fixes.slice(0, breakIndex + 1);
      return leadingFixes.findLastIndex(isRepeat) + 1;
    },
    takeNewFixKeys() {
      const fixKeys = [...newKeys];
      newKeys.clear();
      return fixKeys;
    },
  };
}
