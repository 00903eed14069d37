// SKELETON
export function createFakeWatchLink(_clock: import("@/ports/clock").Clock) {
  return {};
}
