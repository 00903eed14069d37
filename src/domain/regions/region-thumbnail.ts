import type { VectorTile, VectorTileFeature } from "@mapbox/vector-tile";
import type { TileAddress } from "./region";
import { getOverviewZoom, getRangeBounds, listTiles, projectToTileGrid, type TilePyramid } from "./tile-pyramid";

/** The side of the square in which a thumbnail is drawn. */
export const THUMBNAIL_UNITS = 144;

/** Where a tile lies in the thumbnail. */
export interface TileFrame {
  left: number;
  top: number;
  size: number;
}

type ThumbnailLayer = "vegetation" | "water" | "river" | "minorRoad" | "majorRoad";

export interface RegionThumbnail {
  /** SVG path data. */
  paths: Partial<Record<ThumbnailLayer, string>>;
  images: (TileFrame & { dataUri: string })[];
}

/** By OpenMapTiles layer and class. */
const THUMBNAIL_LAYERS: Record<string, Record<string, ThumbnailLayer>> = {
  landcover: { wood: "vegetation", grass: "vegetation" },
  water: { ocean: "water", lake: "water", river: "water" },
  waterway: { river: "river", coastline: "river" },
  transportation: {
    motorway: "majorRoad",
    trunk: "majorRoad",
    primary: "majorRoad",
    secondary: "majorRoad",
    tertiary: "minorRoad",
    minor: "minorRoad",
    track: "minorRoad",
  },
};

/** The tiles of the largest square in the middle of the region. */
export function listThumbnailTiles(pyramid: TilePyramid): { address: TileAddress; frame: TileFrame }[] {
  const [west, south, east, north] = pyramid.bounds;
  const zoom = Math.min(getOverviewZoom(pyramid) + 1, pyramid.maxZoom);
  const northWest = projectToTileGrid(west, north, zoom);
  const southEast = projectToTileGrid(east, south, zoom);
  // No wider than one tile, so that it touches at most four.
  const side = Math.min(southEast.x - northWest.x, southEast.y - northWest.y, 1);
  const minX = (northWest.x + southEast.x - side) / 2;
  const minY = (northWest.y + southEast.y - side) / 2;
  const bounds = getRangeBounds({ zoom, minX, minY, maxX: minX + side - 1, maxY: minY + side - 1 });
  const size = THUMBNAIL_UNITS / side;
  return listTiles({ bounds, minZoom: zoom, maxZoom: zoom }).map((address) => ({
    address,
    frame: { left: (address.x - minX) * size, top: (address.y - minY) * size, size },
  }));
}

function createPathData(feature: VectorTileFeature, { left, top, size }: TileFrame): string {
  const scale = size / feature.extent;
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = feature.bbox().map((value) => value * scale);
  if (left + maxX < 0 || top + maxY < 0 || left + minX > THUMBNAIL_UNITS || top + minY > THUMBNAIL_UNITS) return "";

  const subpaths = feature.loadGeometry().map((line) => {
    const points = line
      .map(({ x, y }) => `${Math.round(left + x * scale)},${Math.round(top + y * scale)}`)
      .filter((point, index, allPoints) => point !== allPoints[index - 1]);
    return points.length > 1 ? `M${points.join(" ")}` : "";
  });
  return subpaths.join("");
}

/** Adds the tile's main features to `paths`. */
export async function drawThumbnailTile(
  paths: RegionThumbnail["paths"],
  tile: VectorTile,
  frame: TileFrame,
  yieldIfDue: () => Promise<void>,
): Promise<void> {
  for (const [layerName, layersByClass] of Object.entries(THUMBNAIL_LAYERS)) {
    const layer = tile.layers[layerName];
    if (!layer) continue;
    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      const thumbnailLayer = layersByClass[String(feature.properties.class)];
      if (!thumbnailLayer) continue;
      paths[thumbnailLayer] = (paths[thumbnailLayer] ?? "") + createPathData(feature, frame);
      await yieldIfDue();
    }
  }
}
