// SKELETON
export function TraceDetailScreen() {
  return null;
}
