import { sum } from "d3-array";
import { clipPolygon, clipPolyline } from "lineclip";
import type { Bounds } from "@/domain/geo/bounds";
import { closeCoastline } from "./close-coastline";
import { completeCoastline } from "./complete-coastline";
import { fillClockwiseRings, type Polygon } from "./fill-rings";
import { getLengthM, type Line } from "./line";

/** tilemaker clips a whole polygon for each tile, so a long coast is divided into cells of about this size. */
const MAX_CELL_VERTEX_COUNT = 2000;
/** The width of a zoom 14 tile. */
const MIN_CELL_SIDE_DEG = 0.022;
/** As in OpenStreetMap. */
const COORDINATE_DECIMAL_COUNT = 7;

function halveBounds([west, south, east, north]: Bounds): Bounds[] {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  // prettier-ignore
  return east - west > north - south
    ? [[west, south, lon, north], [lon, south, east, north]]
    : [[west, south, east, lat], [west, lat, east, north]];
}

/** The rings of each cell. */
function splitIntoCells(rings: Line[], bounds: Bounds): Line[][] {
  const [west, south, east, north] = bounds;
  const isSmall = Math.max(east - west, north - south) <= MIN_CELL_SIDE_DEG;
  if (isSmall || sum(rings, (ring) => ring.length) <= MAX_CELL_VERTEX_COUNT) return [rings];

  return halveBounds(bounds).flatMap((half) => {
    const clippedRings = rings.map((ring) => clipPolygon(ring, half)).filter((ring) => ring.length > 0);
    return splitIntoCells(clippedRings, half);
  });
}

/** The sea within `bounds`. `coastlineWays` may be in any order, incomplete, or reach outside `bounds`. */
export function createSeaPolygons(coastlineWays: Line[], bounds: Bounds): Polygon[] {
  // A way that touches the edge from outside is clipped to a single position.
  const clippedWays = coastlineWays.flatMap((way) => clipPolyline(way, bounds)).filter((way) => getLengthM(way) > 0);
  const rings = closeCoastline(completeCoastline(clippedWays, bounds), bounds);
  return splitIntoCells(rings, bounds).flatMap((cellRings) => fillClockwiseRings(cellRings, COORDINATE_DECIMAL_COUNT));
}
