// SKELETON
export function NavigateScreen() {
  return null;
}
