import { offsetCoordinates } from "@/domain/geo/coordinates";
import { assembleRoute } from "../assemble-route";
import { createRawRoute, type Leg, START } from "./raw-route-fixtures";

const RIGHT_TURN: Leg = { turnDeg: 90, lengthM: 100, name: "Bulevardi" };
const FERRY: Leg = { turnDeg: 0, lengthM: 900, maneuver: "ferry" };
const SOUTH_OF_START = offsetCoordinates(START, 50, 180);

function assembleTwoLegs(firstLegM: number, leg: Leg, from = START) {
  const rawRoute = createRawRoute(firstLegM, [leg]);
  return assembleRoute(rawRoute, from, rawRoute.end);
}

it.each([
  [4, undefined],
  [6, "right"],
  [19, "right"],
  [21, undefined],
])("gives a turn %i m from the start the startTurn %s", (firstLegM, expectedManeuver) => {
  expect(assembleTwoLegs(firstLegM, RIGHT_TURN).startTurn?.maneuver).toBe(expectedManeuver);
});

it("starts on the street that follows a junction at the start", () => {
  expect(assembleTwoLegs(4, RIGHT_TURN).startName).toBe("Bulevardi");
});

it("keeps a ferry however near the start it is", () => {
  expect(assembleTwoLegs(1, FERRY).startTurn?.maneuver).toBe("ferry");
});

it("gives no instruction for a change of name just after the start", () => {
  expect(assembleTwoLegs(10, { ...RIGHT_TURN, turnDeg: 0 }).startTurn).toBeNull();
});

it("merges the end of an off-path first leg with a turn just after it", () => {
  const { steps } = assembleTwoLegs(15, RIGHT_TURN, SOUTH_OF_START);

  expect(steps[0]).toMatchObject({ maneuver: "right", name: "Bulevardi", isOffPath: true });
});

it("keeps a ferry just after an off-path first leg", () => {
  expect(assembleTwoLegs(15, FERRY, SOUTH_OF_START).steps[0]).toMatchObject({ maneuver: "ferry", isOffPath: true });
});

it("keeps a turn near the way's end when the destination is over 20 m beyond the turn", () => {
  const rawRoute = createRawRoute(100, [{ turnDeg: 90, lengthM: 15 }]);

  const { steps } = assembleRoute(rawRoute, START, offsetCoordinates(rawRoute.end, 6, 90));

  expect(steps).toMatchObject([{ maneuver: "right" }, { maneuver: "arrive" }]);
});
