import { atom } from "jotai";
import type { Region } from "@/domain/regions/region";
import type { RegionDownload, RegionImport } from "@/domain/regions/region-transfer";
import type { TileCoverage } from "@/domain/regions/tile-coverage";

/** Complete regions only, oldest first. */
export const installedRegionsAtom = atom<Region[]>([]);

/** By region id. A region without an entry counts as having data throughout its bounds. */
export const tileCoveragesAtom = atom<ReadonlyMap<string, TileCoverage>>(new Map());

/** Running and paused downloads. */
export const regionDownloadsAtom = atom<RegionDownload[]>([]);

/** The running import, or the last one if it failed. */
export const regionImportAtom = atom<RegionImport | null>(null);

/** The free storage that maps may use, as last measured. */
export const availableStorageBytesAtom = atom(0);
