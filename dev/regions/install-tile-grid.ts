import { getBoundsCenter } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Region } from "@/domain/regions/region";
import { getRangeBounds } from "@/domain/regions/tile-pyramid";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createMbtiles } from "./create-mbtiles";
import { installRegion } from "./install-region";
import { VECTOR_TILE_DATA } from "./sample-tiles";

const ORIGIN = { zoom: 14, x: 9000, y: 4000 };

/** Imports a region that has a tile for each "#" of `rows`, which run from north to south. */
export async function installTileGrid(app: SimulatedApp, rows: string[], data = VECTOR_TILE_DATA): Promise<Region> {
  const tiles = rows.flatMap((cells, row) =>
    cells
      .split("")
      .flatMap((cell, column) => (cell === "#" ? [{ ...ORIGIN, x: ORIGIN.x + column, y: ORIGIN.y + row, data }] : [])),
  );
  return installRegion(app, "Grid.mbtiles", await createMbtiles(tiles));
}

export function getGridTileCenter(column: number, row: number): Coordinates {
  const [x, y] = [ORIGIN.x + column, ORIGIN.y + row];
  return getBoundsCenter(getRangeBounds({ zoom: ORIGIN.zoom, minX: x, maxX: x, minY: y, maxY: y }));
}
