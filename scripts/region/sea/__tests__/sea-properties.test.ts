import { pairs, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { isPointInPolygon } from "geolib";
import { fc } from "@test/seeded-properties";
import { getSignedAreaDeg2, isRing, type Line, type Position } from "../line";
import { createGridSea, getArea, getSurface, GRID_SIZE } from "./sea-fixtures";

const isOnGrid = (position: Position) => position.every((coordinate) => coordinate >= 0 && coordinate <= GRID_SIZE);

function createPositionArbitrary(min: number, max: number) {
  return fc.tuple(fc.integer({ min, max }), fc.integer({ min, max }));
}

/** Anticlockwise and star-shaped, so it never crosses itself. */
function createIsland([[x, y], radii]: [Position, number[]]): Line {
  const ring = radii.map((radius, index): Position => {
    const angleRad = (2 * Math.PI * index) / radii.length;
    return [x + radius * Math.cos(angleRad), y + radius * Math.sin(angleRad)];
  });
  return [...ring, ...ring.slice(0, 1)];
}

function splitIntoShuffledWays(line: Line, seed: number): Line[] {
  return shuffler(randomLcg(seed))(pairs(line));
}

/** An island that may cross the edge many times. */
const islandArbitrary = fc
  .tuple(createPositionArbitrary(0, GRID_SIZE), fc.array(fc.integer({ min: 5, max: 90 }), { minLength: 8 }))
  .map(createIsland)
  .filter((island) => island.some((position) => position.every((value) => value > 1 && value < GRID_SIZE - 1)));

/** Off the integer grid, so that it is never on a coastline. */
const probeArbitrary = createPositionArbitrary(0, GRID_SIZE - 1).map(([x, y]): Position => [x + 0.371, y + 0.613]);

it("covers exactly what is outside an island, in whatever order its ways come", () => {
  fc.assert(
    fc.property(islandArbitrary, fc.nat(), probeArbitrary, (island, seed, probe) => {
      const sea = createGridSea(splitIntoShuffledWays(island, seed));

      expect(getSurface(sea, probe)).toBe(isPointInPolygon(probe, island) ? "land" : "sea");
    }),
    { numRuns: 500 },
  );
});

it("swaps land and sea when the coastline is reversed", () => {
  fc.assert(
    fc.property(islandArbitrary, (island) => {
      const reversedIsland = [...island].reverse();

      expect(getArea(createGridSea([island])) + getArea(createGridSea([reversedIsland]))).toBeCloseTo(GRID_SIZE ** 2);
    }),
  );
});

it("keeps land and sea on their sides of a coast that lacks some ways and all nodes outside the bounds", () => {
  const nodeArbitrary = fc.record({ y: fc.integer({ min: 48, max: 52 }), isBeforeGap: fc.boolean() });
  fc.assert(
    fc.property(fc.array(nodeArbitrary, { minLength: 24, maxLength: 24 }), probeArbitrary, (nodes, [probeX]) => {
      const coast = nodes.map(({ y }, index): Position => [index * 5 - 7, y]).filter(isOnGrid);
      const sea = createGridSea(pairs(coast).filter((_, index) => index % 4 !== 3 || !nodes[index]?.isBeforeGap));

      expect([getSurface(sea, [probeX, 45]), getSurface(sea, [probeX, 55])]).toEqual(["sea", "land"]);
    }),
  );
});

it("gives closed rings, of which only the first is anticlockwise, for ways that cross and branch", () => {
  const coarsePositionArbitrary = createPositionArbitrary(-1, 6).map(([x, y]): Position => [x * 20, y * 20]);
  fc.assert(
    fc.property(fc.array(fc.array(coarsePositionArbitrary, { minLength: 2 })), (ways) => {
      const invalidRings = createGridSea(ways).flatMap((polygon) =>
        polygon.filter((ring, index) => !isRing(ring) || Math.sign(getSignedAreaDeg2(ring)) !== (index === 0 ? 1 : -1)),
      );

      expect(invalidRings).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
