import type { Bounds } from "@/domain/geo/bounds";

export interface Region {
  id: string;
  name: string;
  /** Relative to the region directory, whose absolute path changes between installs. */
  fileName: string;
  format: "vector" | "raster";
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  sizeBytes: number;
  /** Plain text. */
  attribution: string;
  /** True when the tiles were built with Taival's profile. */
  isRoutable: boolean;
}

/** XYZ numbering: `y` grows southwards. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** What is known about a region before its files are complete. */
export type RegionDescription = Omit<Region, "fileName" | "sizeBytes">;

/** Every file of a region, including SQLite's journals, starts with its id and a full stop. */
export function getRegionFileNames(regionId: string): { tiles: string; placeIndex: string } {
  return { tiles: `${regionId}.mbtiles`, placeIndex: `${regionId}.places` };
}

export function isFileOfRegion(fileName: string, regionId: string): boolean {
  return fileName.startsWith(`${regionId}.`);
}
