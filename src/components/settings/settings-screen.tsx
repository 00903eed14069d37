// SKELETON
export function SettingsScreen() {
  return null;
}
