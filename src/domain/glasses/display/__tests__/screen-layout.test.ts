import { en } from "@/i18n/locales/en";
import { fi } from "@/i18n/locales/fi";
import { fc } from "@test/seeded-properties";
import { measureTextWidth, transliterateText } from "../display-text";
import { areOverlapping, getElementBounds } from "../glasses-screen";
import { screenArbitrary } from "./screen-arbitrary";

const screens = fc.sample(screenArbitrary, 2000);

it("keeps every element inside the safe area", () => {
  const outsideElements = screens.flat().filter((element) => {
    const { left, top, right, bottom } = getElementBounds(element);
    return left < 30 || right > 273 || top < 25 || bottom > 230;
  });

  expect(outsideElements).toEqual([]);
});

it("lets no text overlap another element", () => {
  const overlappingTexts = screens.flatMap((screen) =>
    screen.filter(
      (element) =>
        element.kind === "text" &&
        screen.some((other) => other !== element && areOverlapping(getElementBounds(element), getElementBounds(other))),
    ),
  );

  expect(overlappingTexts).toEqual([]);
});

it.each(Object.entries({ en, fi }))("fits every %s label on one line", (_language, { glasses }) => {
  const { maneuvers, ...otherLabels } = glasses.display;
  const labels = [...Object.values(maneuvers), ...Object.values(otherLabels)];

  expect(labels.filter((label) => measureTextWidth(transliterateText(label), "small") > 244)).toEqual([]);
});
