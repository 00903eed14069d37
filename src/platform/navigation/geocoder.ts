import type { Geocoder } from "@/ports/geocoder";

// SKELETON
export function createGeocoder(): Geocoder {
  return {} as Geocoder;
}
