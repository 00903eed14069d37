import { droppedPinAtom, followStateAtom, mapAssetsAtom } from "@/atoms/map-atoms";
import type { LocationAccess } from "@/domain/location/location-access";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import { SAMPLE_TILE_SOURCE_URL } from "@dev/regions/helsinki-region";
import { installRegion } from "@dev/regions/install-region";
import { getGridTileCenter, installTileGrid } from "@dev/regions/install-tile-grid";
import { startStalledDownload } from "@dev/regions/region-scenarios";
import { PNG_TILE_DATA } from "@dev/regions/sample-tiles";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { acquireFix } from "./acquire-fix";
import { BLANK_REGION_SCENARIOS } from "./blank-region-scenarios";
import { createBrowserMapRenderer } from "./browser-map-renderer";
import { PAN_MAP } from "./pan-map";

const KLUUVI = { lat: 60.1698, lon: 24.9472 };
const SHOW_STORED_TRACE = ["map-follow-storedTrace", `pick-trace-${SAMPLE_TRACE_ID}`];

const recordWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 14);
const dropPin = async ({ runtime }: SimulatedApp) => runtime.store.set(droppedPinAtom, KLUUVI);

const STANDING: Scenario = { tab: "Map", prepare: acquireFix };
const LOADING: Scenario = {
  tab: "Map",
  isMapStalled: true,
  async prepare({ runtime }) {
    runtime.map.loadAssets = () => new Promise(() => undefined);
  },
};
const WALK: Scenario = { tab: "Map", prepare: recordWalk };
const DROPPED_PIN: Scenario = {
  tab: "Map",
  async prepare(app) {
    await recordWalk(app);
    app.runtime.store.set(followStateAtom, { type: "selectMode", mode: "activeTrace" });
    await dropPin(app);
  },
};
const WALK_WITHOUT_REGION: Scenario = {
  ...WALK,
  isFreshInstall: true,
  settings: { tileSourceUrl: SAMPLE_TILE_SOURCE_URL },
};
const REGION_CORNER: Scenario = {
  tab: "Map",
  isFreshInstall: true,
  configure: ({ walker }) => (walker.position = getGridTileCenter(0, 0)),
  async prepare(app) {
    await installTileGrid(app, [".#", "##"]);
    await acquireFix(app);
  },
};

function createAccessScenario(access: Partial<LocationAccess>): Scenario {
  return { tab: "Map", configure: ({ adapters }) => adapters.locationProvider.setAccess(access) };
}

export const mapPreview: FeaturePreview = {
  createAdapters: ({ adapters }) => ({ mapRenderer: createBrowserMapRenderer(adapters) }),
  scenarios: {
    ...BLANK_REGION_SCENARIOS,
    "map-position": WALK,
    "map-active-trace": { ...WALK, interactions: ["map-follow-activeTrace"] },
    "map-no-active-trace": { ...STANDING, interactions: ["map-follow-activeTrace"] },
    "map-trace-picker": { ...STANDING, interactions: ["map-follow-storedTrace"] },
    "map-trace-picker-empty": { ...STANDING, isFreshInstall: true, interactions: ["map-follow-storedTrace"] },
    "map-stored-trace": { ...STANDING, interactions: SHOW_STORED_TRACE },
    "map-dropped-pin": DROPPED_PIN,
    "map-dropped-pin-no-fix": { tab: "Map", configure: ({ walker }) => (walker.hasSignal = false), prepare: dropPin },
    "map-dropped-pin-wifi-tablet": { ...DROPPED_PIN, deviceName: "wifi-tablet" },
    "map-panned": { ...WALK, interactions: [PAN_MAP], isClockStopped: true },
    "map-waypoint-marked": { ...STANDING, interactions: ["map-mark-position"], isClockStopped: true },
    "map-two-notices": { ...STANDING, isFreshInstall: true, interactions: ["map-follow-activeTrace"] },
    "map-layers-empty": { ...STANDING, isFreshInstall: true, interactions: ["map-layers"] },
    "map-layers": { ...STANDING, interactions: ["map-layers"] },
    "map-base": { ...STANDING, isFreshInstall: true },
    "map-region-corner": REGION_CORNER,
    "map-region-corner-online": { ...REGION_CORNER, settings: { tileSourceUrl: SAMPLE_TILE_SOURCE_URL } },
    "map-zoom-too-low": {
      tab: "Map",
      isFreshInstall: true,
      configure: ({ walker }) => (walker.position = getGridTileCenter(0, 0)),
      async prepare(app) {
        await installTileGrid(app, ["############", "############"], PNG_TILE_DATA);
        await app.runtime.trip.runCommand("start");
        app.walker.speedMps = 6;
        await app.walkStraight(1500, 135);
        await app.walkStraight(10_000, 85);
      },
      interactions: ["map-follow-activeTrace"],
    },
    "map-region-outlines": {
      screen: { name: "OfflineMaps" },
      async prepare(app) {
        const tileAroundHelsinki = { zoom: 10, x: 582, y: 296, data: PNG_TILE_DATA };
        await installRegion(app, "Coastal chart.mbtiles", await createMbtiles([tileAroundHelsinki]));
        await startStalledDownload(app);
      },
      isClockStopped: true,
    },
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
    "map-location-undetermined": createAccessScenario({ permission: "undetermined" }),
    "map-location-denied": createAccessScenario({ permission: "denied" }),
    "map-approximate": createAccessScenario({ isPrecise: false }),
    "map-stored-trace-services-off": {
      ...createAccessScenario({ areServicesEnabled: false }),
      interactions: SHOW_STORED_TRACE,
    },
    "map-loading": LOADING,
    "map-layers-loading": { ...LOADING, interactions: ["map-layers"] },
    "map-setup-failed": {
      tab: "Map",
      async prepare({ runtime }) {
        runtime.map.loadAssets = async () => runtime.store.set(mapAssetsAtom, "failed");
      },
    },
  },
};
