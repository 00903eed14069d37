import { i18n } from "@/i18n";
import { formatInstruction } from "../format-instruction";

type StepDescription = Parameters<typeof formatInstruction>[1];

const DEFAULT_STEP = {
  maneuver: "left",
  name: null,
  exitNumber: null,
  maneuverBearingDeg: 0,
  isOffPath: false,
} as const;
const PREVIOUS_NAME = "Kaivokatu";

describe.each<[Partial<StepDescription>, string, string]>([
  [{}, "Turn left", "Käänny vasemmalle"],
  [{ name: "Rue d'Ostende" }, "Turn left onto Rue d'Ostende", "Käänny vasemmalle: Rue d'Ostende"],
  [{ name: PREVIOUS_NAME }, "Turn left to stay on Kaivokatu", "Käänny vasemmalle, Kaivokatu jatkuu"],
  [{ maneuver: "continue", name: PREVIOUS_NAME }, "Continue on Kaivokatu", "Jatka suoraan: Kaivokatu"],
  [{ maneuver: "continue", name: "Bulevardi" }, "Continue onto Bulevardi", "Jatka suoraan: Bulevardi"],
  [
    { maneuver: "roundabout", exitNumber: 3, name: "Ring I" },
    "At the roundabout, take the third exit onto Ring I",
    "Poistu liikenneympyrästä kolmannesta liittymästä: Ring I",
  ],
  [
    { maneuver: "roundabout", exitNumber: 7 },
    "At the roundabout, take exit 7",
    "Poistu liikenneympyrästä liittymästä numero 7",
  ],
  [{ maneuver: "stairs", maneuverBearingDeg: 90 }, "Turn right and take the steps", "Käänny oikealle portaisiin"],
  [{ maneuver: "ferry", name: "Suomenlinna" }, "Take the ferry: Suomenlinna", "Jatka lautalla: Suomenlinna"],
  [{ isOffPath: true, name: PREVIOUS_NAME }, "Turn left onto Kaivokatu", "Käänny vasemmalle: Kaivokatu"],
  [{ isOffPath: true }, "Turn left to join the route", "Käänny vasemmalle reitille"],
  [{ maneuver: "arrive", isOffPath: true }, "Arrive at your destination", "Saavut määränpäähän"],
])("a step with %j", (fields, expectedEnglish, expectedFinnish) => {
  const step = { ...DEFAULT_STEP, ...fields };

  it(`reads "${expectedEnglish}" in English`, () => {
    expect(formatInstruction(i18n.getFixedT("en"), step, PREVIOUS_NAME)).toBe(expectedEnglish);
  });

  it(`reads "${expectedFinnish}" in Finnish`, () => {
    expect(formatInstruction(i18n.getFixedT("fi"), step, PREVIOUS_NAME)).toBe(expectedFinnish);
  });
});
