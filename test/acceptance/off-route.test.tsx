import { screen } from "@testing-library/react-native";
import { startGuidance } from "@dev/navigation/start-guidance";
import { launchApp } from "@dev/simulation/simulated-app";
import { advanceTime, pressTestId, renderApp } from "@test/render-app";

/** Walks north along the route, then reports three fixes 60 m to the left of it. */
async function driftFromRoute() {
  const app = await launchApp();
  const server = await startGuidance(app);
  await app.advanceTime(20_000);
  await renderApp(app);
  await pressTestId("guidance-bar");

  app.walker.driftM = -60;
  await advanceTime(app, 3000);
  return { app, server };
}

describe("after 60 m of lateral drift for 3 fixes", () => {
  it("shows the off-route banner with a corrective turn and the distance back", async () => {
    await driftFromRoute();

    expect(screen.getByTestId("instruction-card")).toHaveTextContent(/^Off route60 mTurn right to reach the route/);
  });

  it("follows a new route within 30 s", async () => {
    const { app, server } = await driftFromRoute();

    await advanceTime(app, 27_000);

    expect(server.routeRequests).toHaveLength(2);
    expect(screen.queryByTestId("off-route-status")).not.toBeOnTheScreen();
  });

  it("says that it keeps the cached route when it is offline", async () => {
    const { app } = await driftFromRoute();
    app.adapters.network.setOnline(false);

    await advanceTime(app, 27_000);

    expect(screen.getByTestId("off-route-status")).toHaveTextContent("Off route · no new route found");
  });
});
