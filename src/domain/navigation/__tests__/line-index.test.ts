import { min, range } from "d3-array";
import { createVertices, getLastVertex, getSegmentLengthM, interpolateVertex } from "@/domain/geo/line";
import { type Offset, toCoordinates } from "@dev/navigation/simulate-guidance";
import { fc } from "@test/seeded-properties";
import { createLineIndex } from "../line-index";

const metresArbitrary = fc.integer({ min: -60, max: 60 });
const offsetArbitrary = fc.tuple(metresArbitrary, metresArbitrary);

function createRandomWalk(moves: Offset[]) {
  let [x, y] = [0, 0];
  return createVertices(moves.map(([eastM, northM]) => toCoordinates([(x += eastM), (y += northM)])));
}

it("finds the distance that sampling the whole line finds", () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(offsetArbitrary, fc.constant<Offset>([0, 0])), { minLength: 2, maxLength: 60, size: "max" }),
      offsetArbitrary,
      (moves, offset) => {
        const vertices = createRandomWalk(moves);
        const position = toCoordinates(offset);
        const sampledDistancesM = range(getLastVertex(vertices).progressM + 1).map((progressM) =>
          getSegmentLengthM(position, interpolateVertex(vertices, progressM)),
        );
        const expectedM = min(sampledDistancesM) ?? NaN;
        const { findProjections, findNearestProjections } = createLineIndex(vertices);

        for (const projections of [findNearestProjections(position), findProjections(position, expectedM + 1)]) {
          expect(min(projections, ({ offsetM }) => offsetM)).toBeCloseTo(expectedM, -0.1);
        }
      },
    ),
    { numRuns: 50 },
  );
});

it("gives one projection for each pass", () => {
  const vertices = createVertices([...range(0, 200, 10), ...range(200, -1, -10)].map((y) => toCoordinates([0, y])));

  const projections = createLineIndex(vertices).findProjections(toCoordinates([5, 75]), 40);

  expect(projections.map(({ progressM }) => Math.round(progressM))).toEqual([75, 325]);
});
