import { screen, within } from "@testing-library/react-native";
import { pairs } from "d3-array";
import { DISPLAY_WIDTH } from "@/domain/glasses/display/glasses-screen";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { createNearbyDestination, followGuidance } from "@dev/navigation/start-guidance";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { launchApp } from "@dev/simulation/simulated-app";
import { advanceTime, openTab, pressTestId, renderApp, user } from "@test/render-app";

/** Types an address, presses Go and walks 120 m of the 200 m to the first turn, which is to the right. */
async function navigateToAddress() {
  const app = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
  startFakeValhallaServer(app.adapters.network);
  app.adapters.geocoder.addresses = [createNearbyDestination(app)];
  const { picture } = await pairEmulatedGlasses(app);
  await renderApp(app);
  await advanceTime(app, 1000);

  await openTab("Navigate");
  await user.paste(await screen.findByTestId("destination-search"), "Kirkkokatu 18");
  await pressTestId("submit-search");
  await pressTestId("match-0");
  await pressTestId("go");
  await screen.findByTestId("guidance-screen");
  followGuidance(app);
  await advanceTime(app, 87_000);
  return picture;
}

describe("after Go to a typed address", () => {
  it("shows the arrow and the instruction on the phone", async () => {
    await navigateToAddress();

    const card = within(screen.getByTestId("instruction-card"));
    expect(card.getByTestId("turn-arrow-right", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(card.getByTestId("guidance-instruction")).toHaveTextContent("Turn right onto Mikonkatu");
  });

  it("lists the route's steps", async () => {
    await navigateToAddress();

    await pressTestId("open-steps");

    expect(await screen.findAllByTestId("step-row")).toHaveLength(3);
  });

  it("shows the distance to the next step, the distance travelled and the speed on the glasses", async () => {
    const picture = await navigateToAddress();

    expect(picture.getTexts()).toEqual(["80", "m", "Right: Mikonkatu", "0.12", "km", "5.0", "km/h"]);
  });

  it("shows an arrow that goes up and then right on the glasses", async () => {
    const picture = await navigateToAddress();

    const shaft = picture.getPolylines().find((points) => points.length > 2) ?? [];
    const segmentDirections = pairs(shaft, (start, end) => [Math.sign(end.x - start.x), Math.sign(end.y - start.y)]);
    expect(segmentDirections).toEqual([
      [0, -1],
      [1, 0],
    ]);
    expect(shaft.map(({ x, y }) => picture.pixels[y * DISPLAY_WIDTH + x])).toEqual([15, 15, 15]);
  });
});
