import { Asset } from "expo-asset";
import helsinkiAsset from "./helsinki.mbtiles";

/** For bundled code. Node reads the file through install-region-file.ts. */
export async function loadHelsinkiBytes(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(helsinkiAsset).uri);
  return new Uint8Array(await response.arrayBuffer());
}
