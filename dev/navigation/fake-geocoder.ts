// SKELETON
export function createFakeGeocoder(_network: import("@/ports/network").Network) {
  return {};
}
