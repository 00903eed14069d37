import { toByteArray } from "base64-js";
import { group } from "d3-array";
import { fromGeojsonVt } from "vt-pbf";
import type { Coordinates } from "@/domain/geo/coordinates";
import { POINT_FEATURE_TYPE } from "@/domain/regions/tile-data";
import { projectToTileGrid } from "@/domain/regions/tile-pyramid";
import type { StoredTile } from "@/storage/mbtiles-repository";

const ZOOM = 14;
const TILE_EXTENT = 4096;

/** One pixel. */
export const PNG_TILE_DATA = toByteArray(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGM4f3cHAATjAmV+XPz1AAAAAElFTkSuQmCC",
);

export interface PointFeature extends Coordinates {
  layerName: string;
  properties: Record<string, string>;
}

function encodeTile(points: PointFeature[]): Uint8Array {
  const layers = [...group(points, (point) => point.layerName)].map(([layerName, layerPoints]) => {
    const features = layerPoints.map(({ lat, lon, properties }) => {
      const { x, y } = projectToTileGrid(lon, lat, ZOOM);
      const vertex = [x, y].map((position) => Math.round((position % 1) * TILE_EXTENT));
      return { type: POINT_FEATURE_TYPE, geometry: [vertex], tags: properties };
    });
    return [layerName, { features }];
  });
  // @types/vt-pbf declares tile indexes where the function takes tiles.
  return Uint8Array.from(fromGeojsonVt(Object.fromEntries(layers) as never, { version: 2 }));
}

/** Uncompressed vector tiles at zoom 14 that contain `points`. */
export function createVectorTiles(points: PointFeature[]): StoredTile[] {
  const pointsByTile = group(
    points,
    ({ lat, lon }) => Math.floor(projectToTileGrid(lon, lat, ZOOM).x),
    ({ lat, lon }) => Math.floor(projectToTileGrid(lon, lat, ZOOM).y),
  );
  return [...pointsByTile].flatMap(([x, column]) =>
    [...column].map(([y, tilePoints]) => ({ zoom: ZOOM, x, y, data: encodeTile(tilePoints) })),
  );
}

/** A vector tile with one unnamed peak. */
export const VECTOR_TILE_DATA = encodeTile([
  { layerName: "mountain_peak", lat: 1, lon: 1, properties: { class: "peak" } },
]);
