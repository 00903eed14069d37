import { range } from "d3-array";
import type { Feature, FeatureCollection, GeoJsonProperties, Polygon, Position } from "geojson";
import { unwrapLongitude } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { getWaypointKind } from "@/domain/waypoints/waypoint-symbols";

const ACCURACY_CIRCLE_STEP_DEG = 10;

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export const NO_FEATURES = collectFeatures([]);

/** Longitudes continue past ±180, so that a line across the antimeridian is not drawn round the world. */
function toPositions(line: Coordinates[]): Position[] {
  let lon = line[0]?.lon ?? 0;
  return line.map((point) => {
    lon = unwrapLongitude(point.lon, lon);
    return [lon, point.lat];
  });
}

function createPoint({ lat, lon }: Coordinates, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: [lon, lat] } };
}

/** A segment of one point is left out: MapLibre Native would reject the whole collection. */
export function createLineFeatures(segments: Coordinates[][]): FeatureCollection {
  return collectFeatures(
    segments
      .filter((segment) => segment.length >= 2)
      .map((segment) => ({
        type: "Feature",
        properties: {},
        geometry: { type: "LineString", coordinates: toPositions(segment) },
      })),
  );
}

export function createBoundsPolygon([west, south, east, north]: Bounds): Polygon {
  // prettier-ignore
  const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
  return { type: "Polygon", coordinates: [ring] };
}

export function createRegionAreaFeatures(areas: { bounds: Bounds; isInstalled: boolean }[]): FeatureCollection {
  return collectFeatures(
    areas.map(({ bounds, isInstalled }) => ({
      type: "Feature",
      properties: { isInstalled },
      geometry: createBoundsPolygon(bounds),
    })),
  );
}

export function createPointFeatures(point: Coordinates | null): FeatureCollection {
  return point ? collectFeatures([createPoint(point)]) : NO_FEATURES;
}

export function createLabelledFeatures(points: (Coordinates & { label: string })[]): FeatureCollection {
  return collectFeatures(points.map((point) => createPoint(point, { name: point.label })));
}

export function createTraceEndFeatures(segments: Coordinates[][]): FeatureCollection {
  const [start, end] = [segments[0]?.[0], segments.at(-1)?.at(-1)];
  if (!start || !end) return NO_FEATURES;
  return collectFeatures([createPoint(start, { icon: "trace-start" }), createPoint(end, { icon: "trace-end" })]);
}

export function createWaypointFeatures(waypoints: Waypoint[]): FeatureCollection {
  return collectFeatures(
    waypoints.map(({ lat, lon, id, name, symbol }) =>
      createPoint({ lat, lon }, { id, name, icon: `waypoint-${getWaypointKind(symbol)}` }),
    ),
  );
}

/** A fix that is not live keeps its dot, but has neither accuracy nor course. */
export function createPositionFeatures(fix: Fix | null, isLive: boolean): FeatureCollection {
  if (!fix) return NO_FEATURES;
  if (!isLive) return collectFeatures([createPoint(fix, { part: "stale-dot" })]);

  const circle = range(0, 360, ACCURACY_CIRCLE_STEP_DEG).map((bearingDeg) =>
    offsetCoordinates(fix, fix.hAccM, bearingDeg),
  );
  const ring = toPositions([...circle, ...circle.slice(0, 1)]);
  return collectFeatures([
    { type: "Feature", properties: { part: "accuracy" }, geometry: { type: "Polygon", coordinates: [ring] } },
    createPoint(fix, { part: "dot" }),
    ...(fix.courseDeg === null ? [] : [createPoint(fix, { part: "course", courseDeg: fix.courseDeg })]),
  ]);
}
