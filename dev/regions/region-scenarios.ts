import { noticeAtom } from "@/atoms/notice-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import type { Scenario } from "@dev/browser/feature-preview";
import { acquireFix } from "@dev/map/acquire-fix";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createMbtiles, editMbtiles } from "./create-mbtiles";
import {
  createFakeTileSource,
  FAKE_TILE_SOURCE_URL,
  type FakeTileSource,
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

const OFFLINE_MAPS: Scenario = { screen: { name: "OfflineMaps" }, isClockStopped: true };
const OPEN_DOWNLOAD_DIALOG = ["map-layers", "download-area"];
const DOWNLOAD_DIALOG: Scenario = { tab: "Map", prepare: acquireFix, interactions: OPEN_DOWNLOAD_DIALOG };

async function selectWorldTileSource(app: SimulatedApp, behaviour: Partial<FakeTileSource> = {}): Promise<void> {
  const { body } = await serveHelsinkiTiles({ url: `${SAMPLE_TILE_ORIGIN}/12/2331/1185` });
  const source = createFakeTileSource(body);
  // The minimum zoom keeps a map behind the dialog from drawing this one tile everywhere.
  Object.assign(source, { tileJson: { ...source.tileJson, minzoom: 13 } }, behaviour).connect(app);
  await app.runtime.settings.updateSettings({ tileSourceUrl: FAKE_TILE_SOURCE_URL });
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

const STALLED_DOWNLOAD: Scenario = {
  ...OFFLINE_MAPS,
  async prepare(app) {
    await selectWorldTileSource(app, { remainingTileCount: 200 });
    await startAreaDownload(app, NUUKSIO_BOUNDS, "Nuuksio");
  },
};

/** Starts a download from the map. `onFault` answers after 300 tiles. */
function createAreaDownloadScenario(onFault: FakeTileSource["onFault"]): Scenario {
  return {
    tab: "Map",
    interactions: [...OPEN_DOWNLOAD_DIALOG, { testId: "name-input", text: "Nuuksio" }, "start-download"],
    async prepare(app) {
      await selectWorldTileSource(app, { remainingTileCount: 300, onFault });
      app.runtime.map.showBounds(NUUKSIO_BOUNDS);
    },
  };
}

export const REGION_SCENARIOS: Record<string, Scenario> = {
  "regions-empty": { ...OFFLINE_MAPS, isFreshInstall: true },
  "regions-list": { ...OFFLINE_MAPS, prepare: installUnroutableRegion },
  "regions-raster": { ...OFFLINE_MAPS, prepare: installRasterRegion },
  "regions-details": { ...OFFLINE_MAPS, prepare: installUnroutableRegion, interactions: ["region-actions"] },
  "regions-rename": {
    ...OFFLINE_MAPS,
    interactions: ["region-actions", "rename-region", { testId: "name-input", text: "" }],
  },
  "regions-delete": { ...OFFLINE_MAPS, interactions: ["region-actions", "delete-region"] },
  "regions-importing": {
    ...OFFLINE_MAPS,
    async prepare(app) {
      const file = createPickedFile("Pallas-Yllästunturi.mbtiles", await loadHelsinkiBytes());
      async function readSlowly(maxByteCount: number): Promise<Uint8Array> {
        await new Promise((resolve) => setTimeout(resolve, 300));
        return file.readBytes(Math.min(maxByteCount, 4000));
      }
      void importPickedFile(app, { ...file, readBytes: readSlowly });
    },
  },
  "regions-import-failed": {
    ...OFFLINE_MAPS,
    async prepare(app) {
      const truncatedBytes = (await loadHelsinkiBytes()).subarray(0, 50_000);
      await importPickedFile(app, createPickedFile("Pallas-Yllästunturi.mbtiles", truncatedBytes));
    },
  },
  "regions-downloading": STALLED_DOWNLOAD,
  "regions-discard": { ...STALLED_DOWNLOAD, interactions: ["discard-download"] },
  "regions-download-interrupted": {
    ...OFFLINE_MAPS,
    async prepare(app) {
      await selectWorldTileSource(app, { remainingTileCount: 150, onFault: replyWithStatus(503) });
      await startAreaDownload(app, NUUKSIO_BOUNDS, "Nuuksio");
      await app.advanceTime(15_000);
      app.runtime.store.set(noticeAtom, null);
    },
  },
  "regions-area-estimate": DOWNLOAD_DIALOG,
  "regions-area-estimating": {
    ...DOWNLOAD_DIALOG,
    async prepare(app) {
      await acquireFix(app);
      await selectWorldTileSource(app, { remainingTileCount: 0 });
    },
  },
  "regions-area-downloading": createAreaDownloadScenario(stallRequest),
  "regions-area-refused": createAreaDownloadScenario(replyWithStatus(403)),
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
