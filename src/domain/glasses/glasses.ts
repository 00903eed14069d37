export const MAX_BRIGHTNESS = 15;

export type BluetoothProblem = "off" | "denied" | "unsupported";

/** `unknown`: not asked yet, or the system is still starting Bluetooth or showing its permission prompt. */
export type BluetoothState = "unknown" | "on" | BluetoothProblem;

export interface FoundGlasses {
  deviceId: string;
  name: string;
}

export interface PairedGlasses extends FoundGlasses {
  /** Unix time at which the link was last made or lost. Null until pairing has succeeded. */
  lastConnectedAt: number | null;
}

/** `locationNeeded`: Android 11 and earlier scan only with location access. */
export type ScanFailure = "locationNeeded" | "failed";

export interface GlassesScan {
  state: "idle" | "scanning" | "finished" | ScanFailure;
  results: FoundGlasses[];
}

export type GlassesConnection =
  | { state: "disconnected" | "connecting" | "connected" }
  /** `retryAtMs` is on the monotonic clock. */
  | { state: "reconnecting"; retryAtMs: number; isProbablyPoweredOff: boolean };

export type PairingFailure = "unreachable" | "unsupportedDevice" | "outdatedFirmware";

/** The device answered, but another attempt would fail in the same way. */
export class IncompatibleGlassesError extends Error {
  constructor(
    readonly failure: Exclude<PairingFailure, "unreachable">,
    message: string,
  ) {
    super(message);
  }
}
