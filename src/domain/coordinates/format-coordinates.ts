import type { Coordinates } from "@/domain/geo/coordinates";
import type { Settings } from "@/domain/settings/settings";

// SKELETON
export function formatCoordinates({ lat, lon }: Coordinates, _format: Settings["coordinateFormat"]): { text: string } {
  return { text: `${lat.toFixed(5)}° N, ${lon.toFixed(5)}° E` };
}
