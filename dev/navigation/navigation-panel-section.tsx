import { useSyncExternalStore } from "react";
import { PanelGroup, PanelSelect } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { CONTACT_PICK_RESULTS } from "./fake-contact-picker";

const DRIFT_M = 60;
const GEO_URL = "geo:60.1737,24.938?q=Oodi";
const CONTACT_NAMES = Object.keys(CONTACT_PICK_RESULTS) as (keyof typeof CONTACT_PICK_RESULTS)[];

export function NavigationPanelSection({ app }: { app: SimulatedApp }) {
  const { announcer, contactPicker, geocoder, device } = app.adapters;
  const spokenText = useSyncExternalStore(announcer.subscribeToSpeech, () => announcer.spokenTexts.at(-1));
  return (
    <PanelGroup title="Navigation">
      <button onClick={() => Object.assign(app.walker, { driftM: DRIFT_M })}>Drift {DRIFT_M} m off route</button>
      <button onClick={() => Object.assign(app.walker, { driftM: 0 })}>Return to route</button>
      <PanelSelect
        label="Geocoder"
        values={["ok", "stall", "noConnection", "noGeocoder", "needsLocation"] as const}
        defaultValue={geocoder.behaviour}
        onChange={(behaviour) => Object.assign(geocoder, { behaviour })}
      />
      <PanelSelect
        label="Picked contact"
        values={CONTACT_NAMES}
        defaultValue="oneAddress"
        onChange={(name) => Object.assign(contactPicker, { result: CONTACT_PICK_RESULTS[name] })}
      />
      <button onClick={() => device.openUrl(GEO_URL)}>Open a geo: link</button>
      {spokenText && <p>Spoken: {spokenText}</p>}
    </PanelGroup>
  );
}
