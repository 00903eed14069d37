import { act, screen } from "@testing-library/react-native";
import { launchApp } from "@dev/simulation/simulated-app";
import { openTab, pressTestId, renderApp } from "@test/render-app";

it.each([
  ["notPaired", /Off/],
  ["appNotInstalled", /No app/],
  ["notReachable", /No link/],
  ["reachable", /Watch/],
] as const)("shows %s on the Dashboard chip", async (state, expectedText) => {
  const app = await launchApp();
  await renderApp(app);

  await act(async () => app.adapters.watchLink.setState(state));

  expect(screen.getByTestId("watch-chip")).toHaveTextContent(expectedText);
});

it.each([
  ["notPaired", /Not paired.*Pair an Apple Watch/],
  ["appNotInstalled", /App not installed.*Open the Watch app/],
  ["notReachable", /Not reachable.*Open Taival on your watch/],
  ["reachable", /Reachable.*Start, pause and stop/],
] as const)("explains %s on the panel that the chip opens", async (state, expectedText) => {
  await renderApp(await launchApp({ configure: ({ adapters }) => adapters.watchLink.setState(state) }));

  await pressTestId("watch-chip");

  expect(screen.getByTestId("watch-panel")).toHaveTextContent(expectedText);
});

it("names the watch system that the phone can pair with", async () => {
  await renderApp(await launchApp({ configure: ({ adapters }) => (adapters.watchLink.system = "wearOs") }));

  await openTab("Devices");

  expect(screen.getByTestId("watch-panel")).toHaveTextContent(/Pair a Wear OS watch/);
});

it("finds an unannounced watch when Devices opens", async () => {
  const app = await launchApp();
  await renderApp(app);
  app.adapters.watchLink.state = "appNotInstalled";

  await openTab("Devices");

  expect(await screen.findByText("App not installed")).toBeOnTheScreen();
});
