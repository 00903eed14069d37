import { guidanceAtom } from "@/atoms/navigation-atoms";
import type { Coordinates } from "@/domain/geo/coordinates";
import { interpolateVertex } from "@/domain/geo/line";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Destination } from "@/domain/navigation/destination";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

/** Sends the walker along what remains of the line being followed. */
export function followGuidance({ runtime, walker }: SimulatedApp): void {
  const guidance = runtime.store.get(guidanceAtom);
  if (!guidance) return;
  const { vertices } = guidance.plan;
  const { progressM } = guidance.navState;
  walker.path = [interpolateVertex(vertices, progressM), ...vertices.filter((vertex) => vertex.progressM > progressM)];
  walker.isLooping = false;
}

/** A destination that the fake server reaches by 200 m north, 200 m east and 200 m north. */
export function createNearbyDestination({ walker }: SimulatedApp): Destination {
  return { ...unprojectFromPlane(walker.position, { x: 200, y: 400 }), label: "Kirkkokatu 18", source: "address" };
}

async function followServerRoute(app: SimulatedApp, destination: Destination): Promise<void> {
  await app.runtime.settings.updateSettings({ routerUrl: FAKE_ROUTER_URL });
  const hasStarted = app.runtime.navigation.startRoute(destination);
  await app.adapters.clock.yieldToEventLoop();
  await app.advanceTime(1000);
  if (!(await hasStarted)) throw new Error(`guidance did not start for destination ${destination.label}`);
  followGuidance(app);
}

/** Starts guidance on a route from a new fake server, which it returns, and sets the walker off along it. */
export async function startGuidance(app: SimulatedApp, destination = createNearbyDestination(app)) {
  const server = startFakeValhallaServer(app.adapters.network);
  await followServerRoute(app, destination);
  return server;
}

/** Like `startGuidance`, with a server whose route is always `polyline`. */
export async function startGuidanceAlong(app: SimulatedApp, polyline: Coordinates[], destination: Coordinates) {
  startFakeValhallaServer(app.adapters.network).createPolyline = () => polyline;
  await followServerRoute(app, { ...destination, label: "Kirkkokatu 18", source: "address" });
}
