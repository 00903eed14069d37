import { act, screen } from "@testing-library/react-native";
import { launchApp } from "@dev/simulation/simulated-app";
import { openTab, pressTestId, renderApp } from "@test/render-app";

it.each([
  ["notPaired", /Off/, /Not paired.*Pair an Apple Watch/],
  ["appNotInstalled", /No app/, /App not installed.*Open the Watch app/],
  ["notReachable", /No link/, /Not reachable.*Open Taival on your watch/],
  ["reachable", /Watch/, /Reachable.*Start, pause and stop/],
] as const)("shows %s on the Dashboard chip and on the panel that it opens", async (state, chipText, panelText) => {
  const app = await launchApp();
  await renderApp(app);

  await act(async () => app.adapters.watchLink.setState(state));
  expect(screen.getByTestId("watch-chip")).toHaveTextContent(chipText);

  await pressTestId("watch-chip");
  expect(screen.getByTestId("watch-panel")).toHaveTextContent(panelText);
});

it("finds an unannounced watch when Devices opens", async () => {
  const app = await launchApp();
  await renderApp(app);
  app.adapters.watchLink.state = "appNotInstalled";

  await openTab("Devices");

  expect(await screen.findByText("App not installed")).toBeOnTheScreen();
});
