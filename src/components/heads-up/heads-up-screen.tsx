// SKELETON
export function HeadsUpScreen() {
  return null;
}
