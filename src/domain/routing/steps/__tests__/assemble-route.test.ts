import { sum } from "d3-array";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { fc } from "@test/seeded-properties";
import { assembleRoute } from "../assemble-route";
import { classifyTurn } from "../classify-turn";
import { createRawRoute, type Leg, START } from "./raw-route-fixtures";

function assembleSteps(firstLegM: number, ...legs: Leg[]) {
  const rawRoute = createRawRoute(firstLegM, legs);
  return assembleRoute(rawRoute, START, rawRoute.end).steps;
}

function listManeuvers(firstLegM: number, ...legs: Leg[]) {
  return assembleSteps(firstLegM, ...legs).map(({ maneuver }) => maneuver);
}

it.each([
  [24, "continue"],
  [25, "slightRight"],
  [-49, "slightLeft"],
  [-50, "left"],
  [130, "sharpRight"],
  [-170, "uTurn"],
])("classifies a turn of %i° as %s", (turnDeg, expectedManeuver) => {
  expect(classifyTurn(turnDeg)).toBe(expectedManeuver);
});

describe("condensing", () => {
  it("puts a turn at the end of the step that leads to it", () => {
    expect(assembleSteps(100, { turnDeg: -90, lengthM: 50, name: "Mikonkatu" })[0]).toMatchObject({
      maneuver: "left",
      name: "Mikonkatu",
      endIndex: 1,
      distanceM: expect.closeTo(100, 0),
      maneuverBearingDeg: expect.closeTo(-90, 0),
    });
  });

  it("gives no instruction for a bend", () => {
    expect(listManeuvers(100, { turnDeg: 150, lengthM: 100, isBend: true })).toEqual(["arrive"]);
  });

  it.each([
    [19, ["arrive"]],
    [21, ["left", "right", "arrive"]],
  ])("condenses opposite turns %i m apart into the steps %j", (lengthM, expectedManeuvers) => {
    expect(listManeuvers(100, { turnDeg: -90, lengthM }, { turnDeg: 90, lengthM: 100 })).toEqual(expectedManeuvers);
  });

  it("merges two close half turns into one turn onto the last street", () => {
    const steps = assembleSteps(100, { turnDeg: 45, lengthM: 8 }, { turnDeg: 45, lengthM: 100, name: "Bulevardi" });

    expect(steps).toMatchObject([{ maneuver: "right", name: "Bulevardi" }, { maneuver: "arrive" }]);
  });

  it("keeps the stairs of a merged turn", () => {
    const legs: Leg[] = [
      { turnDeg: 90, lengthM: 5 },
      { turnDeg: 0, lengthM: 50, maneuver: "stairs" },
    ];

    expect(listManeuvers(100, ...legs)).toEqual(["stairs", "arrive"]);
  });

  it("keeps the side of a fork at which the route runs straight", () => {
    expect(listManeuvers(100, { turnDeg: 2, lengthM: 100, maneuver: "keepLeft" })).toEqual(["keepLeft", "arrive"]);
  });

  it("tells only the side of a turn at which the line barely bends", () => {
    expect(listManeuvers(100, { turnDeg: 12, lengthM: 100, maneuver: "right" })).toEqual(["keepRight", "arrive"]);
  });

  it("announces a change of name", () => {
    expect(listManeuvers(100, { turnDeg: 0, lengthM: 100, name: "Bulevardi" })).toEqual(["continue", "arrive"]);
  });

  it("does not announce the same street again after an unnamed crossing", () => {
    const legs = [
      { turnDeg: 0, lengthM: 30 },
      { turnDeg: 0, lengthM: 100, name: "Kaivokatu" },
    ];

    expect(listManeuvers(100, ...legs)).toEqual(["arrive"]);
  });

  it("keeps a turn in position when the name changes just before it", () => {
    const steps = assembleSteps(100, { turnDeg: 0, lengthM: 15, name: "Bulevardi" }, { turnDeg: 90, lengthM: 100 });

    expect(steps[0]).toMatchObject({ maneuver: "right", distanceM: expect.closeTo(115, 0) });
  });

  it("measures a turn across the antimeridian", () => {
    const start = { lat: -16.8, lon: 179.99995 };
    const rawRoute = createRawRoute(100, [{ turnDeg: 90, lengthM: 100 }], start);

    expect(assembleRoute(rawRoute, start, rawRoute.end).steps[0]?.maneuverBearingDeg).toBeCloseTo(90, 0);
  });
});

