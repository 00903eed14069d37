import type { SimulatedApp } from "@dev/simulation/simulated-app";

/** Without a fix, a map would open on the whole world and jump to the position a second later. */
export async function acquireFix(app: SimulatedApp): Promise<void> {
  const releaseUpdates = app.runtime.location.requestUpdates("foreground");
  await app.advanceTime(1000);
  releaseUpdates();
}
