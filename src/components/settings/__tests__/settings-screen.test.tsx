import { screen } from "@testing-library/react-native";
import { settingsAtom } from "@/atoms/settings-atoms";
import { DARK_PALETTE } from "@/constants/palette";
import { launchApp } from "@dev/simulation/simulated-app";
import { fireAccessibilityAction, pressTestId, renderApp, user } from "@test/render-app";

async function openSettings() {
  const app = await launchApp();
  await renderApp(app);
  await pressTestId("open-settings");
  return () => app.runtime.store.get(settingsAtom);
}

async function enterRouterAddress(text: string) {
  await pressTestId("router-url");
  await user.paste(await screen.findByTestId("server-address"), text);
}

it.each([
  ["course-unit-compassPoints", { courseUnit: "compassPoints" }],
  ["travel-mode-drive", { travelMode: "drive" }],
  ["hiking-difficulty-5", { maxHikingDifficulty: 5 }],
  ["auto-pause-switch", { autoPauseKmh: 1 }],
])("applies %s at once", async (testId, expectedSettings) => {
  const getSettings = await openSettings();

  await pressTestId(testId);

  expect(getSettings()).toMatchObject(expectedSettings);
});

it("lets a screen reader adjust the logging interval", async () => {
  const getSettings = await openSettings();

  await fireAccessibilityAction(screen.getByRole("adjustable", { name: "Logging interval" }), "increment");

  expect(getSettings().logIntervalSec).toBe(6);
});

it("switches to the dark theme", async () => {
  await openSettings();

  await pressTestId("theme-dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: DARK_PALETTE.text });
});

it("saves a server address that was typed without a scheme", async () => {
  const getSettings = await openSettings();
  await enterRouterAddress("router.test");

  await pressTestId("dialog-confirm");

  expect(getSettings().routerUrl).toBe("https://router.test");
});

it("does not save an invalid server address", async () => {
  await openSettings();

  await enterRouterAddress("my server");

  expect(screen.getByTestId("dialog-confirm")).toBeDisabled();
});

it("reports an unreachable server", async () => {
  await openSettings();
  await enterRouterAddress("absent.test");

  await pressTestId("server-test");

  expect(await screen.findByText(/No reply/)).toBeOnTheScreen();
});

it("credits the map data in About", async () => {
  await openSettings();

  await pressTestId("open-about");

  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});
