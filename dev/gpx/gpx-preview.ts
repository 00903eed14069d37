import { transferAtom } from "@/atoms/transfer-atoms";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createBrowserTraceFiles } from "./browser-trace-files";
import { GpxPanelSection } from "./gpx-panel-section";
import { createGpx, createTrackElement, createWaypointElement } from "./sample-gpx";
import { TRANSFER_FAILURE_SCENARIOS } from "./transfer-failure-scenarios";
import { importFiles, importWaypointGrid, selectFiles } from "./transfer-files";

const FILE_NAME = "Pallas-Hetta day 1.gpx";

function createHike(): string {
  const waypoints = createWaypointElement("Rihmakuru", 4000) + createWaypointElement("Nammalakuru hut", 8999);
  return createGpx(waypoints + createTrackElement(9000, "Pallas to Nammalakuru"));
}

/** Starts a transfer, and resolves when it is blocked indefinitely at `stallOffset` in its file. */
function stallTransfer(app: SimulatedApp, stallOffset: number, startTransfer: () => Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    app.adapters.traceFiles.beforeAccess = (offset) =>
      offset < stallOffset ? undefined : new Promise(() => resolve());
    void startTransfer();
  });
}

function createScenario(prepare: (app: SimulatedApp) => Promise<unknown>): Scenario {
  return { tab: "Traces", prepare: async (app) => void (await prepare(app)) };
}

export const gpxPreview: FeaturePreview = {
  createAdapters: ({ adapters }) => ({ traceFiles: createBrowserTraceFiles(adapters.traceFiles) }),
  PanelSection: GpxPanelSection,
  scenarios: {
    "gpx-opening": createScenario(async ({ runtime }) =>
      runtime.store.set(transferAtom, { type: "progress", phase: "importing", fileName: "", fraction: null }),
    ),
    "gpx-importing": createScenario(async (app) => {
      await app.runtime.trip.runCommand("start");
      selectFiles(app, { [FILE_NAME]: createHike() });
      await stallTransfer(app, 400_000, app.runtime.gpx.importPickedFiles);
    }),
    "gpx-imported": createScenario((app) => importFiles(app, { [FILE_NAME]: createHike() })),
    "gpx-waypoints-imported": createScenario((app) => importWaypointGrid(app, 1200)),
    "gpx-already-imported": createScenario(async (app) => {
      await importFiles(app, { [FILE_NAME]: createHike() });
      await importFiles(app, { [FILE_NAME]: createHike() });
    }),
    "gpx-partly-imported": createScenario((app) =>
      importFiles(app, {
        [FILE_NAME]: createHike(),
        "Pallas-Hetta day 2.gpx": createGpx(createTrackElement(5000)),
        "Pallas-Hetta day 2 (copy).gpx": createGpx(createTrackElement(5000)),
        "Pallas-Hetta day 3.gpx": createGpx('<wpt lat="7563210" lon="378150"/>'),
      }),
    ),
    "gpx-import-failed": createScenario((app) => importFiles(app, { [FILE_NAME]: createHike().slice(0, 50_000) })),
    "gpx-several-failed": createScenario((app) =>
      importFiles(app, { "Day 1.gpx": "", "Day 2.gpx": "<kml/>", "Day 3.gpx": createGpx(""), "Days 4-5.zip": "PK" }),
    ),
    "gpx-exporting": createScenario(async (app) => {
      await importFiles(app, { [FILE_NAME]: createHike() });
      await stallTransfer(app, 120_000, app.runtime.gpx.exportAll);
    }),
    ...TRANSFER_FAILURE_SCENARIOS,
    "gpx-share-failed": createScenario((app) => {
      app.adapters.traceFiles.onShare = () => Promise.reject(new Error("the share sheet is unavailable"));
      return app.runtime.gpx.exportAll();
    }),
    "gpx-export-failed": createScenario((app) => {
      app.adapters.traceFiles.freeByteCount = 0;
      return app.runtime.gpx.exportAll();
    }),
  },
};
