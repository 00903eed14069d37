import { regionDownloadsAtom, regionImportAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import { countTiles } from "@/domain/regions/tile-pyramid";
import type { Scenario } from "@dev/browser/feature-preview";
import { acquireFix } from "@dev/map/acquire-fix";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createMbtiles, editMbtiles } from "./create-mbtiles";
import {
  createFakeTileSource,
  FAKE_TILE_SOURCE_URL,
  type FakeTileSource,
  replyAsChangedSource,
  replyWithStatus,
  stallRequest,
  startAreaDownload,
} from "./fake-tile-source";
import { loadHelsinkiBytes } from "./helsinki-asset";
import { SAMPLE_TILE_ORIGIN, serveHelsinkiTiles } from "./helsinki-region";
import { importPickedFile, installRegion } from "./install-region";
import { createPickedFile } from "./picked-file";
import { PNG_TILE_DATA } from "./sample-tiles";

const NUUKSIO_BOUNDS: Bounds = [24.4, 60.24, 24.7, 60.36];
const FINLAND_BOUNDS: Bounds = [20, 59.7, 31.6, 70.1];
export const PICKED_FILE_NAME = "Pallas-Yllästunturi.mbtiles";

export const OFFLINE_MAPS: Scenario = { screen: { name: "OfflineMaps" }, isClockStopped: true };
const OPEN_DOWNLOAD_DIALOG = ["map-layers", "download-area"];
const DOWNLOAD_DIALOG: Scenario = { tab: "Map", prepare: acquireFix, interactions: OPEN_DOWNLOAD_DIALOG };

async function selectWorldTileSource(
  app: SimulatedApp,
  behaviour: Partial<FakeTileSource> = {},
): Promise<FakeTileSource> {
  const { body } = await serveHelsinkiTiles({ url: `${SAMPLE_TILE_ORIGIN}/12/2331/1185` });
  const source = createFakeTileSource(body);
  // The minimum zoom keeps a map behind the dialog from drawing this one tile everywhere.
  Object.assign(source, { tileJson: { ...source.tileJson, minzoom: 13 } }, behaviour).connect(app);
  await app.runtime.settings.updateSettings({ tileSourceUrl: FAKE_TILE_SOURCE_URL });
  return source;
}

async function installUnroutableRegion(app: SimulatedApp): Promise<void> {
  const sql = `DELETE FROM metadata WHERE name = '${ROUTING_PROFILE.metadataKey}';
    UPDATE metadata SET value = '24.936,60.171,24.953,60.179' WHERE name = 'bounds'`;
  await installRegion(app, "Kaisaniemi.mbtiles", await editMbtiles(await loadHelsinkiBytes(), sql));
}

async function installRasterRegion(app: SimulatedApp): Promise<void> {
  const tile = { zoom: 12, x: 2327, y: 1182, data: PNG_TILE_DATA };
  await installRegion(app, "Nuuksio topographic.mbtiles", await createMbtiles([tile]));
}

export async function startStalledDownload(app: SimulatedApp): Promise<void> {
  await selectWorldTileSource(app, { remainingTileCount: 200 });
  await startAreaDownload(app, NUUKSIO_BOUNDS, "Nuuksio");
  await app.adapters.clock.yieldToEventLoop();
}

const STALLED_DOWNLOAD: Scenario = { ...OFFLINE_MAPS, prepare: startStalledDownload };

/** Starts a download from the map. The fault handler answers after 300 tiles. */
function createAreaDownloadScenario(
  createFaultHandler: (source: FakeTileSource) => FakeTileSource["onFault"],
): Scenario {
  return {
    tab: "Map",
    interactions: [...OPEN_DOWNLOAD_DIALOG, { testId: "name-input", text: "Nuuksio" }, "start-download"],
    async prepare(app) {
      const source = await selectWorldTileSource(app, { remainingTileCount: 300 });
      source.onFault = createFaultHandler(source);
      app.runtime.map.showBounds(NUUKSIO_BOUNDS);
    },
  };
}

