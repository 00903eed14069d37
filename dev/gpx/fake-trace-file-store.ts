// SKELETON
export function createFakeTraceFileStore() {
  return {};
}
