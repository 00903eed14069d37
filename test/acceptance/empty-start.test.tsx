import { screen } from "@testing-library/react-native";
import { launchApp } from "@dev/simulation/simulated-app";
import { openTab, renderApp } from "@test/render-app";

it("shows the empty state and no traces on a fresh install", async () => {
  await renderApp(await launchApp());

  await openTab("Traces");

  expect(await screen.findByText("No traces yet — start one from the dashboard")).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/^trace-row-/)).toEqual([]);
});
