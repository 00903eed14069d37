import { createThumbnailPath, getThumbnailEnd } from "../thumbnail";

function drawLine(...positions: [lat: number, lon: number][]): string {
  return createThumbnailPath([positions.map(([lat, lon]) => ({ lat, lon }))]);
}

it("centres a northward line, with north at the top", () => {
  expect(drawLine([60, 25], [60.01, 25])).toBe("M50,100L50,0");
});

it("keeps proportions where a degree of longitude is half a degree of latitude", () => {
  expect(drawLine([60, 25], [60.01, 25.01])).toBe("M25,100L75,0");
});

it("crosses the antimeridian the short way", () => {
  expect(drawLine([0, 179.999], [0.002, -179.999])).toBe("M0,100L100,0");
});

it("draws a trace that never moved as a dot in the centre", () => {
  expect(drawLine([60, 25], [60, 25])).toBe("M50,50L50,50");
});

it("finds the end of a path", () => {
  expect(getThumbnailEnd("M0,100L40,60M45,55L100,7")).toEqual({ x: 100, y: 7 });
});
