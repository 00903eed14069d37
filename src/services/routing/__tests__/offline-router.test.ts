import { pairs, range, sum } from "d3-array";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { getDistanceM } from "@/domain/geo/coordinates";
import { createRegionTiles } from "@dev/routing/create-region-tiles";
import { createStandaloneRouter, type RegionTiles } from "@dev/routing/standalone-router";
import { createFakeClock } from "@dev/simulation/fake-clock";
import { fc } from "@test/seeded-properties";
import { createWay, expectLengthM, findRoute, getBounds, getCoordinates, type Position } from "./test-map";

const longTrail = createWay({}, ...range(0, 5001, 100).map((eastM): Position => [eastM, 0]));

function createRouter(regions: RegionTiles[]) {
  const clock = createFakeClock(0);
  const router = createStandaloneRouter(regions, clock);
  const routeLongTrail = (signal?: AbortSignal) =>
    router.findWalkingRoute(getCoordinates([0, 0]), getCoordinates([5000, 0]), "en", signal);
  return { clock, store: router.store, routeLongTrail };
}

describe("joining ways", () => {
  const road = createWay({}, [-100, 0], [0, 0], [100, 0]);
  const ramp = createWay({}, [100, 0], [100, 100], [0, 100], [0, 150]);

  it("joins ways that cross at a shared point", async () => {
    const crossing = createWay({}, [0, -100], [0, 0], [0, 100]);

    expectLengthM(await findRoute([road, crossing, ramp], [-100, 0], [0, 150]), 250);
  });

  it.each([{ bridge: "yes" }, { tunnel: "yes" }])("does not join a road to a way tagged %j", async (tags) => {
    const crossing = createWay(tags, [0, -100], [0, 0], [0, 100]);

    expectLengthM(await findRoute([road, crossing, ramp], [-100, 0], [0, 150]), 450);
  });

  it("keeps ways 1 m apart separate at a tile border", async () => {
    const hairpin = createWay({}, [500, 0], [1000, 0], [1000, 1], [500, 1], [500, 50]);

    expectLengthM(await findRoute([hairpin], [500, -5], [500, 50]), 1050);
  });

  it("follows any line across tile borders", async () => {
    const legsArbitrary = fc.array(
      fc.tuple(fc.integer({ min: 50, max: 2500 }), fc.integer({ min: -1500, max: 1500 })),
      {
        minLength: 1,
      },
    );

    await fc.assert(
      fc.asyncProperty(legsArbitrary, async (offsets) => {
        let end: Position = [0, 0];
        const positions = [end, ...offsets.map(([eastM, northM]) => (end = [end[0] + eastM, northM]))];
        const lengthM = sum(pairs(positions.map(getCoordinates), getDistanceM));

        expectLengthM(await findRoute([createWay({}, ...positions)], [0, 0], end), lengthM);
      }),
    );
  });

  it("crosses between adjoining regions that each hold a part of a tile", async () => {
    const west = createRegionTiles([createWay({}, [0, 0], [2500, 0])], getBounds([-100, -100], [2500, 100]));
    const east = createRegionTiles([createWay({}, [2500, 0], [5000, 0])], getBounds([2500, -100], [5100, 100]));

    expectLengthM(await createRouter([west, east]).routeLongTrail(), 5000);
  });

  it("adds no junction where regions overlap", async () => {
    const route = await createRouter([createRegionTiles([longTrail]), createRegionTiles([longTrail])]).routeLongTrail();

    expect(route.steps).toHaveLength(1);
  });

  it("adds no junction where regions hold overlapping parts of one way", async () => {
    const createPart = (startM: number, endM: number) =>
      createRegionTiles([
        createWay({}, ...range(startM, endM + 1, 100).map((eastM): Position => [eastM, eastM % 200])),
      ]);

    const route = await createRouter([createPart(0, 2800), createPart(2200, 5000)]).routeLongTrail();

    expect(route.steps).toHaveLength(1);
  });
});

