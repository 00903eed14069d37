import { createMbtiles } from "@dev/regions/create-mbtiles";
import { installRegion } from "@dev/regions/install-region";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

const CORNER_TILES = [
  { zoom: 14, x: 9322, y: 4736, data: VECTOR_TILE_DATA },
  { zoom: 14, x: 9332, y: 4747, data: VECTOR_TILE_DATA },
];

/** Imports a region whose rectangle contains central Helsinki, but which has tiles only in two corners. */
export async function installBlankRegion(app: SimulatedApp): Promise<void> {
  await installRegion(app, "Corners.mbtiles", await createMbtiles(CORNER_TILES));
}
