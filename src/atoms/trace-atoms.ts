import { atom } from "jotai";
import type { Trace } from "@/domain/traces/trace";

// SKELETON
export const tracesAtom = atom<Trace[]>([]);
