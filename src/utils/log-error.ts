/** Writes to the device's log only. Nothing is uploaded. */
export function logError(error: unknown): void {
  console.warn(error);
}
