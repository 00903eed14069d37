import { fetchAsset } from "../browser/fetch-asset";
import helsinkiAsset from "./helsinki.mbtiles";

/** For bundled code. Node reads the file through install-region-file.ts. */
export function loadHelsinkiBytes(): Promise<Uint8Array> {
  return fetchAsset(helsinkiAsset);
}
