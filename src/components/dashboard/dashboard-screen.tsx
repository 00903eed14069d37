// SKELETON
export function DashboardScreen() {
  return null;
}
