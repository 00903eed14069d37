// SKELETON
export function createFakeAnnouncer() {
  return {};
}
