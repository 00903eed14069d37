// SKELETON
export function createFakeGlassesTransport(_clock: import("@/ports/clock").Clock) {
  return {};
}
