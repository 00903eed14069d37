import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { DEVICE_PROFILES } from "@dev/simulation/fake-device";
import { FEATURE_PREVIEWS, SCENARIOS } from "./feature-previews";
import { PanelCheckbox, PanelGroup, PanelSelect } from "./panel-controls";
import type { Playback } from "./playback";
import { changePreviewOption, type PreviewOptions } from "./preview-options";

const REPLAY_SPEEDS = [0, 1, 2, 5, 10, 30, 100];

interface Props {
  app: SimulatedApp;
  options: PreviewOptions;
  playback: Playback;
}

export function DevPanel({ app, options, playback }: Props) {
  const { device, network, sqlDatabase } = app.adapters;
  return (
    <aside className="dev-panel">
      <PanelGroup title="Simulator">
        <PanelSelect
          label="Scenario"
          values={[...SCENARIOS.keys()].sort()}
          defaultValue={options.scenario}
          onChange={(name) => changePreviewOption("scenario", name)}
        />
        <PanelSelect
          label="Device"
          values={Object.keys(DEVICE_PROFILES)}
          defaultValue={options.device}
          onChange={(name) => changePreviewOption("device", name)}
        />
        <PanelSelect
          label="Language"
          values={["en", "fi"]}
          defaultValue={options.language}
          onChange={(language) => changePreviewOption("language", language)}
        />
        <PanelSelect
          label="Replay speed"
          values={REPLAY_SPEEDS}
          defaultValue={playback.speed}
          onChange={(speed) => Object.assign(playback, { speed })}
        />
        <PanelCheckbox label="App in background" onChange={(isInBackground) => device.setAppActive(!isInBackground)} />
        <PanelCheckbox label="Offline" onChange={(isOffline) => network.setOnline(!isOffline)} />
        <PanelCheckbox label="Disk full" onChange={sqlDatabase.setDiskFull} />
        <button onClick={() => location.reload()}>Kill and relaunch</button>
      </PanelGroup>
      {FEATURE_PREVIEWS.map(({ PanelSection }, index) => PanelSection && <PanelSection key={index} app={app} />)}
    </aside>
  );
}
