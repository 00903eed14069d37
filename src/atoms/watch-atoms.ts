import { atom } from "jotai";

export const watchStateAtom = atom<"notPaired" | "appNotInstalled" | "notReachable" | "reachable">("notPaired");
