// SKELETON
export function WaypointsScreen() {
  return null;
}
