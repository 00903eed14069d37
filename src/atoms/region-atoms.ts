import { atom } from "jotai";
import type { Region } from "@/domain/regions/region";

/** Complete regions only. */
export const installedRegionsAtom = atom<Region[]>([]);
