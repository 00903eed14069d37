import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { type Coordinates, getBearingDeg } from "@/domain/geo/coordinates";
import type { RawManeuver } from "@/domain/routing/raw-route";
import type { Route } from "@/domain/routing/route";
import { classifyTurn, MIN_FULL_TURN_DEG } from "@/domain/routing/steps/classify-turn";
import { measureLine } from "@/domain/routing/steps/measured-line";
import type { Language } from "@/domain/settings/language";
import { buildRoute } from "@/services/routing/build-route";

const WALKING_SPEED_MPS = 1.4;

const getWalkingTimeMs = (lengthM: number) => (lengthM / WALKING_SPEED_MPS) * 1000;

/** Treats every corner of `polyline` as a junction of unnamed ways. */
export function findCornerManeuvers(polyline: Coordinates[]): RawManeuver[] {
  const line = measureLine(polyline);
  return polyline.flatMap((point, index) => {
    const [previousPoint, nextPoint] = [polyline[index - 1], polyline[index + 1]];
    if (!previousPoint || !nextPoint) return [];

    const turnDeg = normalizeSignedAngleDeg(getBearingDeg(point, nextPoint) - getBearingDeg(previousPoint, point));
    if (Math.abs(turnDeg) < MIN_FULL_TURN_DEG) return [];
    const elapsedMs = getWalkingTimeMs(line.getOffsetM(index));
    return {
      maneuver: classifyTurn(turnDeg),
      startIndex: index,
      endIndex: index,
      elapsedMs,
      name: null,
      exitNumber: null,
    };
  });
}

/** A walking route along `polyline`, condensed and worded as the routers do it. */
export function buildRouteFromPolyline(polyline: Coordinates[], lang: Language = "en"): Route {
  const [from, to] = [polyline[0], polyline[polyline.length - 1]];
  if (!from || !to) throw new RangeError("polyline must not be empty");

  const maneuvers = findCornerManeuvers(polyline);
  const durationMs = getWalkingTimeMs(measureLine(polyline).totalM);
  return buildRoute(
    { polyline, startName: null, maneuvers, durationMs, hardestGrade: null },
    { from, to, lang, fetchedAt: 0 },
  );
}
