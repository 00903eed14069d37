import { getPoint, type GridPoint, interpolateGridPoint, TILE_UNITS } from "./grid";

const HALF_TILE_UNITS = TILE_UNITS / 2;

/** Absorbs the rounding error of a computed border crossing. */
const BORDER_TOLERANCE_UNITS = 1e-6;
const MAX_INSIDE_OFFSET_UNITS = HALF_TILE_UNITS - BORDER_TOLERANCE_UNITS;

/** For an offset from a tile's centre along one axis: 0 inside the tile, -1 or 1 on or beyond a border. */
export function getBorderSide(offsetUnits: number): number {
  return Math.abs(offsetUnits) < MAX_INSIDE_OFFSET_UNITS ? 0 : Math.sign(offsetUnits);
}

function isInsideTile(point: GridPoint, center: GridPoint): boolean {
  return (
    Math.abs(point.x - center.x) < MAX_INSIDE_OFFSET_UNITS && Math.abs(point.y - center.y) < MAX_INSIDE_OFFSET_UNITS
  );
}

/** The fractions of a segment at which it enters and exits the tile along one axis. Infinite when `delta` is 0. */
function getAxisRange(startOffset: number, delta: number) {
  const lowFraction = (-HALF_TILE_UNITS - startOffset) / delta;
  const highFraction = (HALF_TILE_UNITS - startOffset) / delta;
  return { entry: Math.min(lowFraction, highFraction), exit: Math.max(lowFraction, highFraction) };
}

/** The parts of `points` inside the tile around `center` (Liang-Barsky). A part that was cut ends on the border. */
export function clipLine(points: GridPoint[], center: GridPoint): GridPoint[][] {
  const parts: GridPoint[][] = [];
  let part: GridPoint[] = [];
  let wasInside = false;

  for (let index = 0; index < points.length; index += 1) {
    const end = getPoint(points, index);
    const isInside = isInsideTile(end, center);
    if (index > 0 && !(wasInside && isInside)) {
      const start = getPoint(points, index - 1);
      const xRange = getAxisRange(start.x - center.x, end.x - start.x);
      const yRange = getAxisRange(start.y - center.y, end.y - start.y);
      const entry = Math.max(0, xRange.entry, yRange.entry);
      const exit = Math.min(1, xRange.exit, yRange.exit);
      if (entry < exit && !wasInside) part.push(interpolateGridPoint(start, end, entry));
      if (entry < exit && !isInside) {
        parts.push([...part, interpolateGridPoint(start, end, exit)]);
        part = [];
      }
    }
    if (isInside) part.push(end);
    wasInside = isInside;
  }
  if (part.length > 1) parts.push(part);
  return parts;
}
