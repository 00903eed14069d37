import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { fireAccessibilityAction, openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

let app: SimulatedApp;

beforeEach(async () => {
  app = await launchApp();
  await storeGeneratedTrace(app, { id: "pallas", name: "Pallas", startTimeMs: new Date(2026, 8, 6, 10, 29).getTime() });
  await storeGeneratedTrace(app, { id: "saana", name: "Saana", startTimeMs: new Date(2026, 8, 1, 0, 5).getTime() });
  await storeGeneratedTrace(app, { id: "yllas", name: "Ylläs", startTimeMs: new Date(2026, 7, 31, 23, 5).getTime() });
});

async function openList() {
  await renderApp(app);
  await openTab("Traces");
}

it("shows a trace's name, date, distance, duration and ascent", async () => {
  await openList();

  expect(await screen.findByTestId("trace-row-pallas")).toHaveTextContent(
    /^PallasSun,? 6 Sept? · 10:291\.0 km12 min0 m$/,
  );
});

it("groups traces by their local month", async () => {
  await openList();

  expect(await screen.findByTestId("trace-list")).toHaveTextContent(
    /September 2026Pallas.*0 m(RenameDelete)?Saana.*August 2026Ylläs/,
  );
});

it("shows the total distance", async () => {
  await openList();

  expect(await screen.findByTestId("total-distance")).toHaveTextContent("3.0");
});

it.each(["total-duration", "total-ascent"])("shows %s as unknown when no trace has that value", async (testId) => {
  app = await launchApp();
  await storeGeneratedTrace(app, { id: "planned", startTimeMs: null, getAltitudeM: () => null });

  await openList();

  expect(await screen.findByTestId(testId)).toHaveTextContent("—");
});

it("lists only the traces that match the search", async () => {
  await openList();

  await fireEvent.changeText(await screen.findByTestId("trace-search"), "YLLAS");

  expect(screen.getByTestId(/^trace-row-/)).toHaveTextContent(/Ylläs/);
});

it("says so when no trace matches the search", async () => {
  await openList();

  await fireEvent.changeText(await screen.findByTestId("trace-search"), "Halti");

  expect(await screen.findByText("No traces match “Halti”")).toBeOnTheScreen();
});

it("lists a trace that is added while the screen is open", async () => {
  await openList();

  await act(() => storeGeneratedTrace(app, { id: "halti", name: "Halti" }));

  expect(await screen.findByText("Halti")).toBeOnTheScreen();
});

it("renames a trace through the row's accessibility action", async () => {
  await openList();

  await fireAccessibilityAction(await screen.findByTestId("trace-row-pallas"), "rename");
  await fireEvent.changeText(await screen.findByTestId("name-input"), "Taivaskero");
  await pressTestId("dialog-confirm");

  expect(await screen.findByTestId("trace-row-pallas")).toHaveTextContent(/^Taivaskero/);
});

it("keeps a trace when its deletion is cancelled", async () => {
  await openList();
  await pressButton("Actions for Pallas");
  await pressTestId("trace-action-delete");

  await pressTestId("dialog-cancel");

  expect(await screen.findByTestId("trace-row-pallas")).toBeOnTheScreen();
});

it("reports a deletion that could not be written", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await openList();
  await pressButton("Actions for Pallas");
  await pressTestId("trace-action-delete");
  app.adapters.sqlDatabase.setDiskFull(true);

  await pressTestId("dialog-confirm");

  expect(await screen.findByText(/Couldn’t delete the trace/)).toBeOnTheScreen();
});

it("loads the list again after a failure", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(app.runtime.traces, "listTraces").mockRejectedValueOnce(new Error("disk I/O error"));
  await openList();

  await pressButton("Try again");

  expect(await screen.findByText("Pallas")).toBeOnTheScreen();
});

it("exports all traces from the header", async () => {
  const exportAll = jest.spyOn(app.runtime.gpx, "exportAll").mockResolvedValue();
  await openList();

  await pressTestId("export-all");
  await pressTestId("dialog-confirm");

  expect(exportAll).toHaveBeenCalledTimes(1);
});
