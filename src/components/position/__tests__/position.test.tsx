import { act, screen } from "@testing-library/react-native";
import { launchApp, type LaunchOptions } from "@dev/simulation/simulated-app";
import { advanceTime, pressTestId, renderApp } from "@test/render-app";

async function renderWithFix(options?: LaunchOptions) {
  const app = await launchApp(options);
  await renderApp(app);
  await advanceTime(app, 3000);
  return app;
}

it("shows the position in the format chosen in Settings", async () => {
  await renderWithFix({ configure: ({ walker }) => (walker.position = { lat: 60.1699, lon: 24.9384 }) });

  await pressTestId("open-settings");
  await pressTestId("coordinate-format");
  await pressTestId("coordinate-format-tm35fin");
  await pressTestId("go-back");

  expect(screen.getByText("N 6672118 E 385611")).toBeOnTheScreen();
});

it("copies the coordinates alone", async () => {
  const app = await renderWithFix();

  await pressTestId("position-row");
  await pressTestId("position-copy");

  expect(app.adapters.textSharing.copiedTexts).toEqual(["60.16748° N, 24.94775° E"]);
});

it("offers Copy again 3 s after copying", async () => {
  const app = await renderWithFix();
  await pressTestId("position-row");
  await pressTestId("position-copy");
  await screen.findByText("Copied");

  await advanceTime(app, 3000);

  expect(screen.getByTestId("position-copy")).toHaveTextContent("Copy");
});

it("reports a failure to share", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderWithFix();
  jest.spyOn(app.adapters.textSharing, "shareText").mockRejectedValue(new Error("the share sheet is unavailable"));

  await pressTestId("position-row");
  await pressTestId("position-share");

  expect(await screen.findByText("That didn’t work. Try again.")).toBeOnTheScreen();
});

it("shares the coordinates with their accuracy, date and a geo link", async () => {
  const app = await renderWithFix();

  await pressTestId("position-row");
  await pressTestId("position-share");

  expect(app.adapters.textSharing.sharedTexts).toEqual([
    expect.stringMatching(/60\.16748° N.*±4 m, 1[23] September 2026.*\ngeo:60\.16748,24\.94775$/),
  ]);
});

it("closes its sheet when a geo link opens another screen", async () => {
  const app = await renderWithFix();
  await pressTestId("position-row");
  await screen.findByTestId("position-sheet");

  await act(async () => app.adapters.device.openUrl("geo:60.17,24.94"));
  await screen.findByTestId("selected-destination");

  expect(screen.queryByTestId("position-sheet")).not.toBeOnTheScreen();
});

it("keeps the last known position, with its age, when the fix is lost", async () => {
  const app = await renderWithFix();
  app.walker.hasSignal = false;
  await advanceTime(app, 120_000);

  await pressTestId("position-row");

  expect(screen.getByTestId("position-coordinates")).toHaveTextContent("60.16748° N 24.94775° E");
  expect(screen.getByLabelText("Fix age 2 min")).toBeOnTheScreen();
});

it("shows how much daylight is left", async () => {
  await renderWithFix({ snapshot: { timeMs: Date.parse("2026-06-21T20:50+03:00") } });

  expect(screen.getByTestId("daylight")).toHaveTextContent(/2 h 0 min left/);
});

it("names the polar night instead of a sunset", async () => {
  await renderWithFix({
    snapshot: { timeMs: Date.parse("2026-12-21T12:00+02:00") },
    configure: ({ walker }) => (walker.position = { lat: 69.91, lon: 27.03 }),
  });

  expect(screen.getByTestId("daylight")).toHaveTextContent("Polar night");
});
