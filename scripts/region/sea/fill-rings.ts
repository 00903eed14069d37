import { booleanOpDWithPolyTree, ClipType, FillRule, type PolyPathD, PolyTreeD } from "clipper2-ts";
import { range } from "d3-array";
import type { Line } from "./line";

/** As in GeoJSON: an anticlockwise outer ring, then its holes. */
export type Polygon = Line[];

function listChildren(node: PolyPathD): PolyPathD[] {
  return range(node.count).map((index) => node.child(index));
}

function readRing({ poly }: PolyPathD): Line {
  const positions: Line = poly?.map(({ x, y }) => [x, y]) ?? [];
  return [...positions, ...positions.slice(0, 1)];
}

/** In Clipper's tree, the levels alternate between outer rings and holes. */
function readPolygons(parent: PolyPathD): Polygon[] {
  return listChildren(parent).flatMap((outerRing) => {
    const holes = listChildren(outerRing);
    return [[outerRing, ...holes].map(readRing), ...holes.flatMap(readPolygons)];
  });
}

/** The area inside more clockwise rings than anticlockwise ones. The result is valid even where `rings` cross. */
export function fillClockwiseRings(rings: Line[], decimalCount: number): Polygon[] {
  const paths = rings.map((ring) => ring.map(([x, y]) => ({ x, y })));
  const tree = new PolyTreeD();
  booleanOpDWithPolyTree(ClipType.Union, paths, null, tree, FillRule.Negative, decimalCount);
  return readPolygons(tree);
}
