import type { Coordinates } from "@/domain/geo/coordinates";
import { interpolateVertex } from "@/domain/geo/line";
import { type GuidancePlan, OFF_ROUTE_DISTANCE_M } from "./guidance-plan";
import type { Projection } from "./line-index";

/** The passes must coincide for this far each way. The next leg of a switchback also runs the opposite way, but briefly. */
const MIN_RETRACED_M = 150;

/** Two recordings of one path can differ in length by this factor, because of jitter and rests. */
const MAX_LENGTH_RATIO = 2;

/** The passes near `position` that retrace the line before `progressM`, as the two legs of an out-and-back line do. */
export function findOppositePasses(
  { vertices, lineIndex }: GuidancePlan,
  progressM: number,
  position: Coordinates,
): Projection[] {
  const pointBehind = interpolateVertex(vertices, progressM - MIN_RETRACED_M);
  const passesBehind = lineIndex.findProjections(pointBehind, OFF_ROUTE_DISTANCE_M);

  function leadsToPointBehind(pass: Projection): boolean {
    return passesBehind.some((passBehind) => {
      const lengthRatio = (passBehind.progressM - pass.progressM) / MIN_RETRACED_M;
      return lengthRatio >= 1 / MAX_LENGTH_RATIO && lengthRatio <= MAX_LENGTH_RATIO;
    });
  }

  return lineIndex
    .findProjections(position, OFF_ROUTE_DISTANCE_M)
    .filter((pass) => Math.abs(pass.progressM - progressM) >= 2 * MIN_RETRACED_M && leadsToPointBehind(pass));
}
