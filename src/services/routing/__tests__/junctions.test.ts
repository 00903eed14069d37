import { createWay, findRoute, listInstructions, type Position } from "./test-map";

/** The instructions before arrival, for a walk that starts 200 m south of the junction at the origin. */
async function listTurns(features: GeoJSON.Feature[], to: Position): Promise<string[]> {
  return listInstructions(await findRoute(features, [0, -200], to)).slice(0, -1);
}

const approach = createWay({}, [0, -200], [0, 0]);

it("gives no instruction for switchbacks", async () => {
  const switchbacks = [createWay({}, [0, 0], [80, 15], [0, 30]), createWay({}, [0, 30], [80, 45], [0, 60])];

  expect(await listTurns([approach, ...switchbacks], [0, 60])).toEqual([]);
});

it("gives no instruction for going straight over a crossing", async () => {
  const ways = [approach, createWay({}, [0, 0], [0, 200]), createWay({}, [-100, 0], [0, 0], [100, 0])];

  expect(await listTurns(ways, [0, 200])).toEqual([]);
});

it("names the street at a turn", async () => {
  const street = createWay({ highway: "residential", name: "Mikonkatu" }, [-100, 0], [0, 0], [100, 0]);

  expect(await listTurns([approach, street], [-100, 0])).toEqual(["Turn left onto Mikonkatu"]);
});

it("names an unnamed path after its waymarked trail", async () => {
  const trail = createWay({ trail_name: "Karhunkierros" }, [-100, 0], [0, 0], [100, 0]);

  expect(await listTurns([approach, trail], [100, 0])).toEqual(["Turn right onto Karhunkierros"]);
});

describe("an unnamed footway", () => {
  const footway = createWay({ highway: "footway" }, [-100, 0], [0, 0], [100, 0]);
  const streetTags = { highway: "residential", name: "Bulevardi" };

  it("takes the name of the street beside it", async () => {
    const street = createWay(streetTags, [-100, 10], [100, 10]);

    expect(await listTurns([approach, footway, street], [100, 0])).toEqual(["Turn right onto Bulevardi"]);
  });

  it("does not take the name of a street at right angles", async () => {
    const street = createWay(streetTags, [20, 5], [20, 100]);

    expect(await listTurns([approach, footway, street], [100, 0])).toEqual(["Turn right"]);
  });
});

it.each<[Position, string]>([
  [[-30, 100], "Keep left"],
  [[30, 100], "Keep right"],
])("tells the side of a fork towards %j", async (to, instruction) => {
  const fork = [createWay({}, [0, 0], [-30, 100]), createWay({}, [0, 0], [30, 100])];

  expect(await listTurns([approach, ...fork], to)).toEqual([instruction]);
});

it("gives no instruction where two pavements fork and stay side by side", async () => {
  const pavements = [-3, 3].map((eastM) => createWay({ highway: "footway" }, [0, 0], [eastM, 10], [eastM, 100]));

  expect(await listTurns([approach, ...pavements], [3, 100])).toEqual([]);
});

it("warns of a fork whose other branch is too difficult", async () => {
  const fork = [createWay({}, [0, 0], [-30, 100]), createWay({ sac_scale: "alpine_hiking" }, [0, 0], [0, 100])];

  expect(await listTurns([approach, ...fork], [-30, 100])).toEqual(["Keep left"]);
});

it("gives no instruction for a road's bend at which a path branches off", async () => {
  const road = createWay({ highway: "tertiary", name: "Bergstrasse" }, [0, -200], [0, 0], [200, 0]);

  expect(await listTurns([road, createWay({}, [0, 0], [0, 100])], [200, 0])).toEqual([]);
});

it("announces a flight of steps", async () => {
  expect(await listTurns([approach, createWay({ highway: "steps" }, [0, 0], [0, 40])], [0, 40])).toEqual([
    "Take the steps",
  ]);
});

it("does not announce a doorstep", async () => {
  const ways = [approach, createWay({ highway: "steps" }, [0, 0], [0, 2]), createWay({}, [0, 2], [0, 100])];

  expect(await listTurns(ways, [0, 100])).toEqual([]);
});
