import { screen } from "@testing-library/react-native";
import { launchApp } from "@dev/simulation/simulated-app";
import { pressTestId, renderApp } from "@test/render-app";

beforeEach(async () => {
  await renderApp(await launchApp());
  await pressTestId("open-settings");
  await pressTestId("open-about");
  await pressTestId("open-licences");
});

it("lists a package with its licence id", () => {
  expect(screen.getByTestId("licence-@mapbox/vector-tile")).toHaveTextContent(/BSD-3-Clause/);
});

it("shows the copyright notice of the pressed package only", async () => {
  await pressTestId("licence-@mapbox/polyline");

  expect(screen.getByText(/^Copyright \(c\)/)).toHaveTextContent(/Development Seed/);
});

it("shows every licence file of a package", async () => {
  await pressTestId("licence-@expo-google-fonts/inter");

  expect(screen.getByText(/MIT License/)).toBeOnTheScreen();
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it("shows the declared licence of a package without a licence file", async () => {
  await pressTestId("licence-@react-native/asset-utils");

  expect(screen.getByText("Licence: MIT")).toBeOnTheScreen();
  expect(screen.getByText(/without a licence text/)).toBeOnTheScreen();
});

it("returns to the list when a licence is closed", async () => {
  await pressTestId("licence-@mdi/font");

  await pressTestId("sheet-close");

  expect(screen.getByTestId("licence-@mdi/font")).toBeOnTheScreen();
  expect(screen.queryByTestId("licence-sheet")).not.toBeOnTheScreen();
});
