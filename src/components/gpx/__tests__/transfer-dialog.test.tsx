import { act, screen, waitFor } from "@testing-library/react-native";
import { transferAtom } from "@/atoms/transfer-atoms";
import { createGpx, createTrackElement, createWaypointElement } from "@dev/gpx/sample-gpx";
import { importFiles, selectFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { pressButton, renderApp } from "@test/render-app";

const HIKE = createGpx(createTrackElement(10));

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

async function renderResult(content: string): Promise<void> {
  await importFiles(app, { "hike.gpx": content });
  await renderApp(app);
}

it("opens the one trace that was imported", async () => {
  await renderResult(HIKE);

  await pressButton("Open trace");

  expect(await screen.findByRole("button", { name: "Export GPX" })).toBeOnTheScreen();
});

it("opens the list after several traces were imported", async () => {
  await renderResult(createGpx(createTrackElement(10, "Day 1") + createTrackElement(20, "Day 2")));

  await pressButton("Show traces");

  expect(await screen.findByText("Day 2")).toBeOnTheScreen();
});

it("opens the waypoints when nothing else was imported", async () => {
  await renderResult(createGpx(createWaypointElement("Nammalakuru")));

  await pressButton("Show waypoints");

  expect(await screen.findByText("Nammalakuru")).toBeOnTheScreen();
});

it("says that a file has already been imported", async () => {
  await importFiles(app, { "hike.gpx": HIKE });

  await renderResult(HIKE);

  expect(screen.getByText("You already have all of this, so nothing was added.")).toBeOnTheScreen();
});

it("quotes the coordinate that is out of range", async () => {
  await renderResult(createGpx('<wpt lat="95.5" lon="24"/>'));

  expect(screen.getByText(/latitude “95.5”/)).toBeOnTheScreen();
});

it("offers another file after a failure", async () => {
  await renderResult("");
  selectFiles(app, { "hike.gpx": HIKE });

  await pressButton("Choose file");

  expect(await screen.findByText("Import complete")).toBeOnTheScreen();
});

it("cancels a running import", async () => {
  let resumeReading = () => {};
  const pause = new Promise<void>((resolve) => (resumeReading = resolve));
  app.adapters.traceFiles.beforeAccess = () => pause;
  selectFiles(app, { "hike.gpx": HIKE });
  const completion = app.runtime.gpx.importPickedFiles();
  await renderApp(app);

  await pressButton("Cancel");
  resumeReading();
  await act(() => completion);

  expect(screen.getByText("Import cancelled. Nothing was added.")).toBeOnTheScreen();
});

it("retries a failed export", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await importFiles(app, { "hike.gpx": HIKE });
  app.adapters.traceFiles.freeByteCount = 0;
  await app.runtime.gpx.exportAll();
  app.adapters.traceFiles.freeByteCount = Infinity;
  await renderApp(app);

  await pressButton("Try again");

  await waitFor(() => expect(app.adapters.traceFiles.sharedFiles).toMatchObject([{ type: "zip" }]));
});

it("offers no retry for a backup that is past a limit", async () => {
  app.runtime.store.set(transferAtom, {
    type: "exportFailure",
    step: "write",
    traceId: null,
    limitMessage: "Too large",
  });

  await renderApp(app);

  expect(screen.getByTestId("transfer-dialog")).toHaveTextContent(/Too large/);
  expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
});
