import { max, range } from "d3-array";
import type { Line, Position } from "../line";
import { createGridSea, getArea, getSurface } from "./sea-fixtures";

const ISLAND = "40,60 50,60 50,70 40,70 40,60";

function parseWay(text: string): Line {
  return text.split(" ").map((pair) => pair.split(",").map(Number) as Position);
}

const createSea = (...ways: string[]) => createGridSea(ways.map(parseWay));

describe("a complete coastline", () => {
  it("gives an inland extract no sea", () => {
    expect(createSea()).toEqual([]);
  });

  it("gives no sea when it passes outside the bounds", () => {
    expect(createSea("-10,-5 110,-5")).toEqual([]);
  });

  it.each<[string, string, Position, Position]>([
    ["east", "-10,50 110,50", [50, 10], [50, 90]],
    ["west", "110,50 -10,50", [50, 90], [50, 10]],
    ["north", "50,-10 50,110", [90, 50], [10, 50]],
    ["south", "50,110 50,-10", [10, 50], [90, 50]],
  ])("has the sea on its right when it runs %s", (_direction, way, rightPosition, leftPosition) => {
    const sea = createSea(way);

    expect([getSurface(sea, rightPosition), getSurface(sea, leftPosition)]).toEqual(["sea", "land"]);
  });

  it("encloses a bay that opens to one edge", () => {
    expect(getArea(createSea("40,-10 40,20 50,20 50,-10"))).toBeCloseTo(200);
  });

  it("is closed around all four corners for a cape", () => {
    expect(getArea(createSea("50,-10 50,20 40,20 40,-10"))).toBeCloseTo(9800);
  });

  it("encloses a strait between two shores", () => {
    expect(getArea(createSea("-10,60 110,60", "110,40 -10,40"))).toBeCloseTo(2000);
  });

  it("makes an island a hole in the sea", () => {
    const ringCounts = createSea("110,50 -10,50", ISLAND).map((polygon) => polygon.length);

    expect(ringCounts).toEqual([2]);
  });

  it("surrounds an island that has no mainland with sea", () => {
    expect(getArea(createSea(ISLAND))).toBeCloseTo(9900);
  });

  it("surrounds an enclosed sea with land, although it has an island", () => {
    expect(getArea(createSea("30,50 30,80 60,80 60,50 30,50", ISLAND))).toBeCloseTo(800);
  });

  it("is joined although its ways meet exactly on the edge", () => {
    expect(getArea(createSea("50,40 100,40", "100,40 110,40", "-10,40 0,40", "0,40 50,40"))).toBeCloseTo(4000);
  });

  it("gives no sea when it only touches the bounds from outside", () => {
    expect(createSea("40,-10 50,0 60,-10")).toEqual([]);
  });
});

describe("an incomplete coastline", () => {
  it("continues to the nearest edges", () => {
    expect(getArea(createSea("10,30 40,30 40,5"))).toBeCloseTo(1200);
  });

  it("continues to a farther edge rather than across an island", () => {
    const sea = createSea("20,30 60,30 60,-10", "5,25 10,25 10,35 5,35 5,25");

    expect(getArea(sea)).toBeCloseTo(1200);
  });

  it("is joined across a missing way", () => {
    expect(getArea(createSea("-10,40 45,40", "55,40 110,40"))).toBeCloseTo(4000);
  });

  it.each([
    { gapM: 4990, expectedSurface: "sea" },
    { gapM: 5010, expectedSurface: "land" },
  ])("has $expectedSurface off a gap of $gapM m", ({ gapM, expectedSurface }) => {
    const metresPerUnit = 111.195;
    const sea = createSea("-10,25 27,25", `${27 + gapM / metresPerUnit},25 110,25`);

    expect(getSurface(sea, [50, 10])).toBe(expectedSurface);
  });

  it("closes an island that lacks a way", () => {
    expect(getArea(createSea("110,50 -10,50", "40,60 50,60 50,70 40,70"))).toBeCloseTo(4900);
  });

  it("does not close its only line into an island, which would classify the mainland as sea", () => {
    expect(getSurface(createSea("40,30 45,25 50,30"), [50, 80])).toBe("land");
  });

  it("ignores a short line that contradicts a long one", () => {
    const reversedCape = "40,-10 40,20 50,20 50,-10";

    expect(getArea(createSea("-10,50 110,50", reversedCape))).toBeCloseTo(5000);
  });
});

describe("a coastline of 10,000 vertices", () => {
  const zigzag = range(10_001).map((index): Position => [index / 100, 40 + (index % 2) / 50]);
  const sea = createGridSea([zigzag]);

  it("is divided into polygons of at most 2,000 vertices", () => {
    expect(max(sea, (polygon) => polygon.flat().length)).toBeLessThanOrEqual(2000);
  });

  it("keeps its area when it is divided", () => {
    expect(getArea(sea)).toBeCloseTo(4001);
  });
});
