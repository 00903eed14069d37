import type { Maneuver } from "@/domain/routing/route";

interface BearingArrow {
  /** From true north. */
  bearingDeg: number;
  /** Relative to the course, and null when the course is unknown. */
  arrowDeg: number | null;
  distanceM: number;
}

/** What a heads-up display shows while navigating. `arrowDeg` is relative to straight ahead; right is positive. */
export type Directions =
  | {
      kind: "turn";
      maneuver: Maneuver;
      arrowDeg: number;
      distToStepM: number;
      instruction: string;
      name: string | null;
      exitNumber: number | null;
    }
  /** `alongLine` points along a line that has no turns. */
  | (BearingArrow & { kind: "straightLine" | "alongLine" | "offRoute"; instruction: string })
  | (BearingArrow & { kind: "wrongWay" })
  | { kind: "noFix" }
  | { kind: "arrived" };

/** True for a bearing arrow that has no course to be relative to, as when standing still. */
export function needsCompass(directions: Directions): boolean {
  return "bearingDeg" in directions && directions.arrowDeg === null;
}
