import type { Unsubscribe } from "./subscription";

export interface Compass {
  /** The direction of the top of the screen, in degrees from true north. Null when it is unknown or unreliable. */
  subscribeToHeading: (listener: (headingDeg: number | null) => void) => Unsubscribe;
}
