import type { LocationProvider } from "@/ports/location-provider";

// SKELETON
export function createLocationProvider(): LocationProvider {
  return {} as LocationProvider;
}
