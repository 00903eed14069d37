// SKELETON
export function OfflineMapsScreen() {
  return null;
}
