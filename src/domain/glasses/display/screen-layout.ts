import type { DisplayContent, MainContent } from "./display-content";
import {
  BASELINE_RATIO,
  type Font,
  FONT_HEIGHTS,
  measureTextWidth,
  transliterateText,
  truncateText,
} from "./display-text";
import {
  createPolyline,
  getElementBounds,
  type GlassesScreen,
  GREY_LEVELS,
  SAFE_AREA,
  type ScreenElement,
  type TextElement,
} from "./glasses-screen";
import { DEGREE_SIGN, type Readout } from "./readouts";
import { DEGREE_SIGN_WIDTH, layOutDegreeSign, layOutSymbol, SYMBOL_SIZE } from "./symbols";

/** Room for one line. Its values use `font`, or a smaller one when they do not fit. */
interface Row {
  left: number;
  top: number;
  width: number;
  font: Font;
}

const GAP = 6;
const UNIT_GAP = 1;
const DIVIDER_THICKNESS = 2;
const SMALLER_FONTS: Record<Font, Font | null> = { large: "medium", medium: "small", small: null };

const FULL_WIDTH = { left: SAFE_AREA.left, width: SAFE_AREA.right - SAFE_AREA.left + 1 };
const BESIDE_SYMBOL = { left: FULL_WIDTH.left + SYMBOL_SIZE, width: FULL_WIDTH.width - SYMBOL_SIZE };
const SYMBOL_CENTER = { x: SAFE_AREA.left + SYMBOL_SIZE / 2, y: 80 };

const ROWS = {
  header: { ...FULL_WIDTH, top: SAFE_AREA.top, font: "medium" },
  speed: { ...FULL_WIDTH, top: 76, font: "large" },
  compassPoint: { left: SAFE_AREA.left, width: SYMBOL_SIZE, top: 69, font: "medium" },
  stepDistance: { ...BESIDE_SYMBOL, top: 48, font: "large" },
  message: { ...FULL_WIDTH, top: 140, font: "small" },
  tripStatus: { ...FULL_WIDTH, top: 167, font: "small" },
  footer: { ...FULL_WIDTH, top: 193, font: "medium" },
} satisfies Record<string, Row>;

function measureReadoutWidth({ value, unit }: Readout, font: Font): number {
  const unitWidth = unit === DEGREE_SIGN ? DEGREE_SIGN_WIDTH : UNIT_GAP + measureTextWidth(unit, "small");
  return measureTextWidth(value, font) + unitWidth;
}

function selectFont(readouts: Readout[], row: Row, font = row.font): Font {
  const width = readouts.reduce(
    (sum, readout) => sum + measureReadoutWidth(readout, font),
    GAP * (readouts.length - 1),
  );
  const smallerFont = SMALLER_FONTS[font];
  return width > row.width && smallerFont ? selectFont(readouts, row, smallerFont) : font;
}

/** Places `text` on the baseline of `row`. */
function layOutText(text: string, font: Font, x: number, row: Row): TextElement {
  const y = row.top + (FONT_HEIGHTS[row.font] - FONT_HEIGHTS[font]) * BASELINE_RATIO;
  return { kind: "text", text, font, x: Math.floor(x), y: Math.round(y) };
}

function layOutReadout({ value, unit }: Readout, font: Font, x: number, row: Row): ScreenElement[] {
  const valueElement = layOutText(value, font, x, row);
  const unitX = valueElement.x + measureTextWidth(value, font);
  if (unit === "") return [valueElement];
  if (unit === DEGREE_SIGN) return [valueElement, layOutDegreeSign({ x: unitX, y: valueElement.y })];
  return [valueElement, layOutText(unit, "small", unitX + UNIT_GAP, row)];
}

function layOutCenteredReadout(readout: Readout, row: Row): ScreenElement[] {
  const font = selectFont([readout], row);
  return layOutReadout(readout, font, row.left + (row.width - measureReadoutWidth(readout, font)) / 2, row);
}

function layOutReadoutPair([left, right]: [Readout, Readout], row: Row): ScreenElement[] {
  const font = selectFont([left, right], row);
  const rightX = row.left + row.width - measureReadoutWidth(right, font);
  return [...layOutReadout(left, font, row.left, row), ...layOutReadout(right, font, rightX, row)];
}

function layOutCenteredText(text: string, row: Row): TextElement {
  const fittedText = truncateText(transliterateText(text), row.font, row.width);
  return layOutText(fittedText, row.font, row.left + (row.width - measureTextWidth(fittedText, row.font)) / 2, row);
}

function layOutMain(main: MainContent): ScreenElement[] {
  switch (main.kind) {
    case "data":
      return [
        ...layOutReadoutPair([main.altitude, main.course], ROWS.header),
        ...layOutCenteredReadout(main.speed, ROWS.speed),
      ];
    case "arrow":
      return [...layOutSymbol(main.symbol, SYMBOL_CENTER), ...layOutCenteredReadout(main.distance, ROWS.stepDistance)];
    case "compassPoint":
      return [
        layOutCenteredText(main.compassPoint, ROWS.compassPoint),
        ...layOutCenteredReadout(main.distance, ROWS.stepDistance),
      ];
    case "noFix":
      return layOutCenteredReadout(main.distance, { ...ROWS.stepDistance, ...FULL_WIDTH });
    case "arrived":
      return layOutSymbol({ kind: "checkMark" }, { x: FULL_WIDTH.left + FULL_WIDTH.width / 2, y: SYMBOL_CENTER.y });
  }
}

function layOutMessage(variants: string[]): ScreenElement[] {
  const { font, width } = ROWS.message;
  const text = variants.find((variant) => measureTextWidth(variant, font) <= width) ?? variants.at(-1);
  return text ? [layOutCenteredText(text, ROWS.message)] : [];
}

/** A line above the footer, interrupted by `tripStatus` when there is one. */
function layOutDivider(tripStatus: string | null): ScreenElement[] {
  const y = ROWS.tripStatus.top + FONT_HEIGHTS.small / 2;
  const startX = SAFE_AREA.left + DIVIDER_THICKNESS;
  const endX = SAFE_AREA.right - DIVIDER_THICKNESS;
  const createLine = (...xValues: number[]) =>
    createPolyline(
      xValues.map((x) => ({ x, y })),
      DIVIDER_THICKNESS,
      GREY_LEVELS.dim,
    );
  if (!tripStatus) return [createLine(startX, endX)];

  const statusElement = layOutCenteredText(tripStatus, ROWS.tripStatus);
  const { left, right } = getElementBounds(statusElement);
  return [createLine(startX, left - GAP), statusElement, createLine(right + GAP, endX)];
}

export function layOutScreen({ main, messageVariants, tripStatus, footer }: DisplayContent): GlassesScreen {
  return [
    ...layOutMain(main),
    ...layOutMessage(messageVariants),
    ...layOutDivider(tripStatus),
    ...layOutReadoutPair(footer, ROWS.footer),
  ];
}
