import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Scenario } from "./feature-preview";
import type { Playback } from "./playback";

interface PreviewHandle {
  app: SimulatedApp;
  playback: Playback;
  scenario: Scenario;
  scenarioNames: string[];
  /** Stores the data that a reload continues from, without waiting for the next playback step. */
  saveSnapshot: () => Promise<void>;
}

declare global {
  interface Window {
    /** For the browser's console, the browser tests and the screenshot script. Set once the scenario is on screen. */
    taival: PreviewHandle;
  }
}

export function exposePreview(handle: PreviewHandle): void {
  window.taival = handle;
}
