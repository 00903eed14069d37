import { PanelGroup, PanelSelect } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SERVER_BEHAVIOURS, startFakeValhallaServer } from "./fake-valhalla-server";

export function RouterPanelSection({ app }: { app: SimulatedApp }) {
  return (
    <PanelGroup title="Routing server">
      <PanelSelect
        label="Router reply"
        values={SERVER_BEHAVIOURS}
        defaultValue="ok"
        onChange={(behaviour) => {
          startFakeValhallaServer(app.adapters.network).behaviour = behaviour;
        }}
      />
    </PanelGroup>
  );
}
