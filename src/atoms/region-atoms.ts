import { atom } from "jotai";
import type { Region } from "@/domain/regions/region";
import type { RegionDownload, RegionImport } from "@/domain/regions/region-transfer";

/** Complete regions only, oldest first. */
export const installedRegionsAtom = atom<Region[]>([]);

/** Running and paused downloads. */
export const regionDownloadsAtom = atom<RegionDownload[]>([]);

/** The running import, or the last one if it failed. */
export const regionImportAtom = atom<RegionImport | null>(null);

/** The free storage that maps may use, as last measured. */
export const availableStorageBytesAtom = atom(0);
