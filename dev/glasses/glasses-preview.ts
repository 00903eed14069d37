import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { startGuidance } from "@dev/navigation/start-guidance";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { GlassesPanelSection } from "./glasses-panel-section";
import { pairEmulatedGlasses } from "./pair-emulated-glasses";

type FakeTransport = SimulatedApp["adapters"]["glassesTransport"];

/** The Devices tab with paired glasses, `durationMs` after `prepare`. */
function createScenario(
  prepare: (app: SimulatedApp, transport: FakeTransport) => unknown,
  durationMs = 1000,
): Scenario {
  return {
    tab: "Devices",
    isClockStopped: true,
    async prepare(app) {
      await prepare(app, app.adapters.glassesTransport);
      await app.advanceTime(durationMs);
    },
  };
}

/** The Devices tab without paired glasses, `durationMs` into a scan. */
function createScanScenario(durationMs: number, prepare?: (transport: FakeTransport) => unknown): Scenario {
  return createScenario(async ({ runtime, adapters }, transport) => {
    runtime.glasses.forgetGlasses();
    await adapters.clock.yieldToEventLoop();
    prepare?.(transport);
    await runtime.glasses.scanForGlasses();
  }, durationMs);
}

function createPairingScenario(prepare: (transport: FakeTransport) => unknown): Scenario {
  return { ...createScanScenario(1000, prepare), interactions: ["glasses-pair-0"] };
}

export const glassesPreview: FeaturePreview = {
  addSampleData: async (app) => void (await pairEmulatedGlasses(app)),
  PanelSection: GlassesPanelSection,
  scenarios: {
    "glasses-not-paired": { isFreshInstall: true, tab: "Devices" },
    "glasses-scanning": createScanScenario(0),
    "glasses-found": createScanScenario(1000),
    "glasses-none-found": createScanScenario(10_000, (transport) => transport.setInRange(false)),
    "glasses-scan-failed": createScanScenario(1000, (transport) => (transport.scanFailure = "failed")),
    "glasses-location-needed": createScanScenario(1000, (transport) => (transport.scanFailure = "locationNeeded")),
    "glasses-permission-denied": createScanScenario(0, (transport) => transport.setBluetoothState("denied")),
    "glasses-unsupported": createScanScenario(0, (transport) => transport.setBluetoothState("unsupported")),
    "glasses-connecting": createPairingScenario((transport) => (transport.connectDelayMs = 3000)),
    "glasses-pairing-failed": createPairingScenario(({ emulator }) => (emulator.firmwareVersion = "v4.6.0b")),

    "glasses-connected": { tab: "Devices" },
    "glasses-low-battery": createScenario((_app, { emulator }) => emulator.setBatteryPercent(12)),
    "glasses-bluetooth-off": createScenario((_app, transport) => transport.setBluetoothState("off")),
    "glasses-reconnecting": createScenario((_app, transport) => transport.setInRange(false), 7000),
    "glasses-powered-off": createScenario((_app, transport) => transport.setInRange(false), 200_000),

    "glasses-paused": createScenario((app) => app.runtime.trip.runCommand("pause")),
    "glasses-no-fix": createScenario((app) => (app.walker.hasSignal = false), 12_000),
    "glasses-directions": { ...createScenario((app) => startGuidance(app), 86_000), isClockStopped: false },
    "glasses-arrived": createScenario((app) => startGuidance(app), 430_000),
    "glasses-off-route": createScenario(async (app) => {
      const server = await startGuidance(app);
      server.behaviour = "refuse";
      app.walker.driftM = 60;
    }, 15_000),
  },
};
