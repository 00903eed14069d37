import { atom } from "jotai";

/** The open dialogs and sheets, from the lowest to the topmost. */
export const openModalIdsAtom = atom<string[]>([]);

export const dashboardModalAtom = atom<"reset" | "backgroundPermission" | "logging" | "position" | null>(null);

/** The height of the guidance and trip bars above the tabs, or 0 while another screen covers them. */
export const tabAccessoryHeightAtom = atom(0);
