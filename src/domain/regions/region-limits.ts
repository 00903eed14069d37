export const MAX_REGION_FILE_BYTES = 16_000_000_000;

/** About 150 × 150 km of vector tiles at 60° N. */
export const MAX_DOWNLOAD_TILE_COUNT = 20_000;

/** Maps never take this last part of the storage, so that a trip can still be recorded. */
export const RESERVED_STORAGE_BYTES = 100_000_000;

/** Applies both before and after decompression. A dense city tile decompresses to about 2 MB. */
export const MAX_TILE_BYTES = 8_000_000;

export const MAX_TILE_ZOOM = 24;
