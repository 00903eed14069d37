import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { saveSnapshot } from "./snapshot-storage";

const STEP_INTERVAL_MS = 1000;

export interface Playback {
  /** Simulated seconds per real second. */
  speed: number;
}

/** Drives simulated time from real time, and stores the simulated phone's data after every step. */
export async function runPlayback(app: SimulatedApp, playback: Playback, scenarioName: string): Promise<never> {
  for (;;) {
    const interval = new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
    await app.advanceTime(playback.speed * STEP_INTERVAL_MS);
    await saveSnapshot(scenarioName, app.takeSnapshot());
    await interval;
  }
}
