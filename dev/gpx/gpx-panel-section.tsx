import { PanelCheckbox, PanelGroup } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createGpx, createTrackElement, createWaypointElement } from "./sample-gpx";

function openSampleFile({ adapters }: SimulatedApp): void {
  const content = createGpx(createWaypointElement("Nammalakuru hut", 5000) + createTrackElement(20_000));
  adapters.device.openUrl(adapters.traceFiles.addFile("Pallas-Hetta.gpx", content));
}

function setExportsFailing({ adapters }: SimulatedApp, isFailing: boolean): void {
  adapters.traceFiles.freeByteCount = isFailing ? 0 : Infinity;
}

export function GpxPanelSection({ app }: { app: SimulatedApp }) {
  return (
    <PanelGroup title="Files">
      <button onClick={() => openSampleFile(app)}>Open a GPX file with Taival</button>
      <PanelCheckbox label="Exports fail" onChange={(isChecked) => setExportsFailing(app, isChecked)} />
    </PanelGroup>
  );
}
