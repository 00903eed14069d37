import { pressTestId } from "@test/render-app";
import { act, screen } from "@testing-library/react-native";
import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import { DETAIL_MIN_ZOOM } from "@/domain/map/detail-sources";
import { createFakeTileSource, FAKE_TILE_SOURCE_URL } from "@dev/regions/fake-tile-source";
import { getGridTileCenter, installTileGrid } from "@dev/regions/install-tile-grid";
import { PNG_TILE_DATA, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { createArea } from "@test/region-fixtures";
import { openMap } from "./open-map";

// prettier-ignore
const GRID = [
  "..###",
  "..#.#",
  "#####",
];
const EMPTY_CORNER = getGridTileCenter(1, 1);
const OPEN_FELL = getGridTileCenter(3, 1);

function openMapAt(position: Coordinates, tileSourceUrl = FAKE_TILE_SOURCE_URL) {
  return openMap({
    settings: { tileSourceUrl },
    configure(simulator) {
      simulator.walker.position = position;
      createFakeTileSource(VECTOR_TILE_DATA).connect(simulator);
    },
    prepare: (app) => installTileGrid(app, GRID),
  });
}

describe("in a corner of a region that has no data, the map", () => {
  it("makes no request", async () => {
    const { app } = await openMapAt(EMPTY_CORNER);

    expect(app.adapters.network.requests).toEqual([]);
  });

  it("draws the tile source once the user asks for it", async () => {
    const { getProps } = await openMapAt(EMPTY_CORNER);

    await pressTestId("map-missing-detail-action");

    expect(getProps().mapStyle.specification.sources).toHaveProperty("online");
  });

  it("says that it has no detail", async () => {
    await openMapAt(EMPTY_CORNER, "");

    expect(screen.getByTestId("map-missing-detail")).toHaveTextContent(/No detailed map here/);
  });

  it("zooms out to the base", async () => {
    const { getProps } = await openMapAt(EMPTY_CORNER, "");

    expect(getProps().camera?.zoom).toBe(DETAIL_MIN_ZOOM);
  });
});

it("makes no request on an empty tile inside a region", async () => {
  const { app } = await openMapAt(OPEN_FELL);

  expect(app.adapters.network.requests).toEqual([]);
});

it("makes no request to fit a trace that bends around a corner without data", async () => {
  const { app } = await openMapAt(getGridTileCenter(2, 2));

  await act(async () => app.runtime.map.showBounds(createArea(3, 3)));

  expect(app.adapters.network.requests).toEqual([]);
});

it.each([
  [45, false],
  [55, true],
])("after a move of %i m across the edge of the data, the notice's presence is %s", async (distanceM, isShown) => {
  const { walkStraight } = await openMapAt(offsetCoordinates(getGridTileCenter(1.5, 1), 10, 90));

  await walkStraight(distanceM, 270);

  expect(screen.queryByTestId("map-missing-detail") !== null).toBe(isShown);
});

it("asks to zoom in when a fitted trace is too long for a raster region's lowest zoom", async () => {
  const { app } = await openMap({ prepare: (app) => installTileGrid(app, ["#".repeat(30)], PNG_TILE_DATA) });

  await act(async () => app.runtime.map.showBounds(createArea(30, 1)));

  expect(screen.getByTestId("map-missing-detail")).toHaveTextContent("Zoom in to see the detailed map");
});
