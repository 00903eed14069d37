import { type Font, FONT_HEIGHTS, measureTextWidth } from "./display-text";

/** Pixels as the wearer sees them: the origin is at the top left. */
export interface Point {
  x: number;
  y: number;
}

/** All four edges are inclusive. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const DISPLAY_WIDTH = 304;
export const DISPLAY_HEIGHT = 256;

/** The part of the display that is visible however the glasses sit on the face. */
export const SAFE_AREA: Rectangle = { left: 30, top: 25, right: 273, bottom: 230 };

export const GREY_LEVELS = { black: 0, divider: 6, label: 12, full: 15 };

/** `x` and `y` are the top left corner. `text` is printable ASCII. */
export interface TextElement extends Point {
  kind: "text";
  text: string;
  font: Font;
  greyLevel: number;
}

export interface PolylineElement {
  kind: "polyline";
  points: Point[];
  thickness: number;
  greyLevel: number;
}

export type ScreenElement = TextElement | PolylineElement;

/** Everything that the wearer sees at one moment, independent of any protocol. */
export type GlassesScreen = ScreenElement[];

export function createPolyline(points: Point[], thickness: number, greyLevel = GREY_LEVELS.full): PolylineElement {
  const roundedPoints = points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  return { kind: "polyline", points: roundedPoints, thickness, greyLevel };
}

export function getPointBounds(points: Point[], margin = 0): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues) - margin,
    top: Math.min(...yValues) - margin,
    right: Math.max(...xValues) + margin,
    bottom: Math.max(...yValues) + margin,
  };
}

export function getElementBounds(element: ScreenElement): Rectangle {
  if (element.kind === "polyline") return getPointBounds(element.points, Math.ceil(element.thickness / 2));
  const { x, y, text, font } = element;
  return { left: x, top: y, right: x + measureTextWidth(text, font) - 1, bottom: y + FONT_HEIGHTS[font] - 1 };
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}

function arePointsEqual(first: Point, second: Point | undefined): boolean {
  return first.x === second?.x && first.y === second.y;
}

export function areElementsEqual(first: ScreenElement, second: ScreenElement): boolean {
  if (first.greyLevel !== second.greyLevel) return false;
  if (first.kind === "text") {
    return (
      second.kind === "text" &&
      first.text === second.text &&
      first.font === second.font &&
      arePointsEqual(first, second)
    );
  }
  return (
    second.kind === "polyline" &&
    first.thickness === second.thickness &&
    first.points.length === second.points.length &&
    first.points.every((point, index) => arePointsEqual(point, second.points[index]))
  );
}

export function getScreenTexts(screen: GlassesScreen): string[] {
  return screen.flatMap((element) => (element.kind === "text" ? [element.text] : []));
}
