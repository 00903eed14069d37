import { atom } from "jotai";
import type { WatchState } from "@/domain/watch/watch-state";

export const watchStateAtom = atom<WatchState>("notPaired");
