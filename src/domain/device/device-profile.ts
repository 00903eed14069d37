export interface DeviceProfile {
  formFactor: "phone" | "tablet";
  cellularHardware: "present" | "absent" | "unknown";
}

/** Detection can be inconclusive, so only hardware that is known to be absent blocks navigation. */
export function isNavigationSupported({ formFactor, cellularHardware }: DeviceProfile): boolean {
  return formFactor === "phone" || cellularHardware !== "absent";
}
