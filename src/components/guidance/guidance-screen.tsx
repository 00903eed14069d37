// SKELETON
export function GuidanceScreen() {
  return null;
}
