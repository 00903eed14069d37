import { repairWays } from "../repair-ways";

/** A negative id stands for a node that the extract lacks. */
function createWay(wayId: number, tags: string, nodeIds: number[]): string {
  const nodeReferences = nodeIds.map((nodeId) => (nodeId < 0 ? `n${-nodeId}xy` : `n${nodeId}x24.9y60.1`));
  return `w${wayId} T${tags} N${nodeReferences.join()}`;
}

async function repairLines(lines: string[]): Promise<string[]> {
  const repairedLines: string[] = [];
  for await (const line of repairWays(lines)) repairedLines.push(line.trimEnd());
  return repairedLines;
}

it("leaves nodes, complete ways and relations unchanged", async () => {
  const lines = [
    "n1 T x24.9 y60.1",
    createWay(1, "highway=path", [1, 2]),
    createWay(2, "building=yes", [1, 2, 3, 1]),
    "r1 Ttype=route Mw1@",
  ];

  expect(await repairLines(lines)).toEqual(lines);
});

it("trims a path that leaves the extract", async () => {
  expect(await repairLines([createWay(1, "highway=path", [-1, 2, 3, -4])])).toEqual([
    createWay(1, "highway=path", [2, 3]),
  ]);
});

it("splits a path that leaves the extract and returns", async () => {
  expect(await repairLines([createWay(1, "highway=path", [1, 2, -3, 4, 5])])).toEqual([
    createWay(1, "highway=path", [1, 2]),
    createWay(2, "highway=path", [4, 5]),
  ]);
});

it("keeps the output sorted by giving new ways the ids after the last way", async () => {
  const lines = [createWay(1, "highway=path", [1, 2, -3, 4, 5]), createWay(7, "highway=path", [8, 9]), "r1 T Mw1@"];

  expect((await repairLines(lines)).map((line) => line.split(" ")[0])).toEqual(["w1", "w7", "w8", "r1"]);
});

it("closes an area whose first node is missing", async () => {
  expect(await repairLines([createWay(1, "natural=wood", [-1, 2, 3, 4, -1])])).toEqual([
    createWay(1, "natural=wood", [4, 2, 3, 4]),
  ]);
});

it.each([
  ["roundabout", "junction=roundabout,highway=primary"],
  ["island's coastline", "natural=coastline,place=island"],
])("leaves the gap in a clipped %s open", async (_description, tags) => {
  expect(await repairLines([createWay(1, tags, [-1, 2, 3, 4, -1])])).toEqual([createWay(1, tags, [2, 3, 4])]);
});

it("drops a way that has too few nodes left", async () => {
  expect(
    await repairLines([createWay(1, "highway=path", [1, -2]), createWay(2, "building=yes", [1, 2, -3, 1])]),
  ).toEqual([]);
});
