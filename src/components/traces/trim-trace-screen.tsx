// SKELETON
export function TrimTraceScreen() {
  return null;
}
