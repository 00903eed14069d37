import { glassesBatteryPercentAtom } from "@/atoms/glasses-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { DAY_MS } from "@/domain/units/durations";
import { createScenarios } from "@dev/browser/create-scenarios";
import type { FeaturePreview, Scenario } from "@dev/browser/feature-preview";
import { GUIDANCE_SCENARIOS } from "@dev/navigation/guidance-scenarios";
import {
  createManeuverScenario,
  createStepScenario,
  MANEUVER_BEARINGS_DEG,
} from "@dev/navigation/instruction-scenarios";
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

/** `durationMs` into pairing with glasses that were found but do not answer. */
function createStalledPairingScenario(durationMs: number): Scenario {
  const scanScenario = createScanScenario(1000, (transport) => (transport.connectDelayMs = Infinity));
  return createScenario(async (app) => {
    await scanScenario.prepare?.(app);
    await pairEmulatedGlasses(app);
  }, durationMs);
}

/** As `createScenario`, during a trip. */
function createTripScenario(prepare?: (app: SimulatedApp) => unknown, durationMs?: number): Scenario {
  return createScenario(async (app) => {
    await app.runtime.trip.runCommand("start");
    app.walker.path = [offsetCoordinates(app.walker.position, 5000, 322)];
    await app.advanceTime(300_000);
    await prepare?.(app);
  }, durationMs);
}

/** Driving routes come from the fake server, which can refuse the reroute that would end an off-route state. */
function createGuidanceScenario(durationMs: number, driftM = 0): Scenario {
  const scenario = createScenario(async (app) => {
    const server = await startGuidance(app);
    server.behaviour = "refuse";
    app.walker.driftM = driftM;
  }, durationMs);
  return { ...scenario, settings: { travelMode: "drive" } };
}

/** The state of one of the guidance scenarios, on the glasses. */
function createDirectionsScenario(guidanceScenario: Scenario): Scenario {
  return { ...guidanceScenario, tab: "Devices", screen: undefined };
}

export const glassesPreview: FeaturePreview = {
  addSampleData: async (app) => void (await pairEmulatedGlasses(app)),
  PanelSection: GlassesPanelSection,
  scenarios: {
    "glasses-not-paired": { isFreshInstall: true, tab: "Devices" },
    "glasses-scanning": createScanScenario(0),
    "glasses-found": createScanScenario(1000),
    "glasses-scan-finished": createScanScenario(10_000),
    "glasses-none-found": createScanScenario(10_000, (transport) => transport.setInRange(false)),
    "glasses-scan-failed": createScanScenario(1000, (transport) => (transport.scanFailure = "failed")),
    "glasses-location-needed": {
      ...createScanScenario(1000, (transport) => (transport.scanFailure = "locationNeeded")),
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ areServicesEnabled: false }),
    },
    "glasses-permission-denied": createScanScenario(0, (transport) => transport.setBluetoothState("denied")),
    "glasses-not-paired-bluetooth-off": createScanScenario(0, (transport) => transport.setBluetoothState("off")),
    "glasses-unsupported": createScanScenario(0, (transport) => transport.setBluetoothState("unsupported")),
    "glasses-connecting": createPairingScenario((transport) => (transport.connectDelayMs = 3000)),
    "glasses-pairing-failed": createPairingScenario(({ emulator }) => (emulator.firmwareVersion = "v4.6.0b")),
    "glasses-wrong-device": createPairingScenario(({ emulator }) => (emulator.serviceUuids = [])),
    "glasses-pairing-bluetooth-off": createScenario(async (app, transport) => {
      await createStalledPairingScenario(1000).prepare?.(app);
      transport.setBluetoothState("off");
    }),
    "glasses-pairing-timeout": createStalledPairingScenario(15_000),
    "dashboard-glasses-connecting": { ...createStalledPairingScenario(1000), tab: "Dashboard" },

    "glasses-connected": { ...createTripScenario(), isClockStopped: false },
    "glasses-wifi-tablet": { ...createTripScenario(), deviceName: "wifi-tablet" },
    "glasses-low-battery": createScenario((_app, { emulator }) => emulator.setBatteryPercent(12)),
    "glasses-unknown-battery": createScenario(({ runtime }) => runtime.store.set(glassesBatteryPercentAtom, null)),
    "glasses-last-connected-date": createScenario(async (app, transport) => {
      transport.setBluetoothState("off");
      await app.advanceTime(1000);
      app.adapters.clock.shiftWallClock(3 * DAY_MS);
    }),
    "glasses-forget": { tab: "Devices", interactions: ["glasses-forget"] },
    "glasses-bluetooth-off": createScenario((_app, transport) => transport.setBluetoothState("off")),
    "glasses-paired-permission-denied": createScenario((_app, transport) => transport.setBluetoothState("denied")),
    "glasses-reconnecting": createScenario((_app, transport) => transport.setInRange(false), 7000),
    "glasses-powered-off": createScenario((_app, transport) => transport.setInRange(false), 200_000),

    "glasses-paused": createTripScenario((app) => app.runtime.trip.runCommand("pause")),
    "glasses-no-fix": createTripScenario((app) => (app.walker.hasSignal = false), 12_000),
    "glasses-needs-app": createScenario(async (app, transport) => {
      transport.setBluetoothState("off");
      await app.advanceTime(200_000);
      app.adapters.device.setAppActive(false);
      transport.setBluetoothState("on");
    }, 12_000),
    "glasses-foreground-only": {
      tab: "Devices",
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "foreground" }),
    },
    "glasses-directions": createGuidanceScenario(86_000),
    "glasses-off-route": createGuidanceScenario(15_000, 60),
    "glasses-last-step": createGuidanceScenario(360_000),
    "glasses-trace": createDirectionsScenario(GUIDANCE_SCENARIOS["guidance-trace"]),
    "glasses-wrong-way": createDirectionsScenario(GUIDANCE_SCENARIOS["guidance-wrong-way"]),
    "glasses-compass-point": createDirectionsScenario(GUIDANCE_SCENARIOS["guidance-straight-line"]),
    "glasses-directions-no-fix": createDirectionsScenario(GUIDANCE_SCENARIOS["guidance-no-fix"]),
    ...createScenarios("glasses-instruction", MANEUVER_BEARINGS_DEG, (maneuver, bearingDeg) =>
      createDirectionsScenario(createManeuverScenario(maneuver, bearingDeg)),
    ),
    "glasses-roundabout-exit": createDirectionsScenario(createStepScenario({ maneuver: "roundabout", exitNumber: 3 })),
    "glasses-arrived": createGuidanceScenario(425_000),
  },
};
