// SKELETON
export function DevicesScreen() {
  return null;
}
