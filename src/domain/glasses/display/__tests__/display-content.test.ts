import { HOUR_MS } from "@/domain/units/durations";
import { getScreenTexts } from "../glasses-screen";
import { createScreen, OFF_ROUTE, RIGHT_TURN, type ScreenOptions } from "./create-screen";

function getText(options?: ScreenOptions): string {
  return getScreenTexts(createScreen(options)).join(" ");
}

function getSymbolPaths(options: ScreenOptions) {
  return createScreen(options).flatMap((element) =>
    element.kind === "polyline" && element.thickness > 2 ? [element.points] : [],
  );
}

/** The direction of the last segment of the arrow's shaft, from straight ahead. */
function getArrowDeg(options: ScreenOptions): number {
  const [start, tip] = getSymbolPaths(options)[0]?.slice(-2) ?? [];
  return start && tip ? Math.round((Math.atan2(tip.x - start.x, start.y - tip.y) * 180) / Math.PI) : NaN;
}

describe("the data display", () => {
  it("shows altitude, course, speed, distance and duration", () => {
    expect(getText()).toBe("Altitude Course 2,108 m 142 4.6 km/h 3.41 km 3:12 :40");
  });

  it("uses the user's units", () => {
    const settings = { speedUnit: "mph", altitudeUnit: "ft", courseUnit: "compassPoints" } as const;

    expect(getText({ settings })).toContain("6,916 ft SE 2.9 mph 2.12 mi");
  });

  it("uses Finnish words and numbers", () => {
    expect(getText({ language: "fi", fix: { altM: -12 } })).toContain("Korkeus Suunta -12 m 142 4,6 km/h 3,41 km");
  });

  it("replaces live values but keeps totals without a fix", () => {
    expect(getText({ fix: null })).toContain("-- m -- -- km/h Waiting for GPS 3.41 km 3:12 :40");
  });

  it("marks a paused trip", () => {
    expect(getText({ trip: { state: "paused" } })).toContain("PAUSED");
  });

  it.each([
    [9990, "9.99 km"],
    [9996, "10.0 km"],
    [99_940, "99.9 km"],
    [99_960, "100 km"],
  ])("shows a distance of %d m in three digits", (distanceM, expectedText) => {
    expect(getText({ trip: { distanceM } })).toContain(expectedText);
  });

  it.each([
    [10 * HOUR_MS - 1, "9:59 :59"],
    [10 * HOUR_MS, "10:00 h"],
  ])("shows a duration of %d ms as %s", (movingMs, expectedText) => {
    expect(getText({ trip: { movingMs } })).toContain(expectedText);
  });
});

describe("the directions display", () => {
  it("shows the distance to the step, the instruction, the distance travelled and the speed", () => {
    expect(getText({ directions: RIGHT_TURN })).toBe("80 m Right: Mikonkatu 3.41 km 4.6 km/h");
  });

  it("shows a driving speed in whole units", () => {
    expect(getText({ directions: RIGHT_TURN, fix: { speedMps: 87.4 / 3.6 } })).toContain(" 87 km/h");
  });

  it.each([
    ["sharpLeft", -135],
    ["left", -90],
    ["continue", 0],
    ["slightRight", 45],
    ["right", 90],
    ["uTurn", 180],
  ] as const)("points the arrow of %s at %d°", (maneuver, arrowDeg) => {
    expect(getArrowDeg({ directions: { ...RIGHT_TURN, maneuver, arrowDeg } })).toBe(arrowDeg);
  });

  it("points left at a left fork that bends right", () => {
    expect(getArrowDeg({ directions: { ...RIGHT_TURN, maneuver: "keepLeft", arrowDeg: 8 } })).toBe(-45);
  });

  it("shows only the name when the whole instruction does not fit", () => {
    expect(getText({ directions: { ...RIGHT_TURN, name: "Pohjoisesplanadi" } })).toContain("m Pohjoisesplanadi 3.41");
  });

  it.each(["Невский проспект", "25ης Μαρτίου"])("leaves out %s, which has no ASCII form", (name) => {
    expect(getText({ directions: { ...RIGHT_TURN, name } })).toContain("m Right 3.41");
  });

  it("prefers the exit number of a roundabout to a long name", () => {
    const directions = { ...RIGHT_TURN, maneuver: "roundabout", exitNumber: 3, name: "Mannerheimintie" } as const;

    expect(getText({ directions })).toContain("m Exit 3 3.41");
  });

  it("shows the error and the distance to the route when off route", () => {
    expect(getText({ directions: OFF_ROUTE })).toContain("60 m OFF ROUTE");
  });

  it("shows a warning for wrongWay directions", () => {
    expect(getText({ directions: { ...OFF_ROUTE, kind: "wrongWay" } })).toContain("WRONG WAY");
  });

  it("points back to the route when off route", () => {
    expect(getArrowDeg({ directions: OFF_ROUTE })).toBe(-90);
  });

  it("keeps the corrective arrow still under course noise", () => {
    expect(createScreen({ directions: { ...OFF_ROUTE, arrowDeg: -84 } })).toEqual(
      createScreen({ directions: OFF_ROUTE }),
    );
  });

  it("replaces the corrective arrow with a compass point while the course is unknown", () => {
    const options = { directions: { ...OFF_ROUTE, arrowDeg: null } };

    expect(getText(options)).toContain("WNW 60 m");
    expect(getSymbolPaths(options)).toEqual([]);
  });

  it("removes the arrow and its distance without a fix", () => {
    const options = { directions: RIGHT_TURN, fix: null };

    expect(getText(options)).toBe("-- m Waiting for GPS 3.41 km -- km/h");
    expect(getSymbolPaths(options)).toEqual([]);
  });

  it("keeps guiding while the trip is paused", () => {
    expect(getText({ directions: RIGHT_TURN, trip: { state: "paused" } })).toContain("80 m Right: Mikonkatu PAUSED");
  });

  it("shows the arrival even after the fix is lost", () => {
    expect(getText({ directions: { kind: "arrived" }, fix: null })).toContain("You have arrived");
  });
});
