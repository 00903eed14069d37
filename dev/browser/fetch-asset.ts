import { Asset } from "expo-asset";

/** The content of a file that Metro serves as an asset. */
export async function fetchAsset(assetReference: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetReference).uri);
  return new Uint8Array(await response.arrayBuffer());
}
