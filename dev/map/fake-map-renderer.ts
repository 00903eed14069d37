// SKELETON
export function createFakeMapRenderer() {
  return {};
}
