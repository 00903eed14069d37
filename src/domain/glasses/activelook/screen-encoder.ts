import {
  areElementsEqual,
  areOverlapping,
  DISPLAY_HEIGHT,
  DISPLAY_WIDTH,
  getElementBounds,
  type GlassesScreen,
  GREY_LEVELS,
  type Rectangle,
  type ScreenElement,
} from "@/domain/glasses/display/glasses-screen";
import { encodeFilledRectangle, encodeGreyLevel, encodeHoldFlush, encodePolyline, encodeText } from "./commands";

const WHOLE_DISPLAY: Rectangle = { left: 0, top: 0, right: DISPLAY_WIDTH - 1, bottom: DISPLAY_HEIGHT - 1 };

/**
 * Erases and draws inside one hold, so the wearer sees a single change. It expects black as the selected grey level and
 * leaves it selected, which saves a command in the many refreshes that change only text.
 */
function encodeRefresh(erasedRegions: Rectangle[], elements: ScreenElement[]): number[] {
  const frames = [encodeHoldFlush("hold"), ...erasedRegions.map(encodeFilledRectangle)];
  let selectedGreyLevel = GREY_LEVELS.black;

  function selectGreyLevel(greyLevel: number): void {
    if (greyLevel !== selectedGreyLevel) frames.push(encodeGreyLevel(greyLevel));
    selectedGreyLevel = greyLevel;
  }

  for (const element of elements) {
    if (element.kind === "text") {
      frames.push(encodeText(element));
    } else {
      selectGreyLevel(element.greyLevel);
      frames.push(encodePolyline(element.points, element.thickness));
    }
  }
  selectGreyLevel(GREY_LEVELS.black);
  return [...frames.flat(), ...encodeHoldFlush("flush")];
}

/** Draws `screen` over any content. `clear` would flicker, because it ignores a hold before firmware 4.12. */
export function encodeWholeScreen(screen: GlassesScreen): number[] {
  return [...encodeGreyLevel(GREY_LEVELS.black), ...encodeRefresh([WHOLE_DISPLAY], screen)];
}

function subtractElements(screen: GlassesScreen, excludedElements: GlassesScreen): ScreenElement[] {
  return screen.filter((element) => !excludedElements.some((excluded) => areElementsEqual(element, excluded)));
}

/** The bytes that turn `previousScreen` into `screen`. There are none when the two are equal. */
export function encodeScreenChanges(previousScreen: GlassesScreen, screen: GlassesScreen): number[] {
  const erasedRegions = subtractElements(previousScreen, screen).map(getElementBounds);
  const addedElements = subtractElements(screen, previousScreen);
  if (erasedRegions.length === 0 && addedElements.length === 0) return [];

  const needsDrawing = (element: ScreenElement) =>
    addedElements.includes(element) ||
    erasedRegions.some((region) => areOverlapping(region, getElementBounds(element)));
  return encodeRefresh(erasedRegions, screen.filter(needsDrawing));
}
