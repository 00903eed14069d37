import { atom } from "jotai";

export interface Notice {
  /** Translated text. */
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The snackbar's content. A new notice replaces the current one. */
export const noticeAtom = atom<Notice | null>(null);
