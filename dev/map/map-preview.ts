import { droppedPinAtom } from "@/atoms/map-atoms";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { SAMPLE_TILE_SOURCE_URL } from "@dev/regions/helsinki-region";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { createBrowserMapRenderer } from "./browser-map-renderer";

const KLUUVI = { lat: 60.1698, lon: 24.9472 };

const recordWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 14);

/** Without a fix, the map would open on the whole world and jump to the position a second later. */
async function acquireFix(app: SimulatedApp): Promise<void> {
  const releaseUpdates = app.runtime.location.requestUpdates("foreground");
  await app.advanceTime(1000);
  releaseUpdates();
}

const WALK: Scenario = { tab: "Map", prepare: recordWalk };
const WALK_WITHOUT_REGION: Scenario = {
  ...WALK,
  isFreshInstall: true,
  settings: { tileSourceUrl: SAMPLE_TILE_SOURCE_URL },
};

export const mapPreview: FeaturePreview = {
  createAdapters: ({ adapters }) => ({ mapRenderer: createBrowserMapRenderer(adapters) }),
  scenarios: {
    "map-position": WALK,
    "map-active-trace": { ...WALK, interactions: ["map-follow-activeTrace"] },
    "map-no-active-trace": { tab: "Map", interactions: ["map-follow-activeTrace"] },
    "map-trace-picker": { tab: "Map", interactions: ["map-follow-storedTrace"] },
    "map-stored-trace": { tab: "Map", interactions: ["map-follow-storedTrace", `pick-trace-${SAMPLE_TRACE_ID}`] },
    "map-dropped-pin": {
      tab: "Map",
      async prepare(app) {
        await recordWalk(app);
        app.runtime.store.set(droppedPinAtom, KLUUVI);
      },
      interactions: ["map-follow-activeTrace"],
    },
    "map-layers": { tab: "Map", interactions: ["map-layers"] },
    "map-base": { tab: "Map", isFreshInstall: true, prepare: acquireFix },
    "map-tile-source": WALK_WITHOUT_REGION,
    "map-tile-source-failing": {
      ...WALK_WITHOUT_REGION,
      configure: ({ adapters }) => adapters.network.setOnline(false),
    },
    "map-waiting": { tab: "Map", isFreshInstall: true, configure: ({ walker }) => (walker.hasSignal = false) },
    "map-signal-lost": {
      tab: "Map",
      async prepare(app) {
        await recordWalk(app);
        app.walker.hasSignal = false;
        await app.advanceTime(15_000);
      },
    },
    "map-location-denied": {
      tab: "Map",
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "denied" }),
    },
  },
};
