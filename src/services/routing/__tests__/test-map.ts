import { tileToBBOX } from "@mapbox/tilebelt";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Route } from "@/domain/routing/route";
import type { Tags } from "@/domain/routing/walking/way";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import { createRegionTiles } from "@dev/routing/create-region-tiles";
import { createStandaloneRouter } from "@dev/routing/standalone-router";
import { createFakeClock } from "@dev/simulation/fake-clock";

/** Metres east and north of the centre of a tile, whose borders are about 610 m away. */
export type Position = [eastM: number, northM: number];

const [west, south, east, north] = tileToBBOX([9327, 4742, 14]);
const ORIGIN = { lat: (south + north) / 2, lon: (west + east) / 2 };

export function getCoordinates([x, y]: Position): Coordinates {
  return unprojectFromPlane(ORIGIN, { x, y });
}

function getLonLat(position: Position): [number, number] {
  const { lat, lon } = getCoordinates(position);
  return [lon, lat];
}

export function getBounds(southWest: Position, northEast: Position): Bounds {
  return [...getLonLat(southWest), ...getLonLat(northEast)];
}

/** A `highway=path` unless `tags` say otherwise. */
export function createWay(tags: Tags, ...positions: Position[]): GeoJSON.Feature {
  const geometry = { type: "LineString" as const, coordinates: positions.map(getLonLat) };
  return { type: "Feature", geometry, properties: { highway: "path", ...tags } };
}

export function createBarrier(tags: Tags, position: Position): GeoJSON.Feature {
  return { type: "Feature", geometry: { type: "Point", coordinates: getLonLat(position) }, properties: tags };
}

export function findRoute(
  features: GeoJSON.Feature[],
  from: Position,
  to: Position,
  settings: Partial<Settings> = {},
): Promise<Route> {
  const router = createStandaloneRouter([createRegionTiles(features)], createFakeClock(0));
  router.store.set(settingsAtom, { ...DEFAULT_SETTINGS, ...settings });
  return router.findWalkingRoute(getCoordinates(from), getCoordinates(to), "en");
}

/** To within 5 m. */
export function expectLengthM(route: Route, expectedM: number): void {
  expect(route.totalM).toBeCloseTo(expectedM, -1);
}

export function listInstructions({ steps }: Route): string[] {
  return steps.map(({ instruction }) => instruction);
}
