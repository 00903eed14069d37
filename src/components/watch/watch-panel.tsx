/** The watch section of the Devices screen. */
// SKELETON
export function WatchPanel() {
  return null;
}
