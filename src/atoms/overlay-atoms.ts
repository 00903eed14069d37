import { atom } from "jotai";

/** The open dialogs and sheets, from the lowest to the topmost. */
export const openModalIdsAtom = atom<string[]>([]);

export const dashboardModalAtom = atom<"reset" | "backgroundPermission" | "logging" | "position" | null>(null);

/** The top edge of a view, in the coordinates of the app's frame. */
export interface SnackbarAnchorEdge {
  x: number;
  y: number;
  width: number;
}

/** One for each `SnackbarAnchor` of the focused screen, while there is a notice. */
export const snackbarAnchorEdgesAtom = atom<SnackbarAnchorEdge[]>([]);
