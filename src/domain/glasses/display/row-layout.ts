import type { Pair } from "./display-content";
import {
  BASELINE_RATIO,
  type Font,
  FONT_HEIGHTS,
  measureTextWidth,
  transliterateText,
  truncateText,
} from "./display-text";
import { GREY_LEVELS, type ScreenElement, type TextElement } from "./glasses-screen";
import { DEGREE_SIGN, type Readout } from "./readouts";
import { DEGREE_SIGN_WIDTH, layOutDegreeSign } from "./symbols";

/** Room for one line. Its values use `font`, or a smaller one when they do not fit. */
export interface Row {
  left: number;
  top: number;
  width: number;
  font: Font;
  greyLevel?: number;
}

const READOUT_GAP = 4;
const UNIT_GAP = 1;
const SMALLER_FONTS: Record<Font, Font | null> = { large: "medium", medium: "small", small: null };

function measureReadoutWidth({ value, unit }: Readout, font: Font): number {
  if (unit === "") return measureTextWidth(value, font);
  const unitWidth = unit === DEGREE_SIGN ? DEGREE_SIGN_WIDTH : UNIT_GAP + measureTextWidth(unit, "small");
  return measureTextWidth(value, font) + unitWidth;
}

function selectFont(readouts: Readout[], row: Row, font = row.font): Font {
  const width = readouts.reduce(
    (sum, readout) => sum + measureReadoutWidth(readout, font),
    READOUT_GAP * (readouts.length - 1),
  );
  const smallerFont = SMALLER_FONTS[font];
  return width > row.width && smallerFont ? selectFont(readouts, row, smallerFont) : font;
}

/** Places `text` on the baseline of `row`. */
function layOutText(text: string, font: Font, x: number, row: Row): TextElement {
  const y = row.top + (FONT_HEIGHTS[row.font] - FONT_HEIGHTS[font]) * BASELINE_RATIO;
  return { kind: "text", text, font, x: Math.floor(x), y: Math.round(y), greyLevel: row.greyLevel ?? GREY_LEVELS.full };
}

function layOutReadout({ value, unit }: Readout, font: Font, x: number, row: Row): ScreenElement[] {
  const valueElement = layOutText(value, font, x, row);
  const unitX = valueElement.x + measureTextWidth(value, font);
  if (unit === "") return [valueElement];
  if (unit === DEGREE_SIGN) return [valueElement, layOutDegreeSign({ x: unitX, y: valueElement.y })];
  return [valueElement, layOutText(unit, "small", unitX + UNIT_GAP, row)];
}

export function layOutCenteredReadout(readout: Readout, row: Row): ScreenElement[] {
  const font = selectFont([readout], row);
  return layOutReadout(readout, font, row.left + (row.width - measureReadoutWidth(readout, font)) / 2, row);
}

export function layOutReadoutPair([left, right]: Pair<Readout>, row: Row): ScreenElement[] {
  const font = selectFont([left, right], row);
  const rightX = row.left + row.width - measureReadoutWidth(right, font);
  return [...layOutReadout(left, font, row.left, row), ...layOutReadout(right, font, rightX, row)];
}

export function layOutCenteredText(text: string, row: Row): TextElement {
  const fittedText = truncateText(transliterateText(text), row.font, row.width);
  return layOutText(fittedText, row.font, row.left + (row.width - measureTextWidth(fittedText, row.font)) / 2, row);
}

export function layOutTextPair([left, right]: Pair<string>, row: Row): ScreenElement[] {
  const toReadout = (text: string) => ({ value: transliterateText(text), unit: "" });
  return layOutReadoutPair([toReadout(left), toReadout(right)], row);
}
