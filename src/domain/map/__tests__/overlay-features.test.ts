import type { Polygon } from "geojson";
import { getDistanceM } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { createFix } from "@dev/trip/synthetic-fixes";
import { createLineFeatures, createPositionFeatures } from "../overlay-features";

function listPositionParts(fix: Fix, isLive: boolean) {
  return createPositionFeatures(fix, isLive).features.map(({ properties }) => properties);
}

it("draws a short line across the antimeridian", () => {
  const { features } = createLineFeatures([[179.999, -179.999].map((lon) => ({ lat: 0, lon }))]);

  expect(features[0]?.geometry).toHaveProperty("coordinates.1.0", expect.closeTo(180.001, 6));
});

it("leaves out a segment of one point", () => {
  expect(createLineFeatures([[{ lat: 60, lon: 24 }]]).features).toEqual([]);
});

it("draws the accuracy as a circle of radius hAccM", () => {
  const fix = createFix({ hAccM: 25 });

  const circle = createPositionFeatures(fix, true).features[0]?.geometry as Polygon;
  const radiiM = circle.coordinates.flat().map(([lon = 0, lat = 0]) => Math.round(getDistanceM(fix, { lat, lon })));

  expect(new Set(radiiM)).toEqual(new Set([25]));
});

it("draws a course of due north", () => {
  expect(listPositionParts(createFix({ courseDeg: 0 }), true)).toContainEqual({ part: "course", courseDeg: 0 });
});

it("draws no arrow when the course is unknown", () => {
  expect(listPositionParts(createFix({ courseDeg: null }), true)).toEqual([{ part: "accuracy" }, { part: "dot" }]);
});

it("draws only a stale dot for a fix that is not live", () => {
  expect(listPositionParts(createFix({ courseDeg: 90 }), false)).toEqual([{ part: "stale-dot" }]);
});
