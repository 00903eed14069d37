import type { Bounds } from "@/domain/geo/bounds";
import { projectToTileGrid } from "@/domain/regions/tile-pyramid";
import { fc } from "@test/seeded-properties";
import { isInBottomLeftArea, type MapCamera, type MapViewport, NO_INSETS, resolveCamera } from "../camera";
import { getGuidanceTarget } from "../guidance-camera";

const SIZE = { width: 390, height: 700 };
const PADDING = { top: 100, right: 56, bottom: 96, left: 0 };
const TILE_SIZE = 512;

function fitBounds(bounds: Bounds, size = SIZE): MapCamera {
  return resolveCamera({ kind: "bounds", bounds }, size, PADDING);
}

/** Pixels from the camera's centre. */
function getScreenOffset({ center, zoom }: MapCamera, lon: number, lat: number) {
  const [origin, point] = [projectToTileGrid(center.lon, center.lat, zoom), projectToTileGrid(lon, lat, zoom)];
  return { x: Math.abs(point.x - origin.x) * TILE_SIZE, y: Math.abs(point.y - origin.y) * TILE_SIZE };
}

describe("fitting bounds", () => {
  it("keeps both corners inside the padded area", () => {
    const spanDegArbitrary = fc.double({ min: 0, max: 10, noNaN: true });
    const cornerArbitrary = fc.record({
      west: fc.integer({ min: -170, max: 160 }),
      south: fc.integer({ min: -80, max: 70 }),
    });
    fc.assert(
      fc.property(cornerArbitrary, spanDegArbitrary, spanDegArbitrary, ({ west, south }, widthDeg, heightDeg) => {
        const [east, north] = [west + widthDeg, south + heightDeg];
        const camera = fitBounds([west, south, east, north]);

        for (const { x, y } of [getScreenOffset(camera, west, south), getScreenOffset(camera, east, north)]) {
          expect(x).toBeLessThan((SIZE.width - PADDING.left - PADDING.right) / 2);
          expect(y).toBeLessThan((SIZE.height - PADDING.top - PADDING.bottom) / 2);
        }
      }),
    );
  });

  it("fills the padded width but for a margin of 28 pixels", () => {
    expect(getScreenOffset(fitBounds([24, 60, 25, 60]), 25, 60).x).toBeCloseTo((390 - 56) / 2 - 28);
  });

  it("shows a single point at zoom 16", () => {
    expect(fitBounds([24, 60, 24, 60]).zoom).toBe(16);
  });

  it("gives a valid longitude for bounds beyond the antimeridian", () => {
    expect(fitBounds([179.999, 0, 180.003, 0]).center.lon).toBeCloseTo(-179.999, 6);
  });

  it("has a valid zoom in a view that is smaller than its padding", () => {
    expect(fitBounds([24, 60, 25, 61], { width: 40, height: 40 }).zoom).toBeGreaterThanOrEqual(1);
  });
});

describe("guidance", () => {
  const position = { lat: 60, lon: 26 };
  const routeBounds: Bounds = [24, 60, 25, 61];
  const subjects = { position, courseDeg: 90, routeBounds, distanceToRouteM: 0, travelMode: "walk" } as const;

  it("turns the map to the course and lowers the position", () => {
    const target = { kind: "course", point: position, zoom: 16, courseDeg: 90 } as const;

    expect(resolveCamera(target, { width: 390, height: 600 }, NO_INSETS)).toMatchObject({
      bearingDeg: 90,
      padding: { top: 200 },
    });
  });

  it.each([
    [0, 16.5],
    [20, 16.5],
    [80, 14.5],
    [5000, 13],
  ])("at %i m from the route, has zoom %d", (distanceToRouteM, zoom) => {
    expect(getGuidanceTarget("courseUp", { ...subjects, distanceToRouteM })).toMatchObject({ zoom });
  });

  it("includes the position in the overview", () => {
    expect(getGuidanceTarget("overview", subjects)).toEqual({ kind: "bounds", bounds: [24, 60, 26, 61] });
  });

  it("shows the route until there is a position", () => {
    expect(getGuidanceTarget("courseUp", { ...subjects, position: null })).toEqual({
      kind: "bounds",
      bounds: routeBounds,
    });
  });
});

describe("the bottom left area of a viewport across the antimeridian", () => {
  // At this zoom, a degree is 364 pixels.
  const viewport: MapViewport = { center: { lat: 1, lon: 180 }, zoom: 8, bounds: [179.5, 0, -179.5, 2] };

  it.each([
    { point: { lat: 0.2, lon: -179.8 }, isInside: true },
    { point: { lat: 0.2, lon: -179.6 }, isInside: false },
    { point: { lat: 0.3, lon: 179.6 }, isInside: false },
  ])("of 300 × 100 pixels contains $point: $isInside", ({ point, isInside }) => {
    expect(isInBottomLeftArea(viewport, point, 300, 100)).toBe(isInside);
  });
});
