import { atom } from "jotai";

export interface Notice {
  /** Translated text. */
  message: string;
  action?: { label: string; onPress: () => void };
  /** True for an instruction on the map, which a dropped pin dismisses. */
  isMapHint?: boolean;
}

/** The snackbar's content. A new notice replaces the current one. */
export const noticeAtom = atom<Notice | null>(null);
