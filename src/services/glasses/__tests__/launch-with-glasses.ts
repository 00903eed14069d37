import type { GlassesEmulator } from "@dev/glasses/glasses-emulator";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { launchApp } from "@dev/simulation/simulated-app";

/** Connected glasses that show the first fix. */
export async function launchWithGlasses(emulatorOptions: Partial<GlassesEmulator> = {}) {
  const app = await launchApp();
  const transport = app.adapters.glassesTransport;
  Object.assign(transport.emulator, emulatorOptions);
  const emulator = await pairEmulatedGlasses(app);
  await app.advanceTime(1000);
  return { app, store: app.runtime.store, transport, emulator, getText: () => emulator.picture.getTexts().join(" ") };
}
