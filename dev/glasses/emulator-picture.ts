import { cross, range } from "d3-array";
import {
  areOverlapping,
  DISPLAY_HEIGHT,
  DISPLAY_WIDTH,
  getPointBounds,
  type Point,
  type Rectangle,
} from "@/domain/glasses/display/glasses-screen";
import { getGlyph } from "./emulator-glyphs";

/** The offsets of the pixels of a disc. */
function createBrush(thickness: number): Point[] {
  const radius = Math.floor(thickness / 2);
  const offsets = range(-radius, radius + 1);
  return cross(offsets, offsets, (x, y) => ({ x, y })).filter(({ x, y }) => x ** 2 + y ** 2 <= radius ** 2);
}

/** The display as the wearer sees it, with the origin at the top left. Shapes are clipped at its edges. */
export function createEmulatorPicture() {
  const pixels = new Uint8Array(DISPLAY_WIDTH * DISPLAY_HEIGHT);
  let texts: { text: string; bounds: Rectangle }[] = [];
  let polylines: Point[][] = [];

  function setPixel(x: number, y: number, greyLevel: number): void {
    if (x >= 0 && x < DISPLAY_WIDTH && y >= 0 && y < DISPLAY_HEIGHT) pixels[y * DISPLAY_WIDTH + x] = greyLevel;
  }

  function drawSegment(start: Point, end: Point, brush: Point[], greyLevel: number): void {
    const { abs, max, round } = Math;
    const stepCount = max(abs(end.x - start.x), abs(end.y - start.y), 1);
    for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
      const x = round(start.x + ((end.x - start.x) * stepIndex) / stepCount);
      const y = round(start.y + ((end.y - start.y) * stepIndex) / stepCount);
      for (const offset of brush) setPixel(x + offset.x, y + offset.y, greyLevel);
    }
  }

  return {
    /** One grey level from 0 to 15 per pixel, row by row. */
    pixels,

    /** The texts that no rectangle has touched since they were drawn, by row and then from the left. */
    getTexts: (): string[] =>
      [...texts]
        .sort(({ bounds: first }, { bounds: second }) => {
          const isSameRow = first.top <= second.bottom && second.top <= first.bottom;
          return isSameRow ? first.left - second.left : first.top - second.top;
        })
        .map(({ text }) => text),

    /** The polylines whose bounds no rectangle has touched since they were drawn, oldest first. */
    getPolylines: (): Point[][] => polylines,

    fillRectangle: (rectangle: Rectangle, greyLevel: number): void => {
      const startX = Math.max(rectangle.left, 0);
      const endX = Math.max(startX, Math.min(rectangle.right + 1, DISPLAY_WIDTH));
      for (let y = Math.max(rectangle.top, 0); y <= rectangle.bottom; y += 1) {
        pixels.fill(greyLevel, y * DISPLAY_WIDTH + startX, y * DISPLAY_WIDTH + endX);
      }
      texts = texts.filter(({ bounds }) => !areOverlapping(bounds, rectangle));
      polylines = polylines.filter((points) => !areOverlapping(getPointBounds(points), rectangle));
    },

    drawPolyline: (points: Point[], thickness: number, greyLevel: number): void => {
      const brush = createBrush(thickness);
      points.forEach((end, index) => drawSegment(points[index - 1] ?? end, end, brush, greyLevel));
      polylines = [...polylines, points];
    },

    /** The background stays as it is, so text that was not erased shows through. */
    drawText: (topLeft: Point, text: string, height: number, greyLevel: number): void => {
      let left = topLeft.x;
      for (const character of text) {
        const { width, litPixels } = getGlyph(character, height, greyLevel);
        for (const pixel of litPixels) setPixel(left + pixel.x, topLeft.y + pixel.y, pixel.greyLevel);
        left += width;
      }
      texts.push({
        text,
        bounds: { left: topLeft.x, top: topLeft.y, right: left - 1, bottom: topLeft.y + height - 1 },
      });
    },
  };
}
