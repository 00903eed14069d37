import { act, screen } from "@testing-library/react-native";
import type { OverlayId } from "@/domain/map/style/overlay-layers";
import { launchApp, type LaunchOptions, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, renderApp } from "@test/render-app";

interface Options extends LaunchOptions {
  /** Runs before the first render. */
  prepare?: (app: SimulatedApp) => Promise<unknown>;
}

/** Mounts the app on the Map tab and delivers the first fix. */
export async function openMap({ prepare, ...launchOptions }: Options = {}) {
  const app = await launchApp(launchOptions);
  await prepare?.(app);
  await renderApp(app);
  await openTab("Map");
  await screen.findByTestId("map-screen");
  await advanceTime(app, 1000);

  const { getProps } = app.adapters.mapRenderer;
  return {
    app,
    getProps,
    listFeatures: (overlayId: OverlayId) => getProps().overlays[overlayId]?.features,
    startGesture: () => act(() => getProps().onGestureStart?.()),
    walkStraight: (distanceM: number, bearingDeg?: number) => act(() => app.walkStraight(distanceM, bearingDeg)),
  };
}
