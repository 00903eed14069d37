import { useState } from "react";
import { languageAtom } from "@/atoms/device-atoms";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { WatchFace } from "./watch-face";
import { createWatchSession } from "./watch-session";

/** The simulated watch in place of the phone's screen. */
export function WatchOverlay({ app }: { app: SimulatedApp }) {
  const [session] = useState(() => createWatchSession(app));
  return (
    <div className="watch-overlay">
      <WatchFace session={session} language={app.runtime.store.get(languageAtom)} />
    </div>
  );
}
