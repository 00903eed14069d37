import type { MapStyleOptions } from "@/domain/map/style/map-style";
import type { Region } from "@/domain/regions/region";
import type { TileSource } from "@/domain/regions/tile-source";

export const BASE_STYLE_OPTIONS: MapStyleOptions = {
  assets: { baseTilesUrl: "mbtiles:///map/base.mbtiles", resourcesUrl: "file:///map/" },
  theme: "light",
  language: "en",
  altitudeUnit: "m",
  detailSources: [],
};

export const WORLD_TILE_SOURCE: TileSource = {
  urlTemplate: "https://tiles.test/{z}/{x}/{y}.pbf",
  scheme: "xyz",
  format: "vector",
  bounds: [-180, -85, 180, 85],
  minZoom: 0,
  maxZoom: 14,
  attribution: "© Tile server",
  isRoutable: false,
};

export function createRegion(overrides: Partial<Region> = {}): Region {
  return {
    id: "uusimaa",
    name: "Uusimaa",
    fileName: "uusimaa.mbtiles",
    format: "vector",
    bounds: [24, 60, 25, 61],
    minZoom: 6,
    maxZoom: 14,
    sizeBytes: 1,
    attribution: "© Region maker",
    isRoutable: true,
    ...overrides,
  };
}
