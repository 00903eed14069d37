/** Where a renderer finds the files that `npm run assets:map` generates. */
export interface MapAssets {
  /** An `mbtiles://` URL. */
  baseTilesUrl: string;
  /** The root of the unpacked style-resources.zip, with a trailing slash. */
  resourcesUrl: string;
}

export const BASE_MAX_ZOOM = 5;

/** Directory names under `fonts/`. They have no spaces, so their `file://` URLs need no encoding. */
export const MAP_FONTS = { regular: "Inter-Medium", bold: "Inter-SemiBold", italic: "Inter-Italic" };
