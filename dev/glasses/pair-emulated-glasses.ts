import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { EMULATED_GLASSES } from "./fake-glasses-transport";
import type { GlassesEmulator } from "./glasses-emulator";

/** Pairs without a scan, so no simulated time passes. */
export async function pairEmulatedGlasses({ runtime, adapters }: SimulatedApp): Promise<GlassesEmulator> {
  await runtime.glasses.pairGlasses(EMULATED_GLASSES);
  await adapters.clock.yieldToEventLoop();
  return adapters.glassesTransport.emulator;
}
