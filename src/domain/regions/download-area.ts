import { range } from "d3-array";
import { type Bounds, clipBounds } from "@/domain/geo/bounds";
import { clamp } from "@/utils/clamp";
import type { RegionDescription, TileAddress } from "./region";
import { countTiles, getRangeBounds, getTileRange, listTiles, type TilePyramid } from "./tile-pyramid";
import type { TileSource } from "./tile-source";

/** Vector tiles are complete at zoom 14 and stay sharp beyond it. Raster zoom 16 shows a 1:25,000 map in full. */
const MAX_DOWNLOAD_ZOOMS = { vector: 14, raster: 16 };

/** The tiles to download for the visible area, or null when the source has none of it. */
export function getDownloadPyramid(visibleBounds: Bounds, source: TileSource): TilePyramid | null {
  const { minZoom } = source;
  const maxZoom = clamp(MAX_DOWNLOAD_ZOOMS[source.format], minZoom, source.maxZoom);
  const area = clipBounds(visibleBounds, source.bounds);
  // Whole tiles are saved, so the region may as well extend to their edges.
  const bounds = area && clipBounds(getRangeBounds(getTileRange(area, maxZoom)), source.bounds);
  return bounds && { bounds, minZoom, maxZoom };
}

/** False when the server has since replaced the map that the download of `region` began with. */
export function canSupplyRegion(source: TileSource, region: RegionDescription): boolean {
  const pyramid = getDownloadPyramid(region.bounds, source);
  const hasSameTiles = pyramid !== null && countTiles(pyramid) === countTiles(region);
  return hasSameTiles && source.format === region.format && source.isRoutable === region.isRoutable;
}

interface TileSample extends TileAddress {
  /** The number of tiles that this one stands for. */
  weight: number;
}

/** From the highest zoom down. Each lower zoom has a quarter of the tiles, and the rest get one sample each. */
const SAMPLE_COUNTS = [16, 8, 4];
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Tile sizes differ greatly between zooms, so each zoom is sampled separately. */
export function chooseTileSamples({ bounds, minZoom, maxZoom }: TilePyramid): TileSample[] {
  return range(minZoom, maxZoom + 1).flatMap((zoom) => {
    const tiles = listTiles({ bounds, minZoom: zoom, maxZoom: zoom });
    const sampleCount = Math.min(SAMPLE_COUNTS[maxZoom - zoom] ?? 1, tiles.length);
    return range(sampleCount).flatMap((index) => {
      const stratum = tiles.slice((index * tiles.length) / sampleCount, ((index + 1) * tiles.length) / sampleCount);
      // A fixed offset within each stratum could put every sample in one column.
      const tile = stratum[Math.floor(((0.5 + index * GOLDEN_RATIO) % 1) * stratum.length)];
      return tile ? [{ ...tile, weight: stratum.length }] : [];
    });
  });
}