describe("off-path legs", () => {
  const rawRoute = createRawRoute(100, []);

  it("extends the last step to a destination 19 m from the way", () => {
    const { steps } = assembleRoute(rawRoute, START, offsetCoordinates(rawRoute.end, 19, 90));

    expect(steps).toMatchObject([{ maneuver: "arrive", isOffPath: false, distanceM: expect.closeTo(119, 0) }]);
  });

  it("adds a last leg to a destination 21 m from the way", () => {
    expect(assembleRoute(rawRoute, START, offsetCoordinates(rawRoute.end, 21, 90)).steps).toMatchObject([
      { maneuver: "leavePath", isOffPath: false, maneuverBearingDeg: expect.closeTo(90, 0) },
      { maneuver: "arrive", isOffPath: true, distanceM: expect.closeTo(21, 0) },
    ]);
  });

  it("adds a first leg from a start 31 m from the way", () => {
    expect(assembleRoute(rawRoute, offsetCoordinates(START, 31, 90), rawRoute.end).steps).toMatchObject([
      { maneuver: "right", name: "Kaivokatu", isOffPath: true, endIndex: 1, distanceM: expect.closeTo(31, 0) },
      { maneuver: "arrive", isOffPath: false, endIndex: 2 },
    ]);
  });

  it("goes straight when the ends are closer to each other than to the way", () => {
    const { steps } = assembleRoute(
      rawRoute,
      offsetCoordinates(START, 500, 90),
      offsetCoordinates(rawRoute.end, 500, 90),
    );

    expect(steps).toMatchObject([{ maneuver: "arrive", isOffPath: true, distanceM: expect.closeTo(100, 0) }]);
  });

  it("allows 20 minutes for an off-path kilometre", () => {
    const { durationMs } = assembleRoute(rawRoute, START, offsetCoordinates(rawRoute.end, 1000, 90));

    expect(durationMs / 60_000).toBeCloseTo(20);
  });
});

describe("any route", () => {
  const legsArbitrary = fc.array(fc.record({ turnDeg: fc.integer({ min: -179, max: 179 }), lengthM: fc.nat(60) }));
  const routeArbitrary = fc.tuple(legsArbitrary, fc.nat(80), fc.nat(80)).map(([routeLegs, startGapM, endGapM]) => {
    const rawRoute = createRawRoute(21, routeLegs);
    const to = offsetCoordinates(rawRoute.end, endGapM, 0);
    return { to, ...assembleRoute(rawRoute, offsetCoordinates(START, startGapM, 90), to) };
  });

  it("has no leg under 20 m, unless it is that short itself", () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, totalM }) =>
        expect(steps.filter((step) => step.distanceM < Math.min(20, totalM))).toEqual([]),
      ),
    );
  });

  it("has steps that add up to totalM", () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, totalM }) =>
        expect(sum(steps, (step) => step.distanceM)).toBeCloseTo(totalM),
      ),
    );
  });

  it("has steps that add up to durationMs", () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, durationMs }) =>
        expect(sum(steps, (step) => step.durationMs)).toBeCloseTo(durationMs, 0),
      ),
    );
  });

  it("arrives at the end of its polyline, at the destination", () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, polyline, to }) =>
        expect(steps.at(-1)).toMatchObject({
          maneuver: "arrive",
          endIndex: polyline.length - 1,
          endLat: expect.closeTo(to.lat, 4),
        }),
      ),
    );
  });
});
