/** A map that fills its parent and follows the position, with the active trace. For the tablet Dashboard. */
// SKELETON
export function LiveMap() {
  return null;
}
