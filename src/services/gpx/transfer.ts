import { transferAtom, type TransferProgress } from "@/atoms/transfer-atoms";
import type { ServiceContext } from "@/services/service-context";

export class TransferCancelledError extends Error {}

/** One running import or export. */
export interface Transfer {
  showProgress: (phase: TransferProgress["phase"], fileName: string, fraction: number | null) => void;
  /** Gives the JS thread to touches, renders and fixes. Rejects with `TransferCancelledError` after `cancel`. */
  yieldOrAbort: () => Promise<void>;
  cancel: () => void;
}

export function createTransfer({ store, clock }: ServiceContext): Transfer {
  let isCancelled = false;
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
      if (isCancelled) throw new TransferCancelledError("the user cancelled the transfer");
    },
    cancel() {
      isCancelled = true;
    },
  };
}
