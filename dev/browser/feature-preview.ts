import type { ComponentType } from "react";
import type { RootStackParamList, TabParamList } from "@/app/route-types";
import type { Settings } from "@/domain/settings/settings";
import type { Adapters } from "@/ports/adapters";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Simulator } from "@dev/simulation/simulator";

/** A tap on a test id, text typed into one, or scrolling to one. */
export type Interaction =
  string | { testId: string; text: string; shouldSubmit?: boolean } | { scrollToTestId: string };

/** A named state, opened with `?scenario=NAME` and captured by `npm run screenshots`. */
export interface Scenario {
  /** True to start without any feature's sample data or default settings. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  /** Sets the fakes up before each launch, so also after a reload. */
  configure?: (simulator: Simulator) => void;
  /** Runs once, before the first render. After `app.relaunchApp()`, it returns the new app. */
  prepare?: (app: SimulatedApp) => Promise<SimulatedApp> | Promise<void>;
  /** The app is handed this rejection instead of its runtime. */
  startupError?: Error;
  tab?: keyof TabParamList;
  /** A screen to open above the tabs. */
  screen?: { name: keyof RootStackParamList; params?: object };
  /** Performed in order after the first render. */
  interactions?: Interaction[];
  /** Holds simulated time still, for a state that would otherwise pass. */
  isClockStopped?: boolean;
}

/** What one feature contributes to the browser preview. */
export interface FeaturePreview {
  scenarios: Record<string, Scenario>;
  /** Defaults for every scenario but a fresh install. */
  settings?: Partial<Settings>;
  /** Runs before each launch. */
  configure?: (simulator: Simulator) => void;
  /** Browser implementations to hand in instead of the simulator's fakes. */
  createAdapters?: (simulator: Simulator) => Partial<Adapters>;
  /** Runs after each launch. */
  connectApp?: (app: SimulatedApp) => void;
  addSampleData?: (app: SimulatedApp) => Promise<void>;
  PanelSection?: ComponentType<{ app: SimulatedApp }>;
}
