import { readFile } from "node:fs/promises";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Destination } from "@/domain/navigation/destination";
import type { Region } from "@/domain/regions/region";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import { createMbtiles, editMbtiles } from "@dev/regions/create-mbtiles";
import { FAKE_TILE_SOURCE_URL, type FakeTileSource } from "@dev/regions/fake-tile-source";
import { installRegion } from "@dev/regions/install-region";
import { HELSINKI_REGION_PATH } from "@dev/regions/install-region-file";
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

/** Inside the bounds of `installRegionWithBlankCorner`, and 600 m from its nearest way. */
export const BLANK_CORNER: Destination = { lat: 60.162, lon: 24.964, label: "Blank corner", source: "map" };

/** The Helsinki sample, with bounds that extend beyond its tiles to the south and east. */
export async function installRegionWithBlankCorner(app: SimulatedApp): Promise<Region> {
  const sql = "UPDATE metadata SET value = '24.935,60.15,24.98,60.179' WHERE name = 'bounds'";
  return installRegion(app, "Helsinki.mbtiles", await editMbtiles(await readFile(HELSINKI_REGION_PATH), sql));
}

export function launchWithTileSource(source: FakeTileSource): Promise<SimulatedApp> {
  return launchApp({ settings: { tileSourceUrl: FAKE_TILE_SOURCE_URL }, configure: source.connect });
}

/** Whole tiles at zoom 14. */
export function createArea(columnCount: number, rowCount: number): Bounds {
  return getRangeBounds({ zoom: 14, minX: 9000, minY: 4000, maxX: 8999 + columnCount, maxY: 3999 + rowCount });
}
