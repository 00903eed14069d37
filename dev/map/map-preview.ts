import { droppedPinAtom, followStateAtom, mapAssetsAtom } from "@/atoms/map-atoms";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { SAMPLE_TILE_SOURCE_URL } from "@dev/regions/helsinki-region";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { acquireFix } from "./acquire-fix";
import { createBrowserMapRenderer } from "./browser-map-renderer";

const KLUUVI = { lat: 60.1698, lon: 24.9472 };

const recordWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 14);

const STANDING: Scenario = { tab: "Map", prepare: acquireFix };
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
    "map-no-active-trace": { ...STANDING, interactions: ["map-follow-activeTrace"] },
    "map-trace-picker": { ...STANDING, interactions: ["map-follow-storedTrace"] },
    "map-trace-picker-empty": { ...STANDING, isFreshInstall: true, interactions: ["map-follow-storedTrace"] },
    "map-stored-trace": { ...STANDING, interactions: ["map-follow-storedTrace", `pick-trace-${SAMPLE_TRACE_ID}`] },
    "map-dropped-pin": {
      tab: "Map",
      async prepare(app) {
        await recordWalk(app);
        app.runtime.store.set(followStateAtom, { type: "selectMode", mode: "activeTrace" });
        app.runtime.store.set(droppedPinAtom, KLUUVI);
      },
    },
    "map-layers": { ...STANDING, interactions: ["map-layers"] },
    "map-base": { ...STANDING, isFreshInstall: true },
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
    "map-setup-failed": {
      tab: "Map",
      async prepare({ runtime }) {
        runtime.map.loadAssets = async () => runtime.store.set(mapAssetsAtom, "failed");
      },
    },
  },
};
