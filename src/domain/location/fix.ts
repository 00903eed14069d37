import type { Coordinates } from "@/domain/geo/coordinates";

export interface Fix extends Coordinates {
  /** Height above mean sea level. */
  altM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  hAccM: number;
  vAccM: number | null;
  /** Unix time of the measurement, in whole milliseconds. */
  ts: number;
  /** The receiver's own time, when `ts` has been moved to the device's clock or to a departure. */
  receiverTs?: number;
  /** Set when the receiver reported no speed. `speedMps` is then 0 whenever noise hides the travel. */
  isSpeedDerived?: boolean;
}
