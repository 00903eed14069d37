import { type Directions, needsCompass } from "@/domain/navigation/directions";
import { getArrowDeg } from "@/domain/navigation/target";
import { useCompassHeading } from "./use-compass-heading";

/** What a bearing arrow's "up" is: the direction of travel, the top of the device, or north when neither is known. */
export interface ArrowHeading {
  source: "course" | "compass" | "north";
  arrowDeg: number;
}

/** Null when `directions` has no bearing. The compass runs only while there is no course, as when standing still. */
export function useArrowHeading(directions: Directions): ArrowHeading | null {
  const compassHeadingDeg = useCompassHeading(needsCompass(directions));
  if (!("bearingDeg" in directions)) return null;
  if (directions.arrowDeg !== null) return { source: "course", arrowDeg: directions.arrowDeg };

  const arrowDeg = getArrowDeg(directions.bearingDeg, compassHeadingDeg);
  return arrowDeg === null ? { source: "north", arrowDeg: directions.bearingDeg } : { source: "compass", arrowDeg };
}
