import type { Waypoint } from "@/domain/waypoints/waypoint";
import { WAYPOINT_SYMBOLS } from "@/domain/waypoints/waypoint-symbols";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { importWaypointGrid } from "@dev/gpx/transfer-files";
import { GUIDANCE_SCENARIOS } from "@dev/navigation/guidance-scenarios";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

const SAMPLE_WAYPOINTS: Omit<Waypoint, "id" | "createdAt">[] = [
  {
    name: "Cathedral steps",
    symbol: WAYPOINT_SYMBOLS.view,
    note: "View over Senate Square",
    lat: 60.16995,
    lon: 24.9522,
    altM: 18,
  },
  {
    name: "Water post",
    symbol: WAYPOINT_SYMBOLS.water,
    note: "Open from May to September",
    lat: 60.17385,
    lon: 24.9455,
    altM: 6,
  },
  { name: "Car", symbol: WAYPOINT_SYMBOLS.parking, note: "", lat: 60.16585, lon: 24.94885, altM: 11 },
];

const recordShortWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 5);
const WAYPOINT_LIST: Scenario = { prepare: recordShortWalk, screen: { name: "Waypoints" } };
const HEADS_UP: Scenario = { prepare: recordShortWalk, screen: { name: "HeadsUp" } };

const MANY_WAYPOINTS: Scenario = {
  ...WAYPOINT_LIST,
  async prepare(app) {
    await recordShortWalk(app);
    await importWaypointGrid(app, 2000);
    app.runtime.gpx.dismissResult();
  },
};
const HUT_SEARCH = { testId: "waypoint-search", text: "hut 2" };

function createQueryScenario(getResult: () => Promise<never>): Scenario {
  return {
    ...WAYPOINT_LIST,
    async prepare({ runtime }) {
      runtime.waypoints.searchWaypoints = getResult;
    },
  };
}

/** The state of one of the guidance scenarios, on the heads-up screen during a trip. */
function createHeadsUpScenario(guidanceScenario: Scenario): Scenario {
  return {
    ...guidanceScenario,
    tab: "Dashboard",
    screen: HEADS_UP.screen,
    async prepare(app) {
      await app.runtime.trip.runCommand("start");
      await guidanceScenario.prepare?.(app);
    },
  };
}

export const trekPreview: FeaturePreview = {
  createAdapters: () => ({
    textSharing: {
      copyText: (text) => navigator.clipboard.writeText(text),
      shareText: async (text) => alert(text),
    },
  }),
  connectApp({ adapters, walker }) {
    adapters.clock.subscribeToTicks(() => adapters.compass.setHeading(Math.round(walker.courseDeg)));
  },
  async addSampleData({ runtime }) {
    for (const [index, waypoint] of SAMPLE_WAYPOINTS.entries()) {
      await runtime.waypoints.updateWaypoint({
        ...waypoint,
        id: `sample-${index}`,
        createdAt: runtime.clock.getTimeMs(),
      });
    }
  },
  scenarios: {
    position: { prepare: recordShortWalk, interactions: ["position-row"] },
    "position-copied": {
      async prepare(app) {
        await recordShortWalk(app);
        // A browser allows the clipboard only after a real tap.
        app.runtime.textSharing.copyText = async () => undefined;
      },
      interactions: ["position-row", "position-copy"],
      isClockStopped: true,
    },
    "position-grid": {
      settings: { coordinateFormat: "tm35fin" },
      prepare: recordShortWalk,
      interactions: ["position-row"],
    },
    "position-share-failed": {
      async prepare(app) {
        await recordShortWalk(app);
        app.runtime.textSharing.shareText = () => Promise.reject(new Error("the share sheet is unavailable"));
      },
      interactions: ["position-row", "position-share"],
      isClockStopped: true,
    },
    "position-last-known": {
      settings: { coordinateFormat: "degreesMinutesSeconds" },
      async prepare(app) {
        await recordShortWalk(app);
        app.walker.hasSignal = false;
        await app.advanceTime(4 * 60_000);
      },
      interactions: ["position-row"],
    },
    waypoints: WAYPOINT_LIST,
    "waypoints-empty": { ...WAYPOINT_LIST, isFreshInstall: true },
    "waypoints-loading": createQueryScenario(() => new Promise(() => undefined)),
    "waypoints-failed": createQueryScenario(() => Promise.reject(new Error("disk I/O error"))),
    "waypoints-location-off": {
      screen: WAYPOINT_LIST.screen,
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ areServicesEnabled: false }),
      interactions: ["waypoints-mark"],
      isClockStopped: true,
    },
    "waypoints-many": { ...MANY_WAYPOINTS, interactions: [HUT_SEARCH] },
    "waypoints-truncated": MANY_WAYPOINTS,
    "waypoints-delete-matches": { ...MANY_WAYPOINTS, interactions: [HUT_SEARCH, "waypoints-delete-matches"] },
    "waypoints-delete-all": { ...MANY_WAYPOINTS, interactions: ["waypoints-delete-all"] },
    "waypoints-no-match": { ...WAYPOINT_LIST, interactions: [{ testId: "waypoint-search", text: "sauna" }] },
    "waypoints-details": { ...WAYPOINT_LIST, interactions: ["waypoint-row"] },
    "waypoints-details-minimal": {
      screen: WAYPOINT_LIST.screen,
      deviceName: "wifi-tablet",
      configure: ({ walker }) => (walker.hasSignal = false),
      prepare: async ({ runtime }) => runtime.waypoints.openWaypoint("sample-2"),
    },
    "waypoints-editor": { ...WAYPOINT_LIST, interactions: ["waypoint-row", "waypoint-edit"] },
    "waypoints-save-failed": {
      ...WAYPOINT_LIST,
      prepare: async ({ adapters }) => adapters.sqlDatabase.setDiskFull(true),
      interactions: ["waypoint-row", "waypoint-edit", "dialog-confirm"],
    },
    "waypoints-delete": { ...WAYPOINT_LIST, interactions: ["waypoint-row", "waypoint-delete"] },
    "heads-up": HEADS_UP,
    "heads-up-paused": {
      ...HEADS_UP,
      settings: { speedUnit: "knots" },
      async prepare(app) {
        await recordShortWalk(app);
        await app.runtime.trip.runCommand("pause");
      },
    },
    "heads-up-auto-paused": {
      ...HEADS_UP,
      settings: { speedUnit: "mps", autoPauseKmh: 1 },
      async prepare(app) {
        await recordShortWalk(app);
        app.walker.path = [];
        await app.advanceTime(30_000);
      },
    },
    "heads-up-navigating": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-turn"]),
    "heads-up-straight-line": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-straight-line"]),
    "heads-up-access-lost": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-access-lost"]),
    "heads-up-signal-lost": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-no-fix"]),
    "heads-up-off-route": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-off-route"]),
    "heads-up-wrong-way": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-wrong-way"]),
    "heads-up-not-joined": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-not-joined"]),
    "heads-up-arrived": createHeadsUpScenario(GUIDANCE_SCENARIOS["guidance-arrived"]),
    "heads-up-waiting": { screen: { name: "HeadsUp" }, configure: ({ walker }) => (walker.hasSignal = false) },
    "heads-up-weak-fix": {
      screen: HEADS_UP.screen,
      configure: ({ walker }) => (walker.hAccM = 85),
      interactions: ["heads-up-lock"],
    },
    "heads-up-locked": { ...HEADS_UP, interactions: ["heads-up-lock"] },
  },
};
