import { getBoundsCenter, getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { type PlanePoint, projectToPlane } from "@/domain/geo/local-plane";
import { simplifySegments } from "@/domain/geo/simplify-segments";

/** The side of the square that a thumbnail's path fills. */
export const THUMBNAIL_SIZE = 100;

/** A smaller trace is not enlarged further, so that the jitter of a standing receiver stays a dot. */
const MIN_EXTENT_M = 50;

/** SVG path data, centred and with north up. */
export function createThumbnailPath(segments: Coordinates[][]): string {
  const bounds = getLineBounds(segments.flat());
  if (!bounds) return "";

  const [, , east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const corner = projectToPlane(center, { lat: north, lon: east });
  const metresPerUnit = Math.max(2 * Math.abs(corner.x), 2 * corner.y, MIN_EXTENT_M) / THUMBNAIL_SIZE;

  function formatVertex(vertex: Coordinates): string {
    const { x, y } = projectToPlane(center, vertex);
    return [x, -y].map((offsetM) => Math.round(THUMBNAIL_SIZE / 2 + offsetM / metresPerUnit)).join();
  }

  return simplifySegments(segments, metresPerUnit)
    .map((segment) => `M${segment.map(formatVertex).join("L")}`)
    .join("");
}

export function getThumbnailEnd(thumbnailPath: string): PlanePoint | null {
  const match = /(\d+),(\d+)$/.exec(thumbnailPath);
  return match && { x: Number(match[1]), y: Number(match[2]) };
}
