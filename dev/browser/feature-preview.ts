import type { ComponentType } from "react";
import type { RootStackParamList, TabParamList } from "@/app/route-types";
import type { Settings } from "@/domain/settings/settings";
import type { Adapters } from "@/ports/adapters";
import type { DeviceName } from "@dev/simulation/fake-device";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Simulator } from "@dev/simulation/simulator";

/** Horizontal, between two fractions of the element's width. */
export interface Drag {
  dragTestId: string;
  startFraction: number;
  endFraction: number;
}

/** A tap on a test id or on one that some layouts lack, text typed into one, a drag across one, or scrolling to one. */
export type Interaction =
  string | { optionalTestId: string } | { testId: string; text: string } | Drag | { scrollToTestId: string };

/** A named state, opened with `?scenario=NAME` and captured by `npm run screenshots`. */
export interface Scenario {
  /** True to start without any feature's sample data or default settings. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  /** For a state that only this kind of device has. It overrides `?device=`. */
  deviceName?: DeviceName;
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
  /** True when the map never finishes loading, so that a screenshot does not wait for it. */
  isMapStalled?: boolean;
  /** Drawn above the app, for the screen of another device. */
  Overlay?: ComponentType<{ app: SimulatedApp }>;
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