export const REGION_SCENARIOS: Record<string, Scenario> = {
  "regions-empty": { ...OFFLINE_MAPS, isFreshInstall: true },
  "regions-empty-with-source": {
    ...OFFLINE_MAPS,
    isFreshInstall: true,
    prepare: async (app) => void (await selectWorldTileSource(app)),
  },
  "regions-list": { ...OFFLINE_MAPS, prepare: installUnroutableRegion },
  "regions-thumbnail-pending": {
    ...OFFLINE_MAPS,
    async prepare({ runtime }) {
      runtime.regions.getThumbnail = () => new Promise(() => undefined);
    },
  },
  "regions-raster": { ...OFFLINE_MAPS, prepare: installRasterRegion },
  "regions-details": { ...OFFLINE_MAPS, prepare: installUnroutableRegion, interactions: ["region-actions"] },
  "regions-details-routable": { ...OFFLINE_MAPS, interactions: ["region-actions"] },
  "regions-details-raster": { ...OFFLINE_MAPS, prepare: installRasterRegion, interactions: ["region-actions"] },
  "regions-rename": {
    ...OFFLINE_MAPS,
    interactions: ["region-actions", "rename-region", { testId: "name-input", text: "" }],
  },
  "regions-delete": { ...OFFLINE_MAPS, interactions: ["region-actions", "delete-region"] },
  "regions-importing": {
    ...OFFLINE_MAPS,
    async prepare(app) {
      const file = createPickedFile(PICKED_FILE_NAME, await loadHelsinkiBytes());
      async function readUntilStalled(maxByteCount: number): Promise<Uint8Array> {
        const bytes = await file.readBytes(maxByteCount);
        return bytes.length > 0 ? bytes : new Promise(() => undefined);
      }
      void importPickedFile(app, { ...file, sizeBytes: 3 * file.sizeBytes, readBytes: readUntilStalled });
    },
  },
  "regions-import-checking": {
    ...OFFLINE_MAPS,
    prepare: async ({ runtime }) =>
      runtime.store.set(regionImportAtom, { status: "checking", fileName: PICKED_FILE_NAME, fraction: 0.6 }),
  },
  "regions-import-unnamed-file": {
    ...OFFLINE_MAPS,
    prepare: async ({ runtime }) =>
      runtime.store.set(regionImportAtom, { status: "copying", fileName: "", fraction: 0 }),
  },
  "regions-downloading": STALLED_DOWNLOAD,
  "regions-download-paused": { ...STALLED_DOWNLOAD, interactions: ["pause-download"] },
  "regions-download-indexing": {
    ...OFFLINE_MAPS,
    async prepare(app) {
      await startStalledDownload(app);
      app.runtime.store.set(regionDownloadsAtom, (downloads) =>
        downloads.map((download) => ({
          ...download,
          status: "indexing",
          completedTileCount: countTiles(download.region),
        })),
      );
    },
  },
  "regions-discard": { ...STALLED_DOWNLOAD, interactions: ["discard-download"] },
  "regions-area-estimate": DOWNLOAD_DIALOG,
  "regions-area-name-required": {
    ...DOWNLOAD_DIALOG,
    interactions: [...OPEN_DOWNLOAD_DIALOG, { testId: "name-input", text: "" }],
  },
  "regions-area-starting": {
    ...DOWNLOAD_DIALOG,
    interactions: [...OPEN_DOWNLOAD_DIALOG, "start-download"],
    async prepare(app) {
      await acquireFix(app);
      app.runtime.regions.startDownload = () => new Promise(() => undefined);
    },
  },
  "regions-area-estimating": {
    ...DOWNLOAD_DIALOG,
    async prepare(app) {
      await acquireFix(app);
      await selectWorldTileSource(app, { remainingTileCount: 0 });
    },
  },
  "regions-area-downloading": createAreaDownloadScenario(() => stallRequest),
  "regions-area-refused": createAreaDownloadScenario(() => replyWithStatus(403)),
  "regions-area-source-changed": createAreaDownloadScenario(replyAsChangedSource),
  "regions-area-outside-coverage": {
    ...DOWNLOAD_DIALOG,
    prepare: async ({ runtime }) => runtime.map.showBounds(NUUKSIO_BOUNDS),
  },
  "regions-area-too-large": {
    ...DOWNLOAD_DIALOG,
    async prepare(app) {
      await selectWorldTileSource(app);
      app.runtime.map.showBounds(FINLAND_BOUNDS);
    },
  },
  "regions-area-no-storage": {
    ...DOWNLOAD_DIALOG,
    async prepare(app) {
      await acquireFix(app);
      const { regionFiles } = app.adapters;
      regionFiles.capacityBytes -= regionFiles.getFreeBytes() - RESERVED_STORAGE_BYTES - 90_000;
    },
  },
  "regions-area-no-source": { ...DOWNLOAD_DIALOG, settings: { tileSourceUrl: "" } },
  "regions-area-offline": { ...DOWNLOAD_DIALOG, configure: ({ adapters }) => adapters.network.setOnline(false) },
};
