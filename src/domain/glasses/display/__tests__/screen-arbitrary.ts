import type { Directions } from "@/domain/navigation/directions";
import type { Maneuver } from "@/domain/routing/route";
import { settingsSchema } from "@/domain/settings/settings";
import { en } from "@/i18n/locales/en";
import { fc } from "@test/seeded-properties";
import { createScreen } from "./create-screen";

/** Draws `min` and `max`, which have the longest texts, as often as all other values together. */
function createIntegerArbitrary(min: number, max: number) {
  return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
}

const arrowDeg = createIntegerArbitrary(-180, 179);
const stepDistanceM = fc.oneof(fc.nat(2000), fc.nat(200_000), createIntegerArbitrary(0, 20_000_000));

const directions: fc.Arbitrary<Directions | null> = fc.oneof(
  fc.constant(null),
  fc.record({ kind: fc.constantFrom("noFix", "arrived") }),
  fc.record({
    kind: fc.constant("turn"),
    maneuver: fc.constantFrom(...(Object.keys(en.glasses.display.maneuvers) as Maneuver[])),
    arrowDeg,
    distToStepM: stepDistanceM,
    instruction: fc.constant(""),
    name: fc.oneof(fc.constantFrom(null, "Äteritsiputeritsipuolilautatsijänkä", "W".repeat(60)), fc.string()),
    exitNumber: fc.option(fc.nat(12)),
  }),
  fc.record({
    kind: fc.constantFrom("offRoute", "wrongWay", "straightLine", "alongLine"),
    bearingDeg: fc.nat(359),
    arrowDeg: fc.option(arrowDeg, { freq: 2 }),
    distanceM: stepDistanceM,
    instruction: fc.constant(""),
  }),
);

/** Every display, in every unit and language, from the Dead Sea to an airliner and from a stroll to a thru-hike. */
export const screenArbitrary = fc
  .record({
    directions,
    language: fc.constantFrom("en", "fi"),
    fix: fc.option(
      fc.record({
        altM: fc.option(createIntegerArbitrary(-430, 13_000)),
        speedMps: fc.option(createIntegerArbitrary(0, 300)),
        courseDeg: fc.option(fc.nat(359)),
      }),
    ),
    trip: fc.record({
      state: fc.constantFrom("running", "paused"),
      distanceM: createIntegerArbitrary(0, 20_000_000),
      movingMs: createIntegerArbitrary(0, 999 * 3_600_000),
    }),
    settings: fc.record({
      speedUnit: fc.constantFrom(...settingsSchema.shape.speedUnit.options),
      courseUnit: fc.constantFrom(...settingsSchema.shape.courseUnit.options),
      altitudeUnit: fc.constantFrom(...settingsSchema.shape.altitudeUnit.options),
    }),
  })
  .map(createScreen);
