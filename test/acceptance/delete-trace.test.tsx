import { screen } from "@testing-library/react-native";
import { launchApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { openTab, pressTestId, renderApp, user } from "@test/render-app";

beforeEach(async () => {
  const app = await launchApp();
  await storeGeneratedTrace(app, { id: "pallas", name: "Pallas" });
  await storeGeneratedTrace(app, { id: "saana", name: "Saana" });
  await renderApp(app);
  await openTab("Traces");

  // The swipe that reveals this action is performed in e2e/traces.spec.ts.
  await user.press(await screen.findByTestId("swipe-delete-pallas", { includeHiddenElements: true }));
  await pressTestId("dialog-confirm");
  await screen.findByText("Trace deleted");
});

it("removes a trace from the list after swipe-delete and confirmation", () => {
  expect(screen.getByText("Saana")).toBeOnTheScreen();
  expect(screen.queryByText("Pallas")).not.toBeOnTheScreen();
});

it("no longer offers a deleted trace in the map's stored-trace picker", async () => {
  await openTab("Map");

  await pressTestId("map-follow-storedTrace");

  expect(await screen.findByTestId("pick-trace-saana")).toBeOnTheScreen();
  expect(screen.queryByTestId("pick-trace-pallas")).not.toBeOnTheScreen();
});
