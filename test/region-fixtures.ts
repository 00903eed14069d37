import { installedRegionsAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Region } from "@/domain/regions/region";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import { createMbtiles, editMbtiles } from "@dev/regions/create-mbtiles";
import { FAKE_TILE_SOURCE_URL, type FakeTileSource } from "@dev/regions/fake-tile-source";
import { installRegion } from "@dev/regions/install-region";
import { PNG_TILE_DATA } from "@dev/regions/sample-tiles";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

export const RASTER_TILE = { zoom: 2, x: 2, y: 1, data: PNG_TILE_DATA };

export function getRegions({ runtime }: SimulatedApp): Region[] {
  return runtime.store.get(installedRegionsAtom);
}

/** Imports "Topo.mbtiles", which has only `RASTER_TILE`, after `sql` has edited the file. */
export async function installRasterRegion(
  app: SimulatedApp,
  metadata: Record<string, string> = {},
  sql = "",
): Promise<Region> {
  return installRegion(app, "Topo.mbtiles", await editMbtiles(await createMbtiles([RASTER_TILE], metadata), sql));
}

export function launchWithTileSource(source: FakeTileSource): Promise<SimulatedApp> {
  return launchApp({ settings: { tileSourceUrl: FAKE_TILE_SOURCE_URL }, configure: source.connect });
}

/** Whole tiles at zoom 14. */
export function createArea(columnCount: number, rowCount: number): Bounds {
  return getRangeBounds({ zoom: 14, minX: 9000, minY: 4000, maxX: 8999 + columnCount, maxY: 3999 + rowCount });
}
