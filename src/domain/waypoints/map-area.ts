import type { Bounds } from "@/domain/geo/bounds";

/** About 500 m of latitude. A map that has not yet reported its bounds has a span of 0. */
const MIN_SPAN_DEG = 0.005;

function expandRange(minDeg: number, maxDeg: number): [minDeg: number, maxDeg: number] {
  const spanDeg = Math.max(maxDeg - minDeg, MIN_SPAN_DEG);
  // A power of two between a quarter and a half of the span.
  const stepDeg = 2 ** Math.floor(Math.log2(spanDeg / 2));
  return [(Math.floor(minDeg / stepDeg) - 1) * stepDeg, (Math.ceil(maxDeg / stepDeg) + 1) * stepDeg];
}

/** The area whose waypoints a map loads: `visibleBounds` with a margin, rounded so that most fixes leave it unchanged. */
export function getWaypointArea(visibleBounds: Bounds): Bounds {
  const [west, east] = expandRange(visibleBounds[0], visibleBounds[2]);
  const [south, north] = expandRange(visibleBounds[1], visibleBounds[3]);
  return [west, south, east, north];
}
