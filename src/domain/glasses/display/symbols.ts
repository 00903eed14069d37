import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { createPolyline, getPointBounds, type Point, type PolylineElement } from "./glasses-screen";

/** `turn` bends from straight ahead by `angleDeg`; `pointer` is a straight arrow at `angleDeg`. Right is positive. */
export type DirectionSymbol = { kind: "turn" | "pointer"; angleDeg: number } | { kind: "flag" | "checkMark" };

/** Every symbol fits a square of this size. */
export const SYMBOL_SIZE = 100;

const THICKNESS = 8;
const BARB_LENGTH = 30;
const BARB_ANGLE_DEG = 138;
const POINTER_LENGTH = 84;

/** Course noise would otherwise redraw the arrow every second. */
const ANGLE_STEP_DEG = 15;

const ORIGIN: Point = { x: 0, y: 0 };

type Path = Point[];

function createPath(...coordinates: [x: number, y: number][]): Path {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function offsetPoint({ x, y }: Point, distance: number, angleDeg: number): Point {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.sin(angleRad), y: y - distance * Math.cos(angleRad) };
}

/** Follows `stem` to the origin, then continues by `length` at `angleDeg` and ends in an arrowhead. */
function createArrow(stem: Path, length: number, angleDeg: number): Path[] {
  const tip = offsetPoint(ORIGIN, length, angleDeg);
  const leftBarb = offsetPoint(tip, BARB_LENGTH, angleDeg - BARB_ANGLE_DEG);
  const rightBarb = offsetPoint(tip, BARB_LENGTH, angleDeg + BARB_ANGLE_DEG);
  return [
    [...stem, ORIGIN, tip],
    [leftBarb, tip, rightBarb],
  ];
}

/** One shape per 45°, from straight ahead to a U-turn. */
const RIGHT_TURN_ARROWS = [
  createArrow([], POINTER_LENGTH, 0),
  createArrow(createPath([0, 44]), 56, 45),
  createArrow(createPath([0, 64]), 64, 90),
  createArrow(createPath([0, 84]), 84, 135),
  createArrow(createPath([-44, 62], [-44, 0], [-38, -15], [-22, -22], [-6, -15]), 50, 180),
];

const FLAG = [createPath([0, 84], [0, 0], [62, 0], [48, 21], [62, 42], [0, 42])];
const CHECK_MARK = [createPath([0, 34], [28, 62], [84, 0])];

function getTurnArrow(angleDeg: number): Path[] {
  const rightTurnArrow = RIGHT_TURN_ARROWS[Math.round(Math.abs(angleDeg) / 45)];
  if (!rightTurnArrow) throw new RangeError(`angleDeg must be between -180 and 180, received ${angleDeg}`);
  return angleDeg >= 0 ? rightTurnArrow : rightTurnArrow.map((path) => path.map(({ x, y }) => ({ x: -x, y })));
}

function getSymbolPaths(symbol: DirectionSymbol): Path[] {
  switch (symbol.kind) {
    case "turn":
      return getTurnArrow(symbol.angleDeg);
    case "pointer":
      return createArrow([], POINTER_LENGTH, Math.round(symbol.angleDeg / ANGLE_STEP_DEG) * ANGLE_STEP_DEG);
    case "flag":
      return FLAG;
    case "checkMark":
      return CHECK_MARK;
  }
}

export function layOutSymbol(symbol: DirectionSymbol, center: Point): PolylineElement[] {
  const paths = getSymbolPaths(symbol);
  const { left, top, right, bottom } = getPointBounds(paths.flat());
  const centerPoint = ({ x, y }: Point) => ({
    x: x + center.x - (left + right) / 2,
    y: y + center.y - (top + bottom) / 2,
  });
  return paths.map((path) => createPolyline(path.map(centerPoint), THICKNESS));
}

export const DEGREE_SIGN_WIDTH = 12;

/** The fonts have no degree sign, so it is drawn as an octagon. */
export function layOutDegreeSign(topLeft: Point): PolylineElement {
  const center = { x: topLeft.x + DEGREE_SIGN_WIDTH / 2, y: topLeft.y + DEGREE_SIGN_WIDTH };
  const corners = Array.from({ length: 9 }, (_, cornerIndex) => offsetPoint(center, 4, cornerIndex * 45));
  return createPolyline(corners, 2);
}
