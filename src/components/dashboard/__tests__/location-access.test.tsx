import { screen } from "@testing-library/react-native";
import type { LocationAccess } from "@/domain/location/location-access";
import { launchApp } from "@dev/simulation/simulated-app";
import { advanceTime, pressButton, pressTestId, renderApp } from "@test/render-app";

async function renderWithAccess(access: Partial<LocationAccess>) {
  const app = await launchApp({ configure: ({ adapters }) => adapters.locationProvider.setAccess(access) });
  await renderApp(app);
  return app;
}

it("shows no system prompt before its explanation is accepted", async () => {
  const app = await renderWithAccess({ permission: "undetermined" });

  expect(app.adapters.locationProvider.shownPrompts).toEqual([]);
});

it("offers Start once location is granted", async () => {
  await renderWithAccess({ permission: "undetermined" });

  await pressButton("Continue");

  expect(await screen.findByTestId("trip-start")).toBeOnTheScreen();
});

it.each([
  [{ permission: "denied" }, "Location access is off", "app"],
  [{ isPrecise: false }, "Precise location is off", "app"],
  [{ areServicesEnabled: false }, "Location is switched off", "location"],
] as const)("blocks the Dashboard for %j with a link to the system settings", async (access, title, expectedPage) => {
  const app = await renderWithAccess(access);

  await pressButton("Open settings");

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(app.adapters.device.openedSettings).toEqual([expectedPage]);
});

it("shows GPS as off while location is denied", async () => {
  await renderWithAccess({ permission: "denied" });

  expect(screen.getByTestId("gps-chip")).toHaveAccessibleName("GPS: Off");
});

it("requests background permission at Start, after explaining it", async () => {
  const app = await renderWithAccess({ permission: "foreground", canRequestBackground: true });

  await pressTestId("trip-start");
  await pressButton("Continue");
  await screen.findByTestId("trip-pause");

  expect(app.adapters.locationProvider.shownPrompts).toEqual(["background"]);
});

it("starts with a warning when background permission is declined", async () => {
  await renderWithAccess({ permission: "foreground", canRequestBackground: true });

  await pressTestId("trip-start");
  await pressButton("Not now");

  expect(await screen.findByText(/Logging stops when the screen is off/)).toBeOnTheScreen();
});

it("still offers Stop when location is switched off during a trip", async () => {
  const app = await renderWithAccess({});
  await pressTestId("trip-start");

  app.adapters.locationProvider.setAccess({ areServicesEnabled: false });
  await advanceTime(app, 15_000);

  expect(screen.getByTestId("location-access-card")).toBeOnTheScreen();
  expect(screen.getByTestId("trip-stop")).toBeOnTheScreen();
});
