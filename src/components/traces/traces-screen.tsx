// SKELETON
export function TracesScreen() {
  return null;
}
