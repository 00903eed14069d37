import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { LocationAccess } from "@/domain/location/location-access";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { startGuidance } from "@dev/navigation/start-guidance";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START, type Walker } from "@dev/simulation/walker";
import { addHelsinkiTerrain, recordHelsinkiWalk, startHelsinkiLoop } from "./helsinki-walk";

const UTSJOKI: Coordinates = { lat: 69.9078, lon: 27.0265 };

const recordShortWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 8);

async function fillDiskDuringWalk(app: SimulatedApp): Promise<void> {
  await recordShortWalk(app);
  app.adapters.sqlDatabase.setDiskFull(true);
  await app.advanceTime(10_000);
}

async function navigateDuringWalk(app: SimulatedApp): Promise<void> {
  await recordShortWalk(app);
  await startGuidance(app);
}

function createAccessScenario(access: Partial<LocationAccess>): Scenario {
  return {
    configure: ({ adapters }) => adapters.locationProvider.setAccess(access),
    prepare: async ({ walker }) => startHelsinkiLoop(walker),
  };
}

/** A running trip, half a minute after `changes` happened to the walker. */
function createWalkerScenario(changes: Partial<Walker>): Scenario {
  return {
    async prepare(app) {
      await recordShortWalk(app);
      Object.assign(app.walker, changes);
      await app.advanceTime(30_000);
    },
  };
}

function createRecoveryScenario(downtimeMin: number): Scenario {
  return {
    async prepare(app) {
      await recordShortWalk(app);
      return app.relaunchApp(downtimeMin * 60_000);
    },
  };
}

function createDaylightScenario(position: Coordinates, isoTime: string): Scenario {
  return {
    configure({ walker, adapters: { clock } }) {
      walker.position = position;
      clock.shiftWallClock(Date.parse(isoTime) - clock.getTimeMs());
    },
  };
}

const AUTO_PAUSED: Scenario = { ...createWalkerScenario({ path: [] }), settings: { autoPauseKmh: 1 } };

export const dashboardPreview: FeaturePreview = {
  configure({ receiver }) {
    receiver.transformFix = addHelsinkiTerrain;
  },
  scenarios: {
    "helsinki-walk": { prepare: (app) => recordHelsinkiWalk(app, 22) },
    "fresh-install": { ...createAccessScenario({ permission: "undetermined" }), isFreshInstall: true },
    "dashboard-idle": createAccessScenario({}),
    "dashboard-paused": { prepare: recordShortWalk, interactions: ["trip-pause"] },
    "dashboard-auto-paused": AUTO_PAUSED,
    "dashboard-stopped": { prepare: recordShortWalk, interactions: ["trip-stop"], isClockStopped: true },
    "dashboard-stopped-navigating": { prepare: navigateDuringWalk, interactions: ["trip-stop"], isClockStopped: true },
    "dashboard-waiting": { configure: ({ walker }) => (walker.hasSignal = false) },
    "dashboard-signal-lost": createWalkerScenario({ hasSignal: false }),
    "dashboard-weak-fix": createWalkerScenario({ hAccM: 85 }),
    "dashboard-denied": createAccessScenario({ permission: "denied" }),
    "dashboard-approximate": createAccessScenario({ isPrecise: false }),
    "dashboard-services-off": createAccessScenario({ areServicesEnabled: false }),
    "dashboard-background-request": {
      ...createAccessScenario({ permission: "foreground", canRequestBackground: true }),
      interactions: ["trip-start"],
    },
    "dashboard-foreground-only": { ...createAccessScenario({ permission: "foreground" }), prepare: recordShortWalk },
    "dashboard-background-gap": {
      ...createAccessScenario({ permission: "foreground" }),
      async prepare(app) {
        await recordShortWalk(app);
        app.adapters.device.setAppActive(false);
        await app.advanceTime(4 * 60_000);
        app.adapters.device.setAppActive(true);
      },
    },
    "dashboard-access-lost": {
      async prepare(app) {
        await recordShortWalk(app);
        app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
        await app.advanceTime(15_000);
      },
    },
    "dashboard-recovered-running": createRecoveryScenario(3),
    "dashboard-recovered-paused": createRecoveryScenario(20),
    "dashboard-recovered-running-unknown-gap": createRecoveryScenario(-3),
    "dashboard-recovered-paused-unknown-gap": createRecoveryScenario(-20),
    "dashboard-all-banners": {
      ...createAccessScenario({ permission: "foreground" }),
      async prepare(app) {
        await recordShortWalk(app);
        const relaunchedApp = await app.relaunchApp(3 * 60_000);
        relaunchedApp.adapters.sqlDatabase.setDiskFull(true);
        await relaunchedApp.advanceTime(10_000);
        return relaunchedApp;
      },
    },
    "dashboard-reset": { prepare: recordShortWalk, interactions: ["trip-reset"] },
    "dashboard-short-trace": { isClockStopped: true, interactions: ["trip-start", "trip-stop"] },
    "dashboard-logging": { interactions: ["logging-chip"] },
    "dashboard-logging-off": { settings: { loggingEnabled: false } },
    "dashboard-logging-sheet-off": { settings: { loggingEnabled: false }, interactions: ["logging-chip"] },
    "dashboard-reset-not-logging": {
      settings: { loggingEnabled: false },
      prepare: recordShortWalk,
      interactions: ["trip-reset"],
    },
    "dashboard-large-values": {
      settings: {
        speedUnit: "mph",
        altitudeUnit: "ft",
        courseUnit: "compassPoints",
        coordinateFormat: "degreesMinutesSeconds",
      },
      configure: ({ receiver }) => (receiver.transformFix = (fix) => ({ ...fix, altM: 4810 })),
      async prepare(app) {
        app.walker.speedMps = 50;
        app.walker.path = [offsetCoordinates(app.walker.position, 500_000, 292)];
        await app.runtime.trip.runCommand("start");
        await app.advanceTime(8 * 60_000);
      },
    },
    "dashboard-devices-disconnected": {
      async prepare(app) {
        app.adapters.glassesTransport.setInRange(false);
        app.adapters.watchLink.setState("appNotInstalled");
        await recordShortWalk(app);
      },
    },
    "dashboard-watch-not-reachable": {
      deviceName: "phone",
      configure: ({ adapters }) => adapters.watchLink.setState("notReachable"),
    },
    "dashboard-night": createDaylightScenario(HELSINKI_START, "2026-09-12T22:30+03:00"),
    "dashboard-midnight-sun": createDaylightScenario(UTSJOKI, "2027-06-21T12:00+03:00"),
    "dashboard-polar-night": createDaylightScenario(UTSJOKI, "2026-12-21T12:00+02:00"),
    "dashboard-disk-full": { prepare: fillDiskDuringWalk },
    "dashboard-both-bars": { prepare: navigateDuringWalk, tab: "Map" },
    "dashboard-running-status-bar": { settings: { loggingEnabled: false }, prepare: recordShortWalk, tab: "Traces" },
    "dashboard-auto-paused-status-bar": { ...AUTO_PAUSED, tab: "Traces" },
    "dashboard-disk-full-status-bar": { prepare: fillDiskDuringWalk, tab: "Devices" },
  },
};
