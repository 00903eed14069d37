import { screen } from "@testing-library/react-native";
import { parsePath } from "@dev/navigation/simulate-guidance";
import { createNearbyDestination } from "@dev/navigation/start-guidance";
import { FAKE_ROUTER_URL } from "@dev/routing/fake-valhalla-server";
import { launchApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, pressButton, renderApp } from "@test/render-app";

async function pressGoInAirplaneMode() {
  const app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
  app.adapters.network.setOnline(false);
  await app.runtime.trip.runCommand("start");
  await app.advanceTime(1000);
  app.runtime.destinations.selectDestination(createNearbyDestination(app));
  await renderApp(app);
  await openTab("Navigate");
  await pressButton("Go");
  return app;
}

describe("after Go in airplane mode", () => {
  it("says that there is no connection", async () => {
    await pressGoInAirplaneMode();

    expect(await screen.findByText("No connection — try again")).toBeOnTheScreen();
  });

  it("keeps the Dashboard updating", async () => {
    const app = await pressGoInAirplaneMode();
    await openTab("Dashboard");

    app.walker.path = parsePath("0,100");
    await advanceTime(app, 72_000);

    expect(screen.getByTestId("distance-value")).toHaveTextContent("0.10");
  });

  it("offers straight-line guidance, labelled as such", async () => {
    await pressGoInAirplaneMode();

    await pressButton("Use straight-line guidance");

    expect(await screen.findByTestId("guidance-instruction")).toHaveTextContent("Straight line to Kirkkokatu 18");
  });
});
