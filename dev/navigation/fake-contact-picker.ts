// SKELETON
export function createFakeContactPicker() {
  return {};
}
