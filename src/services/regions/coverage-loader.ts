import { installedRegionsAtom, tileCoveragesAtom } from "@/atoms/region-atoms";
import { DOWNLOAD_METADATA_KEY } from "@/domain/regions/mbtiles-metadata";
import type { Region } from "@/domain/regions/region";
import type { ServiceContext } from "@/services/service-context";
import { readMetadata, readTileCoverage } from "@/storage/mbtiles-repository";
import { clamp } from "@/utils/clamp";
import { logError } from "@/utils/log-error";
import type { RegionDirectory } from "./region-directory";

/** A tile is 1 to 2 km wide at this zoom. Each further zoom would have four times the rows to read. */
const COVERAGE_ZOOM = 14;

export function createCoverageLoader({ store }: ServiceContext, directory: RegionDirectory) {
  const loads = new Map<string, Promise<void>>();

  async function loadCoverage({ id, minZoom, maxZoom }: Region): Promise<void> {
    const tiles = await directory.getTileDatabase(id);
    if (DOWNLOAD_METADATA_KEY in (await readMetadata(tiles))) return;
    const coverage = await readTileCoverage(tiles, clamp(COVERAGE_ZOOM, minZoom, maxZoom));
    store.set(tileCoveragesAtom, (coverages) => new Map(coverages).set(id, coverage));
  }

  async function loadCoverages(): Promise<void> {
    for (const region of store.get(installedRegionsAtom)) {
      if (!loads.has(region.id)) loads.set(region.id, loadCoverage(region).catch(logError));
    }
    await Promise.all(loads.values());
  }

  return { loadCoverages };
}
