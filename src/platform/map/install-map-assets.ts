import { OfflineManager } from "@maplibre/maplibre-react-native";
import { Asset } from "expo-asset";
import Constants from "expo-constants";
import { Directory, File, Paths } from "expo-file-system";
import { unzipSync } from "fflate";
import baseTilesAsset from "@/assets/map/base.mbtiles";
import styleResourcesAsset from "@/assets/map/style-resources.zip";
import type { MapAssets } from "@/domain/map/map-assets";
import { logError } from "@/utils/log-error";

async function openAsset(asset: Asset): Promise<File> {
  // In a release build, this copies the asset out of the app package. It makes no request.
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset ${asset.name} has no localUri`);
  return new File(localUri);
}

async function extractArchive(archive: File, directory: Directory): Promise<void> {
  for (const [path, bytes] of Object.entries(unzipSync(await archive.bytes()))) {
    const file = new File(directory, path);
    file.create({ intermediates: true });
    await file.write(bytes);
  }
}

/** MapLibre reads MBTiles and glyphs only from real files, so each version of the app copies them out once. */
export async function installMapAssets(): Promise<MapAssets> {
  const baseTiles = Asset.fromModule(baseTilesAsset);
  const styleResources = Asset.fromModule(styleResourcesAsset);
  const version = [Constants.expoConfig?.version, baseTiles.hash, styleResources.hash].join();

  // Not the cache directory, from which Android may delete single files at any time.
  const directory = new Directory(Paths.document, "map");
  const baseTilesFile = new File(directory, "base.mbtiles");
  const versionFile = new File(directory, "version");

  if (!versionFile.exists || (await versionFile.text()) !== version) {
    if (directory.exists) directory.delete();
    directory.create();
    await (await openAsset(baseTiles)).copy(baseTilesFile);
    await extractArchive(await openAsset(styleResources), directory);
    // A tile cache that another build wrote can make MapLibre cancel every request.
    await OfflineManager.resetDatabase().catch(logError);
    // Written last, so that an interrupted installation is repeated.
    versionFile.create();
    await versionFile.write(version);
  }

  return {
    baseTilesUrl: baseTilesFile.uri.replace(/^file:/, "mbtiles:"),
    resourcesUrl: directory.uri.replace(/\/?$/, "/"),
  };
}
