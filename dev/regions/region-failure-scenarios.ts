import { regionDownloadsAtom, regionImportAtom } from "@/atoms/region-atoms";
import type { RegionFailure } from "@/domain/regions/region-error";
import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import { createScenarios } from "@dev/browser/create-scenarios";
import type { Scenario } from "@dev/browser/feature-preview";
import { OFFLINE_MAPS, PICKED_FILE_NAME, startStalledDownload } from "./region-scenarios";

function createImportScenario(failure: RegionFailure, fileName = PICKED_FILE_NAME): Scenario {
  return {
    ...OFFLINE_MAPS,
    prepare: async ({ runtime }) => runtime.store.set(regionImportAtom, { status: "failed", fileName, failure }),
  };
}

function createDownloadScenario(failure: RegionFailure): Scenario {
  return {
    ...OFFLINE_MAPS,
    async prepare(app) {
      await startStalledDownload(app);
      const { regionFiles } = app.adapters;
      if (failure === "storageFull") regionFiles.capacityBytes -= regionFiles.getFreeBytes() - RESERVED_STORAGE_BYTES;
      app.runtime.store.set(regionDownloadsAtom, (downloads) =>
        downloads.map((download) => ({ ...download, status: "paused", failure })),
      );
    },
  };
}

/** Only an estimate ends in these. The "regions-area" scenarios show them. */
type EstimateFailure = "noTileSource" | "outsideCoverage";

const SCENARIO_FACTORIES: Record<Exclude<RegionFailure, EstimateFailure>, (failure: RegionFailure) => Scenario> = {
  notMbtiles: createImportScenario,
  truncated: createImportScenario,
  damaged: createImportScenario,
  fileTooLarge: createImportScenario,
  tileTooLarge: createImportScenario,
  noTiles: createImportScenario,
  unsupportedFormat: createImportScenario,
  unsupportedSchema: createImportScenario,
  fileAccess: createImportScenario,
  storageFull: createDownloadScenario,
  unreachable: createDownloadScenario,
  refused: createDownloadScenario,
  serverError: createDownloadScenario,
  unexpectedReply: createDownloadScenario,
  sourceChanged: createDownloadScenario,
};

export const REGION_FAILURE_SCENARIOS = {
  ...createScenarios("regions-failure", SCENARIO_FACTORIES, (failure, createScenario) => createScenario(failure)),
  "regions-failure-unnamed-file": createImportScenario("fileAccess", ""),
};
