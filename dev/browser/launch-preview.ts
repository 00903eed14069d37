import type { Settings } from "@/domain/settings/settings";
import type { Adapters } from "@/ports/adapters";
import { sendHttpRequest } from "@/platform/system/http-request";
import { launchApp, type LaunchOptions, type SimulatedApp } from "@dev/simulation/simulated-app";
import type { Scenario } from "./feature-preview";
import { FEATURE_PREVIEWS } from "./feature-previews";
import type { PreviewOptions } from "./preview-options";
import { loadSnapshotAfterReload } from "./snapshot-storage";

const LOCALES = { en: "en-GB", fi: "fi-FI" };

function createLaunchOptions(options: PreviewOptions, scenario: Scenario): LaunchOptions {
  const featureSettings = scenario.isFreshInstall ? [] : FEATURE_PREVIEWS.map((feature) => feature.settings);
  return {
    settings: Object.assign({}, ...featureSettings, scenario.settings) as Partial<Settings>,
    deviceName: options.device,
    locale: LOCALES[options.language],
    configure(simulator) {
      // A server address typed into Settings is really contacted.
      simulator.adapters.network.fallbackHandler = sendHttpRequest;
      for (const feature of FEATURE_PREVIEWS) feature.configure?.(simulator);
      scenario.configure?.(simulator);
    },
    createAdapters: (simulator) =>
      Object.assign({}, ...FEATURE_PREVIEWS.map((feature) => feature.createAdapters?.(simulator))) as Partial<Adapters>,
  };
}

function connectFeatures(app: SimulatedApp): SimulatedApp {
  for (const feature of FEATURE_PREVIEWS) feature.connectApp?.(app);
  return app;
}

export async function launchPreview(
  options: PreviewOptions,
  scenario: Scenario,
): Promise<{ app: SimulatedApp; isRestored: boolean }> {
  const storedSnapshot = await loadSnapshotAfterReload(options.scenario);
  const snapshot = storedSnapshot ?? { timeMs: options.time ? Date.parse(options.time) : Date.now() };
  const app = connectFeatures(await launchApp({ ...createLaunchOptions(options, scenario), snapshot }));
  if (storedSnapshot) return { app, isRestored: true };

  if (!scenario.isFreshInstall) {
    for (const feature of FEATURE_PREVIEWS) await feature.addSampleData?.(app);
  }
  const relaunchedApp = await scenario.prepare?.(app);
  return { app: relaunchedApp ? connectFeatures(relaunchedApp) : app, isRestored: false };
}
