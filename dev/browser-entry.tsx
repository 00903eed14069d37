import "./browser/preview.css";
import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { App } from "@/app/app";
import { DevPanel } from "./browser/dev-panel";
import type { Scenario } from "./browser/feature-preview";
import { SCENARIOS } from "./browser/feature-previews";
import { performInteraction } from "./browser/interactions";
import { launchPreview } from "./browser/launch-preview";
import { runPlayback } from "./browser/playback";
import { readPreviewOptions } from "./browser/preview-options";
import { exposePreview } from "./browser/preview-window";
import { saveSnapshot } from "./browser/snapshot-storage";
import { simulateTextScale } from "./browser/text-scale";
import type { SimulatedApp } from "./simulation/simulated-app";

function getScenario(name: string): Scenario {
  const namedScenario = SCENARIOS.get(name);
  if (!namedScenario)
    throw new RangeError(`scenario must be one of ${[...SCENARIOS.keys()].join(", ")}, received ${name}`);
  return namedScenario;
}

const urlOptions = readPreviewOptions();
const scenario = getScenario(urlOptions.scenario);
const options = { ...urlOptions, device: scenario.deviceName ?? urlOptions.device };
const playback = { speed: scenario.isClockStopped ? 0 : 1 };
const launch = launchPreview(options, scenario);
const launchedApp = launch.then(({ app }) => app);
const runtime = launchedApp.then((app) =>
  scenario.startupError ? Promise.reject(scenario.startupError) : app.runtime,
);
const firstRender = Promise.withResolvers<void>();

const tabsRoute = { name: "Tabs", state: { routes: [{ name: scenario.tab ?? "Dashboard" }] } };
const initialNavigationState = { routes: scenario.screen ? [tabsRoute, scenario.screen] : [tabsRoute] };

async function playScenario(): Promise<void> {
  const { app, isRestored } = await launch;
  await firstRender.promise;
  void runPlayback(app, playback, options.scenario);
  if (!isRestored) {
    for (const interaction of scenario.interactions ?? []) await performInteraction(interaction);
  }
  exposePreview({
    app,
    playback,
    scenario,
    scenarioNames: [...SCENARIOS.keys()],
    saveSnapshot: () => saveSnapshot(options.scenario, app.takeSnapshot()),
  });
}

function Preview() {
  const [app, setApp] = useState<SimulatedApp>();
  const colorScheme = useColorScheme();
  useEffect(() => void launchedApp.then(setApp), []);
  return (
    <div className="preview" data-panel={options.panel} data-color-scheme={colorScheme}>
      <div className="device" data-device={options.device}>
        <App
          runtime={runtime}
          onReady={firstRender.resolve}
          onRestart={() => location.reload()}
          initialNavigationState={initialNavigationState}
        />
        {app && scenario.Overlay && <scenario.Overlay app={app} />}
      </div>
      {app && options.panel === "on" && <DevPanel app={app} options={options} playback={playback} />}
    </div>
  );
}

if (options.textScale !== "1") simulateTextScale(Number(options.textScale));
registerRootComponent(Preview);
void playScenario();
