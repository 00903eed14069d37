import { transferAtom, type TransferProgress } from "@/atoms/transfer-atoms";
import type { ServiceContext } from "@/services/service-context";
import { assertNotAborted } from "@/utils/abort";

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
      // Whole percentages bound the number of renders.
      const fraction = exactFraction === null ? null : Math.min(Math.floor(exactFraction * 100) / 100, 1);
      const isShown =
        shownProgress?.phase === phase && shownProgress.fileName === fileName && shownProgress.fraction === fraction;
      if (isShown) return;
      shownProgress = { type: "progress", phase, fileName, fraction };
      store.set(transferAtom, shownProgress);
    },
    async yieldOrAbort() {
      await clock.yieldToEventLoop();
      assertNotAborted(signal);
    },
  };
}
