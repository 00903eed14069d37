import type { Waypoint } from "@/domain/waypoints/waypoint";
import { WAYPOINT_SYMBOLS } from "@/domain/waypoints/waypoint-symbols";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { createGpx, createWaypointGridElements } from "@dev/gpx/sample-gpx";
import { importFiles } from "@dev/gpx/transfer-files";
import { startGuidance } from "@dev/navigation/start-guidance";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Walker } from "@dev/simulation/walker";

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

function createHeadsUpGuidanceScenario(walkerChanges: Partial<Walker>): Scenario {
  return {
    ...HEADS_UP,
    async prepare(app) {
      await recordShortWalk(app);
      const server = await startGuidance(app);
      server.behaviour = "refuse";
      Object.assign(app.walker, walkerChanges);
      await app.advanceTime(15_000);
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
    "waypoints-many": {
      ...WAYPOINT_LIST,
      async prepare(app) {
        await recordShortWalk(app);
        await importFiles(app, { "huts.gpx": createGpx(createWaypointGridElements(2000)) });
        app.runtime.gpx.dismissResult();
      },
      interactions: [{ testId: "waypoint-search", text: "hut 2" }],
    },
    "waypoints-no-match": { ...WAYPOINT_LIST, interactions: [{ testId: "waypoint-search", text: "sauna" }] },
    "waypoints-details": { ...WAYPOINT_LIST, interactions: ["waypoint-row"] },
    "waypoints-editor": { ...WAYPOINT_LIST, interactions: ["waypoint-row", "waypoint-edit"] },
    "waypoints-delete": { ...WAYPOINT_LIST, interactions: ["waypoint-row", "waypoint-delete"] },
    "heads-up": HEADS_UP,
    "heads-up-navigating": createHeadsUpGuidanceScenario({}),
    "heads-up-signal-lost": createHeadsUpGuidanceScenario({ hasSignal: false }),
    // Driving routes come from the fake server, which refuses the reroute.
    "heads-up-off-route": { ...createHeadsUpGuidanceScenario({ driftM: 60 }), settings: { travelMode: "drive" } },
    "heads-up-waiting": { screen: { name: "HeadsUp" }, configure: ({ walker }) => (walker.hasSignal = false) },
    "heads-up-locked": { ...HEADS_UP, interactions: ["heads-up-lock"] },
  },
};
