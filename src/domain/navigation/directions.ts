import type { Maneuver } from "@/domain/routing/route";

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
  /** `bearingDeg` is from true north. `arrowDeg` is relative to the course, and null when the course is unknown. */
  | {
      /** `alongLine` points along a line that has no turns. */
      kind: "straightLine" | "alongLine" | "wrongWay" | "offRoute";
      bearingDeg: number;
      arrowDeg: number | null;
      distanceM: number;
      instruction: string;
    }
  | { kind: "noFix" }
  | { kind: "arrived" };
