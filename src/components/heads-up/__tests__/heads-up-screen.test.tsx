import { screen } from "@testing-library/react-native";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { startGuidance } from "@dev/navigation/start-guidance";
import { launchApp } from "@dev/simulation/simulated-app";
import { advanceTime, pressButton, pressTestId, renderApp, user } from "@test/render-app";

async function openHeadsUp() {
  const app = await launchApp();
  await recordHelsinkiWalk(app, 1);
  await renderApp(app);
  await pressTestId("main-panel");
  return app;
}

it("shows the main values after a tap on the main panel", async () => {
  await openHeadsUp();

  expect(screen.getByTestId("heads-up")).toHaveTextContent(/Speed5\.0km\/hDistance0\.08kmCourse\d+°Altitude12m/);
});

it("shows a warning when location is switched off", async () => {
  const app = await openHeadsUp();

  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await advanceTime(app, 15_000);

  expect(screen.getByTestId("speed-warning")).toHaveTextContent("Location is off");
});

it("leads to the location settings when location is switched off", async () => {
  const app = await openHeadsUp();
  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await advanceTime(app, 15_000);

  await pressButton("Open settings");

  expect(app.adapters.device.openedSettings).toEqual(["location"]);
});

it("shows the next turn while navigating", async () => {
  const app = await launchApp();
  await startGuidance(app);
  await renderApp(app);

  await pressTestId("main-panel");

  expect(screen.getByTestId("heads-up")).toHaveTextContent(/Turn right onto Mikonkatu/);
});

it("says when the user is off route", async () => {
  const app = await launchApp();
  const server = await startGuidance(app);
  await renderApp(app);
  await pressTestId("main-panel");

  server.behaviour = "refuse";
  app.walker.driftM = 60;
  await advanceTime(app, 15_000);

  expect(screen.getByRole("alert")).toHaveTextContent("Off route");
});

it("keeps the screen awake only while it is open", async () => {
  const { device } = (await openHeadsUp()).adapters;
  expect(device.keepAwakeCount).toBe(1);

  await pressTestId("heads-up-close");

  expect(device.keepAwakeCount).toBe(0);
});

it("stays locked after a short tap", async () => {
  await openHeadsUp();
  await pressTestId("heads-up-lock");

  await pressTestId("heads-up-unlock");

  expect(screen.queryByTestId("heads-up-close")).not.toBeOnTheScreen();
});

it("unlocks after a long press", async () => {
  await openHeadsUp();
  await pressTestId("heads-up-lock");

  await user.longPress(screen.getByTestId("heads-up-unlock"), { duration: 900 });

  expect(screen.getByTestId("heads-up-close")).toBeOnTheScreen();
});
