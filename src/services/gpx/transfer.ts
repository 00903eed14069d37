import { transferAtom, type TransferProgress } from "@/atoms/transfer-atoms";
import type { ServiceContext } from "@/services/service-context";
import { getWholePercent } from "@/utils/round";

/** One running import or export. */
export interface Transfer {
  showProgress: (phase: TransferProgress["phase"], fileName: string, fraction: number | null) => void;
  /** Gives the JS thread to touches, renders and fixes. Rejects with `AbortError` once the user has cancelled. */
  yieldOrAbort: () => Promise<void>;
}

export function createTransfer({ store, clock }: ServiceContext, signal: AbortSignal): Transfer {
  let shownProgress: TransferProgress | undefined;

  return {
    showProgress(phase, fileName, exactFraction) {
      const fraction = exactFraction === null ? null : getWholePercent(exactFraction) / 100;
      const isShown =
        shownProgress?.phase === phase && shownProgress.fileName === fileName && shownProgress.fraction === fraction;
      if (isShown) return;
      shownProgress = { type: "progress", phase, fileName, fraction };
      store.set(transferAtom, shownProgress);
    },
    async yieldOrAbort() {
      await clock.yieldToEventLoop();
      signal.throwIfAborted();
    },
  };
}
