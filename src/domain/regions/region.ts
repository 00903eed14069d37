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
