import { markedDestinationAtom } from "@/atoms/navigation-atoms";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { LaunchOptions } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { mockAndroidBackButton } from "@test/android-back";
import { pressButton, pressTestId } from "@test/render-app";
import { act, screen } from "@testing-library/react-native";
import { openMap } from "./open-map";

const PIN = offsetCoordinates(HELSINKI_START, 1100, 225);

async function dropPin(options?: LaunchOptions) {
  const map = await openMap(options);
  await act(() => map.getProps().onPress?.(PIN));
  return map;
}

describe("a dropped pin", () => {
  it("has its distance and bearing on a card", async () => {
    await dropPin();

    expect(screen.getByText("1.1 km away · 225° SW")).toBeOnTheScreen();
  });

  it("leads to Navigate with the point filled in", async () => {
    const { app } = await dropPin();

    await pressTestId("map-pin-navigate");

    expect(screen.getByTestId("selected-destination")).toHaveTextContent(/Dropped pin/);
    expect(app.runtime.store.get(markedDestinationAtom)).toMatchObject({ ...PIN, source: "map" });
  });

  it("can be saved as a waypoint", async () => {
    const { listFeatures } = await dropPin();

    await pressButton("Save");

    expect(listFeatures("waypoints")).toMatchObject([{ geometry: { coordinates: [PIN.lon, PIN.lat] } }]);
  });

  it("can be removed", async () => {
    const { listFeatures } = await dropPin();

    await pressButton("Remove pin");

    expect(listFeatures("droppedPin")).toEqual([]);
  });

  it("is removed by Android's back button", async () => {
    const { getProps, listFeatures } = await openMap();
    const pressBack = mockAndroidBackButton();
    await act(() => getProps().onPress?.(PIN));

    await act(pressBack);

    expect(listFeatures("droppedPin")).toEqual([]);
  });

  it("has no Navigate button on a tablet without cellular", async () => {
    await dropPin({ deviceName: "wifi-tablet" });

    expect(screen.getByTestId("map-pin-card")).not.toHaveTextContent(/Navigate/);
  });

  it("is not offered by a renderer that cannot report a press", async () => {
    const { getProps } = await openMap({
      configure: ({ adapters }) => (adapters.mapRenderer.isPressSupported = false),
    });

    await pressTestId("map-layers");

    expect(getProps().onPress).toBeUndefined();
    expect(screen.getByTestId("map-layers-sheet")).not.toHaveTextContent(/drop a pin/);
  });
});

describe("a waypoint", () => {
  it("is drawn with its name after the flag button is pressed", async () => {
    const { listFeatures } = await openMap();

    await pressTestId("map-mark-position");

    expect(listFeatures("waypoints")).toMatchObject([{ properties: { name: "Waypoint 1", icon: "waypoint-flag" } }]);
  });

  it("opens its sheet when tapped", async () => {
    const { getProps, listFeatures } = await openMap();
    await pressTestId("map-mark-position");

    await act(() => getProps().onWaypointPress?.(String(listFeatures("waypoints")?.[0]?.properties?.id)));

    expect(await screen.findByTestId("waypoint-sheet")).toHaveTextContent(/Waypoint 1/);
  });
});
