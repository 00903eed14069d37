import { useRef, useState } from "react";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { PanelCheckbox, PanelGroup, PanelSelect } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { createWalker } from "@dev/simulation/walker";
import { parseFixLog } from "./fix-log";
import { playFixLog } from "./play-fix-log";

const DEFAULT_WALKER = createWalker();
const WEAK_ACCURACY_M = 85;
const PERMISSIONS = ["background", "foreground", "denied", "undetermined"] as const;

export function ReceiverPanel({ app }: { app: SimulatedApp }) {
  const { walker, runtime } = app;
  const { setAccess } = app.adapters.locationProvider;
  const access = runtime.store.get(locationAccessAtom);
  const stopPlayback = useRef(() => {});
  const [logStatus, setLogStatus] = useState("");

  /** Each log is recorded as a trip of its own. */
  async function loadFixLog(file: File | undefined): Promise<void> {
    if (!file) return;
    try {
      const fixes = parseFixLog(await file.text());
      stopPlayback.current();
      stopPlayback.current = playFixLog(app, fixes);
      await Promise.all([runtime.trip.runCommand("reset"), runtime.trip.runCommand("start")]);
      setLogStatus(`Loaded ${fixes.length} fixes`);
    } catch (error) {
      setLogStatus(String(error));
    }
  }

  return (
    <PanelGroup title="Location">
      <PanelCheckbox
        label="Signal lost"
        defaultChecked={!walker.hasSignal}
        onChange={(isLost) => Object.assign(walker, { hasSignal: !isLost })}
      />
      <PanelCheckbox
        label="Weak fix"
        defaultChecked={walker.hAccM >= WEAK_ACCURACY_M}
        onChange={(isWeak) => Object.assign(walker, { hAccM: isWeak ? WEAK_ACCURACY_M : DEFAULT_WALKER.hAccM })}
      />
      <PanelCheckbox
        label="Stand still"
        defaultChecked={walker.speedMps === 0}
        onChange={(isStill) => Object.assign(walker, { speedMps: isStill ? 0 : DEFAULT_WALKER.speedMps })}
      />
      <PanelSelect
        label="Location permission"
        values={PERMISSIONS}
        defaultValue={access.permission}
        onChange={(permission) => setAccess({ permission, canRequestBackground: permission !== "background" })}
      />
      <PanelCheckbox
        label="Approximate location"
        defaultChecked={!access.isPrecise}
        onChange={(isApproximate) => setAccess({ isPrecise: !isApproximate })}
      />
      <PanelCheckbox
        label="Location services off"
        defaultChecked={!access.areServicesEnabled}
        onChange={(isOff) => setAccess({ areServicesEnabled: !isOff })}
      />
      <label>
        Fix log
        <input type="file" accept=".csv" onChange={(event) => void loadFixLog(event.target.files?.[0])} />
      </label>
      <output>{logStatus}</output>
    </PanelGroup>
  );
}
