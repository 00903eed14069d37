import type { GridPoint } from "./grid";

const ENTRIES_PER_POINT = 16;

/**
 * Finds the cells that may hold several points, much faster than a `Map` of every cell would. Its small table repeats
 * across the tile, so about 1 in `ENTRIES_PER_POINT` single points is reported too, and becomes a harmless extra node.
 */
export function createPointCounter(pointCount: number) {
  const sideLength = Math.ceil(Math.sqrt(pointCount * ENTRIES_PER_POINT));
  const counts = new Uint8ClampedArray(sideLength * sideLength);
  // `| 0` lets the engine use an integer remainder, which is many times faster than a floating-point one.
  const getIndex = ({ x, y }: GridPoint) => ((y | 0) % sideLength) * sideLength + ((x | 0) % sideLength);

  function countPoint(point: GridPoint): void {
    const index = getIndex(point);
    counts[index] = (counts[index] ?? 0) + 1;
  }

  return { countPoint, mayBeShared: (point: GridPoint) => counts[getIndex(point)] !== 1 };
}
