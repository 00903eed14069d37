import type { LocationAccess } from "@/domain/location/location-access";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Walker } from "@dev/simulation/walker";
import { addHelsinkiTerrain, recordHelsinkiWalk, startHelsinkiLoop } from "./helsinki-walk";

const recordShortWalk = (app: SimulatedApp) => recordHelsinkiWalk(app, 8);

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

export const dashboardPreview: FeaturePreview = {
  configure({ receiver }) {
    receiver.transformFix = addHelsinkiTerrain;
  },
  scenarios: {
    "helsinki-walk": { prepare: (app) => recordHelsinkiWalk(app, 22) },
    "fresh-install": { ...createAccessScenario({ permission: "undetermined" }), isFreshInstall: true },
    "dashboard-idle": createAccessScenario({}),
    "dashboard-paused": { prepare: recordShortWalk, interactions: ["trip-pause"] },
    "dashboard-auto-paused": { ...createWalkerScenario({ path: [] }), settings: { autoPauseKmh: 1 } },
    "dashboard-stopped": { prepare: recordShortWalk, interactions: ["trip-stop"] },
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
    "dashboard-recovered-running": createRecoveryScenario(3),
    "dashboard-recovered-paused": createRecoveryScenario(20),
    "dashboard-reset": { prepare: recordShortWalk, interactions: ["trip-reset"] },
    "dashboard-short-trace": { isClockStopped: true, interactions: ["trip-start", "trip-stop"] },
    "dashboard-logging": { interactions: ["logging-chip"] },
    "dashboard-disk-full": {
      async prepare(app) {
        await recordShortWalk(app);
        app.adapters.sqlDatabase.setDiskFull(true);
        await app.advanceTime(10_000);
      },
    },
  },
};
