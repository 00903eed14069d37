// SKELETON
export function TripStatusBar() {
  return null;
}
