import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";
import type { Adapters } from "@/ports/adapters";
import { createRuntime, type Runtime } from "@/services/runtime";
import { DEVICE_PROFILES, type DeviceName } from "./fake-device";
import { createSimulator, type Simulator, type Snapshot } from "./simulator";

export interface LaunchOptions {
  snapshot?: Partial<Snapshot>;
  settings?: Partial<Settings>;
  deviceName?: DeviceName;
  locale?: string;
  /** Sets the fakes up before each launch. */
  configure?: (simulator: Simulator) => void;
  /** Adapters to hand in instead of the simulator's fakes. */
  createAdapters?: (simulator: Simulator) => Partial<Adapters>;
}

/** The real runtime on a simulated phone. */
export interface SimulatedApp extends Simulator {
  runtime: Runtime;
  /** Walks in a straight line at `walker.speedMps`. */
  walkStraight: (distanceM: number, bearingDeg?: number) => Promise<void>;
  /** Ends the process with no shutdown callback, and launches a new one on what was stored. */
  relaunchApp: (downtimeMs?: number) => Promise<SimulatedApp>;
}

export async function launchApp(options: LaunchOptions = {}): Promise<SimulatedApp> {
  const simulator = await createSimulator(options.snapshot);
  const { adapters, walker } = simulator;
  adapters.buildDefaults = { ...options.settings };
  if (options.deviceName) adapters.device.profile = DEVICE_PROFILES[options.deviceName];
  if (options.locale) adapters.device.locale = options.locale;
  options.configure?.(simulator);
  const runtime = await createRuntime({ ...adapters, ...options.createAdapters?.(simulator) });
  await adapters.clock.yieldToEventLoop();

  return {
    ...simulator,
    runtime,
    async walkStraight(distanceM, bearingDeg = 0) {
      walker.path = [offsetCoordinates(walker.position, distanceM, bearingDeg)];
      walker.isLooping = false;
      await simulator.advanceTime(Math.round(distanceM / walker.speedMps) * 1000);
      walker.path = [];
    },
    relaunchApp(downtimeMs = 0) {
      const snapshot = simulator.takeSnapshot();
      return launchApp({ ...options, snapshot: { ...snapshot, timeMs: snapshot.timeMs + downtimeMs } });
    },
  };
}