describe("the ends of a route", () => {
  const street = createWay({}, [0, 0], [200, 0], [400, 0]);

  it("walks backwards between two points of one way", async () => {
    expectLengthM(await findRoute([street], [350, 0], [100, 0]), 250);
  });

  it("takes the short side of a closed loop", async () => {
    const loop = createWay({}, [0, 0], [200, 0], [200, 200], [0, 200], [0, 0]);

    expectLengthM(await findRoute([loop], [50, 0], [0, 50]), 100);
  });

  it("arrives at once when both ends are the same", async () => {
    const route = await findRoute([street], [100, 0], [100, 0]);

    expect(route).toMatchObject({ totalM: 0, steps: [{ maneuver: "arrive" }] });
  });

  it("skips a nearer fragment that is connected to nothing", async () => {
    const fragment = createWay({}, [390, 20], [410, 20]);
    const sideStreet = createWay({}, [200, 0], [200, -100]);

    expectLengthM(await findRoute([street, sideStreet, fragment], [0, 0], [400, 20]), 420);
  });

  it("does not start in the tunnel below the walker", async () => {
    const tunnel = createWay({ tunnel: "yes" }, [0, 100], [400, 0]);

    expectLengthM(await findRoute([street, tunnel], [0, 100], [400, 0]), 500);
  });

  it("reaches a destination 1,990 m from the nearest way", async () => {
    expectLengthM(await findRoute([street], [0, 0], [400, 1990]), 2390);
  });

  it("finds no route to a destination 2,010 m from the nearest way", async () => {
    await expect(findRoute([street], [0, 0], [400, 2010])).rejects.toMatchObject({ failure: "noRoute" });
  });

  it("finds no route between two towns with no way between them", async () => {
    const createTown = (northM: number) =>
      range(150).map((index) => createWay({}, [index * 10, northM], [index * 10 + 10, northM]));

    await expect(findRoute([...createTown(0), ...createTown(300)], [0, 0], [0, 300])).rejects.toMatchObject({
      failure: "noRoute",
    });
  });
});

describe("limits", () => {
  const trail = createWay({}, [0, 0], [0, 60_000]);

  it("routes ends that are 49.9 km apart", async () => {
    expectLengthM(await findRoute([trail], [0, 0], [0, 49_900]), 49_900);
  });

  it("reports ends that are 50.1 km apart as too far", async () => {
    await expect(findRoute([trail], [0, 0], [0, 50_100])).rejects.toMatchObject({ failure: "tooFar" });
  });
});

describe("loading tiles", () => {
  function createObservedRouter(onTileRead: () => void = () => {}) {
    const region = createRegionTiles([longTrail, createWay({}, [0, 9000], [5000, 9000])]);
    const readTile = jest.fn<ReturnType<RegionTiles["readTile"]>, Parameters<RegionTiles["readTile"]>>((address) => {
      onTileRead();
      return region.readTile(address);
    });
    return { readTile, ...createRouter([{ ...region, readTile }]) };
  }

  it("reads only the tiles along the way", async () => {
    const { routeLongTrail, readTile } = createObservedRouter();

    await routeLongTrail();

    expect(readTile).toHaveBeenCalledTimes(5);
  });

  it("reads no tile for a repeated request", async () => {
    const { routeLongTrail, readTile } = createObservedRouter();
    await routeLongTrail();
    readTile.mockClear();

    await routeLongTrail();

    expect(readTile).not.toHaveBeenCalled();
  });

  it("evicts the tiles of a deleted region", async () => {
    const { routeLongTrail, store } = createObservedRouter();
    await routeLongTrail();

    store.set(installedRegionsAtom, []);

    await expect(routeLongTrail()).rejects.toMatchObject({ failure: "noRoute" });
  });

  it("gives concurrent requests the same route", async () => {
    const { routeLongTrail } = createObservedRouter();

    const [firstRoute, secondRoute] = await Promise.all([routeLongTrail(), routeLongTrail()]);

    expect(secondRoute).toEqual(firstRoute);
  });

  it("yields to the event loop after each 16 ms of work", async () => {
    const { routeLongTrail, clock } = createObservedRouter(() => clock.advanceTime(16));
    const yieldToEventLoop = jest.spyOn(clock, "yieldToEventLoop");

    await routeLongTrail();

    expect(yieldToEventLoop).toHaveBeenCalledTimes(5);
  });

  it("reads no further tile once it is cancelled", async () => {
    const controller = new AbortController();
    const { routeLongTrail, readTile } = createObservedRouter(() => controller.abort());

    await expect(routeLongTrail(controller.signal)).rejects.toMatchObject({ name: "AbortError" });
    expect(readTile).toHaveBeenCalledTimes(1);
  });
});
