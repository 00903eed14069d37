import { type Bounds, containsPoint } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { WaypointSearch } from "@/domain/waypoints/waypoint";
import { PAGE_SIZE } from "@/storage/row-pages";
import { MAX_MAP_WAYPOINT_COUNT } from "@/storage/waypoint-map-repository";
import { importWaypointGrid } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

const PALLAS = { lat: 68.05, lon: 24.06 };

let app: SimulatedApp;
beforeEach(async () => {
  app = await launchApp();
});

function storeWaypoint(name: string, position: Coordinates = PALLAS, id = name): Promise<void> {
  const details = { symbol: "", note: "", altM: null, createdAt: null };
  return app.runtime.waypoints.updateWaypoint({ id, name, ...position, ...details });
}

async function searchNames(search: Partial<WaypointSearch> = {}): Promise<string[]> {
  const waypoints = await app.runtime.waypoints.searchWaypoints({ searchText: "", origin: null, limit: 10, ...search });
  return waypoints.map(({ name }) => name);
}

describe("a marked waypoint", () => {
  it("takes the lowest number that is not in use", async () => {
    await storeWaypoint("Waypoint 1");
    await storeWaypoint("Waypoint 3");

    await app.runtime.waypoints.markMapPoint(PALLAS);

    expect(await searchNames()).toEqual(["Waypoint 1", "Waypoint 3", "Waypoint 2"]);
  });

  it("has a name of its own after a double tap", async () => {
    await Promise.all([PALLAS, PALLAS].map(app.runtime.waypoints.markMapPoint));

    expect(await searchNames()).toEqual(["Waypoint 1", "Waypoint 2"]);
  });
});

it("keeps the order of waypoints when one is renamed", async () => {
  await storeWaypoint("Camp", PALLAS, "first");
  await storeWaypoint("Car");

  await storeWaypoint("Tent", PALLAS, "first");

  expect(await searchNames()).toEqual(["Tent", "Car"]);
});

it.each(["Devil's", "Devil’s", "Devils"])("finds a name with either apostrophe from %s", async (searchText) => {
  await storeWaypoint("Devil's Bridge");
  await storeWaypoint("Devil’s Point");

  expect(await searchNames({ searchText })).toEqual(["Devil's Bridge", "Devil’s Point"]);
});

it("does not take a lone apostrophe for an empty search", async () => {
  await storeWaypoint("Camp");

  expect(await searchNames({ searchText: "'" })).toEqual([]);
});

it("reports one change for an import", async () => {
  const listener = jest.fn();
  app.runtime.waypoints.subscribeToChanges(listener);

  await importWaypointGrid(app, 300);

  expect(listener).toHaveBeenCalledTimes(1);
});

describe("the search", () => {
  it.each(["yllas", "HUIPPU yl"])("finds a name from %p", async (searchText) => {
    await storeWaypoint("Ylläs, huippu");
    await storeWaypoint("Pallas, huippu");

    expect(await searchNames({ searchText })).toEqual(["Ylläs, huippu"]);
  });

  it("finds a waypoint by its new name", async () => {
    await storeWaypoint("Camp", PALLAS, "first");
    await storeWaypoint("Tent", PALLAS, "first");

    expect(await searchNames({ searchText: "tent" })).toEqual(["Tent"]);
  });

  it.each([
    ["in the far north", { lat: 68, lon: 24 }, { lat: 68, lon: 24.2 }, { lat: 68.1, lon: 24 }],
    ["across the antimeridian", { lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 }, { lat: -17, lon: 179 }],
  ])("keeps the nearest waypoint within its limit %s", async (_case, origin, nearPosition, farPosition) => {
    await storeWaypoint("Far", farPosition);
    await storeWaypoint("Near", nearPosition);

    expect(await searchNames({ origin, limit: 1 })).toEqual(["Near"]);
  });

  describe("among waypoints that were stored without a search name", () => {
    beforeEach(async () => {
      await importWaypointGrid(app, PAGE_SIZE);
      await storeWaypoint("Ylläs");
      await app.adapters.sqlDatabase.run("UPDATE waypoints SET searchName = NULL");
    });

    it("ignores diacritics", async () => {
      expect(await searchNames({ searchText: "yllas" })).toEqual(["Ylläs"]);
    });

    it("ignores case even on a full disk", async () => {
      jest.spyOn(console, "warn").mockImplementation();
      app.adapters.sqlDatabase.setDiskFull(true);

      expect(await searchNames({ searchText: "yll" })).toEqual(["Ylläs"]);
    });
  });
});

describe("the waypoints of a map", () => {
  const FIRST_HUTS_AREA: Bounds = [24.93, 60.165, 24.97, 60.175];
  const WHOLE_GRID_AREA: Bounds = [24.9, 60.16, 29, 60.23];

  async function listMapNames(area: Bounds): Promise<string[]> {
    return (await app.runtime.waypoints.listMapWaypoints(area)).map(({ name }) => name);
  }

  it("include those outside its area while all can be drawn", async () => {
    await importWaypointGrid(app, MAX_MAP_WAYPOINT_COUNT);

    expect(await listMapNames(FIRST_HUTS_AREA)).toHaveLength(MAX_MAP_WAYPOINT_COUNT);
  });

  describe("when there are too many to draw", () => {
    beforeEach(() => importWaypointGrid(app, MAX_MAP_WAYPOINT_COUNT + 1));

    it("are those in its area", async () => {
      expect(await listMapNames(FIRST_HUTS_AREA)).toEqual(["Hut 1", "Hut 2"]);
    });

    it.each([179, -181])("come from both sides of the antimeridian in an area that starts at %i°", async (west) => {
      await storeWaypoint("East", { lat: -17.2, lon: 179.5 });
      await storeWaypoint("West", { lat: -17.1, lon: -179.5 });
      await storeWaypoint("Outside", { lat: -17, lon: -178.5 });

      expect(await listMapNames([west, -18, west + 2, -16])).toEqual(["East", "West"]);
    });

    it("stay within the limit in an area that contains them all", async () => {
      expect((await listMapNames(WHOLE_GRID_AREA)).length).toBeLessThanOrEqual(MAX_MAP_WAYPOINT_COUNT);
    });

    it.each<[string, Bounds]>([
      ["south-west", [24.9, 60.16, 25.1, 60.175]],
      ["north-east", [28.8, 60.205, 29, 60.23]],
    ])("reach the %s corner of an area that contains them all", async (_corner, cornerBounds) => {
      const waypoints = await app.runtime.waypoints.listMapWaypoints(WHOLE_GRID_AREA);

      expect(waypoints.some((waypoint) => containsPoint(cornerBounds, waypoint))).toBe(true);
    });

    it("include one that has just been marked", async () => {
      await app.runtime.waypoints.markMapPoint({ lat: 60.17, lon: 24.95 });

      expect(await listMapNames(WHOLE_GRID_AREA)).toContain("Waypoint 1");
    });
  });
});
