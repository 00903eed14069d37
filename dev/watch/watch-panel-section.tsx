import { useState } from "react";
import { isTabletAtom, languageAtom } from "@/atoms/device-atoms";
import type { WatchState } from "@/domain/watch/watch-state";
import { PanelGroup, PanelSelect } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { WatchFace } from "./watch-face";
import { createWatchSession } from "./watch-session";

const WATCH_STATES: WatchState[] = ["reachable", "notReachable", "appNotInstalled", "notPaired"];

export function WatchPanelSection({ app }: { app: SimulatedApp }) {
  const { watchLink } = app.adapters;
  const { store } = app.runtime;
  const [session] = useState(() => createWatchSession(app));
  const [state, setState] = useState(watchLink.state);
  const isAppInstalled = state === "reachable" || state === "notReachable";

  function changeState(newState: WatchState): void {
    watchLink.setState(newState);
    setState(newState);
  }

  if (store.get(isTabletAtom)) return null;
  return (
    <PanelGroup title="Watch">
      {isAppInstalled && <WatchFace session={session} language={store.get(languageAtom)} />}
      <PanelSelect label="Watch link" values={WATCH_STATES} defaultValue={state} onChange={changeState} />
    </PanelGroup>
  );
}
