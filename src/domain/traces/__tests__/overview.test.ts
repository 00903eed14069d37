import { range } from "d3-array";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import { createTracePoint } from "@test/create-trace-point";
import { fc } from "@test/seeded-properties";
import { createOverviewBuilder, MAX_OVERVIEW_VERTEX_COUNT } from "../overview";

const ORIGIN = { lat: 68.4, lon: 23.6 };

type Position = [xM: number, yM: number, segment?: number];

/** The `seq` of each vertex that is kept, by segment. */
function getKeptSeqs(positions: Position[], pageSize = 250): number[][] {
  const points = positions.map(([x, y, segment = 0], seq) =>
    createTracePoint({ seq, segment, ...unprojectFromPlane(ORIGIN, { x, y }) }),
  );
  const builder = createOverviewBuilder();
  for (const offset of range(0, points.length, pageSize)) builder.addPoints(points.slice(offset, offset + pageSize));
  return builder.getSegments().map((segment) => segment.map(({ seq }) => seq));
}

it("keeps a corner and drops the points along straight legs", () => {
  const positions = range(21).map((index): Position => [Math.min(index, 10) * 10, Math.max(index - 10, 0) * 10]);

  expect(getKeptSeqs(positions)).toEqual([[0, 10, 20]]);
});

it("keeps the gap between two segments", () => {
  const positions = range(6).map((index): Position => [index * 10, 0, index < 3 ? 0 : 1]);

  expect(getKeptSeqs(positions).map(String)).toEqual(["0,2", "3,5"]);
});

it("continues a segment across pages", () => {
  const positions = range(6).map((index): Position => [index * 10, 0]);

  expect(getKeptSeqs(positions, 2)).toHaveLength(1);
});

it("keeps a 500 m detour of a trace that exceeds the vertex limit", () => {
  const positions = range(10_000).map((index): Position => [index * 10, index === 4321 ? 500 : (index % 2) * 8]);

  expect(getKeptSeqs(positions).flat()).toContain(4321);
});

it("stays within the vertex limit whatever the shape and the number of segments", () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 2000 }), fc.constantFrom(1, 2, 7, 5000), (amplitudeM, segmentLength) => {
      const positions = range(5000).map((index): Position => [
        index * 5,
        amplitudeM * Math.sin(index),
        Math.floor(index / segmentLength),
      ]);

      expect(getKeptSeqs(positions).flat().length).toBeLessThanOrEqual(MAX_OVERVIEW_VERTEX_COUNT);
    }),
    { numRuns: 10 },
  );
});
