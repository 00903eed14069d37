import { normalizeBearingDeg, normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getMetresPerLonDegree } from "@/domain/geo/local-plane";
import { MAX_MERCATOR_LAT, projectLatitude, unprojectLatitude } from "@/domain/geo/mercator";
import { clamp } from "@/utils/clamp";

export const ZOOM_RANGE = { min: 1, max: 19 };
export const POSITION_ZOOM = 15;

/** A trace of a few metres is still shown with its surroundings. */
const MAX_FIT_ZOOM = 16;
const FIT_MARGIN = 28;
const COURSE_UP_PITCH_DEG = 45;
const WORLD_SIZE_AT_ZOOM_0 = 512;

/** The edges of a map that other views cover, in density-independent pixels. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export interface MapCamera {
  /** The point in the middle of the area that `padding` leaves. */
  center: Coordinates;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
  padding: MapInsets;
}

/** What a renderer shows once its camera has stopped. */
export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: Bounds;
}

export type CameraTarget =
  | { kind: "point"; point: Coordinates; zoom: number }
  | { kind: "course"; point: Coordinates; zoom: number; courseDeg: number }
  | { kind: "bounds"; bounds: Bounds };

export const WORLD_CAMERA: MapCamera = {
  center: { lat: 52, lon: 15 },
  zoom: 2.5,
  bearingDeg: 0,
  pitchDeg: 0,
  padding: NO_INSETS,
};

/** Web Mercator northing, as a fraction of the world's width. */
function getNorthing(lat: number): number {
  return projectLatitude(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT)) / (2 * Math.PI);
}

export function getMetresPerPixel(lat: number, zoom: number): number {
  return (360 * getMetresPerLonDegree(lat)) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

/** Whether `point` is within `width` and `height` pixels of the bottom left corner of a map with north up. */
export function isInBottomLeftArea(
  { bounds: [west, south], zoom }: MapViewport,
  point: Coordinates,
  width: number,
  height: number,
): boolean {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const x = (normalizeBearingDeg(point.lon - west) / 360) * worldSize;
  const y = (getNorthing(point.lat) - getNorthing(south)) * worldSize;
  return x <= width && y <= height;
}

/** Computed here because the native `fitBounds` has no maximum zoom. */
function fitBounds([west, south, east, north]: Bounds, width: number, height: number) {
  const [bottom, top] = [getNorthing(south), getNorthing(north)];
  const getFitZoom = (length: number, worldFraction: number) =>
    Math.log2(Math.max(length - 2 * FIT_MARGIN, FIT_MARGIN) / (worldFraction * WORLD_SIZE_AT_ZOOM_0));
  const zoom = Math.min(getFitZoom(width, (east - west) / 360), getFitZoom(height, top - bottom), MAX_FIT_ZOOM);
  const centerNorthing = (bottom + top) / 2;

  return {
    center: { lat: unprojectLatitude(centerNorthing * 2 * Math.PI), lon: normalizeSignedAngleDeg((west + east) / 2) },
    zoom: Math.max(zoom, ZOOM_RANGE.min),
  };
}

export function resolveCamera(
  target: CameraTarget,
  size: { width: number; height: number },
  padding: MapInsets,
): MapCamera {
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const northUp = { bearingDeg: 0, pitchDeg: 0, padding };
  if (target.kind === "bounds") return { ...fitBounds(target.bounds, width, height), ...northUp };

  const view = { center: { lat: target.point.lat, lon: target.point.lon }, zoom: target.zoom };
  if (target.kind === "point") return { ...view, ...northUp };

  // The point is two thirds of the way down, so that most of the map shows what is ahead.
  const top = padding.top + Math.max(Math.round(height / 3), 0);
  return { ...view, bearingDeg: target.courseDeg, pitchDeg: COURSE_UP_PITCH_DEG, padding: { ...padding, top } };
}

/** The camera in the form that both MapLibre libraries take. */
export function toCameraOptions({ center, zoom, bearingDeg, pitchDeg, padding }: MapCamera) {
  const lngLat: [number, number] = [center.lon, center.lat];
  return { center: lngLat, zoom, bearing: bearingDeg, pitch: pitchDeg, padding };
}
