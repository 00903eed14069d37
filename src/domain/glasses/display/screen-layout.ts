import type { DisplayContent } from "./display-content";
import { FONT_HEIGHTS, measureTextWidth } from "./display-text";
import {
  createPolyline,
  getElementBounds,
  type GlassesScreen,
  GREY_LEVELS,
  SAFE_AREA,
  type ScreenElement,
} from "./glasses-screen";
import { layOutCenteredReadout, layOutCenteredText, layOutReadoutPair, layOutTextPair, type Row } from "./row-layout";
import { layOutSymbol, SYMBOL_SIZE } from "./symbols";

const DIVIDER_THICKNESS = 2;
const DIVIDER_GAP = 6;

const FULL_WIDTH = { left: SAFE_AREA.left, width: SAFE_AREA.right - SAFE_AREA.left + 1 };
const BESIDE_SYMBOL = { left: FULL_WIDTH.left + SYMBOL_SIZE, width: FULL_WIDTH.width - SYMBOL_SIZE };
const SYMBOL_CENTER = { x: SAFE_AREA.left + SYMBOL_SIZE / 2, y: 80 };

const ROWS = {
  headerLabels: { ...FULL_WIDTH, top: SAFE_AREA.top, font: "small", greyLevel: GREY_LEVELS.label },
  header: { ...FULL_WIDTH, top: 49, font: "medium" },
  speed: { ...FULL_WIDTH, top: 99, font: "large" },
  speedAboveMessage: { ...FULL_WIDTH, top: 96, font: "medium" },
  compassPoint: { left: SAFE_AREA.left, width: SYMBOL_SIZE, top: 69, font: "medium" },
  stepDistance: { ...BESIDE_SYMBOL, top: 48, font: "large" },
  message: { ...FULL_WIDTH, top: 140, font: "small" },
  tripStatus: { ...FULL_WIDTH, top: 167, font: "small" },
  footer: { ...FULL_WIDTH, top: 193, font: "medium" },
} satisfies Record<string, Row>;

function layOutMain({ main, messageVariants }: DisplayContent): ScreenElement[] {
  switch (main.kind) {
    case "data":
      return [
        ...layOutTextPair(main.headerLabels, ROWS.headerLabels),
        ...layOutReadoutPair(main.header, ROWS.header),
        ...layOutCenteredReadout(main.speed, messageVariants.length > 0 ? ROWS.speedAboveMessage : ROWS.speed),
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
      GREY_LEVELS.divider,
    );
  if (!tripStatus) return [createLine(startX, endX)];

  const statusElement = layOutCenteredText(tripStatus, ROWS.tripStatus);
  const { left, right } = getElementBounds(statusElement);
  return [createLine(startX, left - DIVIDER_GAP), statusElement, createLine(right + DIVIDER_GAP, endX)];
}

export function layOutScreen(content: DisplayContent): GlassesScreen {
  return [
    ...layOutMain(content),
    ...layOutMessage(content.messageVariants),
    ...layOutDivider(content.tripStatus),
    ...layOutReadoutPair(content.footer, ROWS.footer),
  ];
}
