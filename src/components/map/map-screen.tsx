// SKELETON
export function MapScreen() {
  return null;
}
