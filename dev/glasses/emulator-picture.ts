import {
  areOverlapping,
  DISPLAY_HEIGHT,
  DISPLAY_WIDTH,
  getPointBounds,
  type Point,
  type Rectangle,
} from "@/domain/glasses/display/glasses-screen";
import { getGlyph } from "./emulator-glyphs";

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
}

export type EmulatorPicture = ReturnType<typeof createEmulatorPicture>;

/** The display as the wearer sees it, with the origin at the top left. Shapes are clipped at its edges. */
export function createEmulatorPicture() {
  const pixels = new Uint8Array(DISPLAY_WIDTH * DISPLAY_HEIGHT);
  let texts: { text: string; bounds: Rectangle }[] = [];
  let polylines: Point[][] = [];

  function setPixel(x: number, y: number, greyLevel: number): void {
    if (x >= 0 && x < DISPLAY_WIDTH && y >= 0 && y < DISPLAY_HEIGHT) pixels[y * DISPLAY_WIDTH + x] = greyLevel;
  }

  function drawSegment(start: Point, end: Point, thickness: number, greyLevel: number): void {
    const { left, top, right, bottom } = getPointBounds([start, end], Math.ceil(thickness / 2));
    for (let y = top; y <= bottom; y += 1) {
      for (let x = left; x <= right; x += 1) {
        if (getDistanceToSegment({ x, y }, start, end) <= thickness / 2) setPixel(x, y, greyLevel);
      }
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
      points.forEach((end, index) => drawSegment(points[index - 1] ?? end, end, thickness, greyLevel));
      polylines = [...polylines, points];
    },

    /** The background stays as it is, so text that was not erased shows through. */
    drawText: (topLeft: Point, text: string, height: number, greyLevel: number): void => {
      let left = topLeft.x;
      for (const character of text) {
        const { width, coverage } = getGlyph(character, height);
        coverage.forEach((fraction, index) => {
          if (fraction === 0) return;
          setPixel(left + (index % width), topLeft.y + Math.floor(index / width), Math.round(fraction * greyLevel));
        });
        left += width;
      }
      texts.push({
        text,
        bounds: { left: topLeft.x, top: topLeft.y, right: left - 1, bottom: topLeft.y + height - 1 },
      });
    },
  };
}
