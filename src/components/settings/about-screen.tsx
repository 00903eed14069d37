// SKELETON
export function AboutScreen() {
  return null;
}
