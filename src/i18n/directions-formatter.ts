import type { Fix } from "@/domain/location/fix";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import { findTurn } from "@/domain/navigation/guidance-plan";
import { getReliableCourseDeg } from "@/domain/navigation/motion";
import {
  classifyCorrectiveTurn,
  getArrowDeg,
  getCardinalDirection,
  getTarget,
  type Target,
} from "@/domain/navigation/target";
import type { Language } from "@/domain/settings/language";
import { i18n } from "./index";

const DIRECTIONS_KINDS = {
  offRoute: "offRoute",
  straightLine: "straightLine",
  offPath: "straightLine",
  followLine: "alongLine",
} as const satisfies Record<Exclude<Target["reason"], "wrongWay">, Directions["kind"]>;

/** Left and right need a known heading. Without one, the way back is given as a compass direction. */
export function formatCorrectiveTurn(arrowDeg: number | null, bearingDeg: number, lng: Language): string {
  if (arrowDeg !== null) return i18n.t(`navigation.correctiveTurn.${classifyCorrectiveTurn(arrowDeg)}`, { lng });
  const direction = i18n.t(`navigation.towards.${getCardinalDirection(bearingDeg)}`, { lng });
  return i18n.t("navigation.correctiveTurn.cardinal", { direction, lng });
}

/** `fix` is null when there is no current position. */
export function formatDirections({ plan, navState }: Guidance, fix: Fix | null, lng: Language): Directions {
  if (navState.state === "arrived") return { kind: "arrived" };
  if (!fix) return { kind: "noFix" };

  const { reason, bearingDeg, distanceM } = getTarget(plan, navState, fix);
  const turn = findTurn(plan, navState.stepIndex);
  if (turn && reason === "followLine") {
    const { maneuver, maneuverBearingDeg: arrowDeg, instruction, name, exitNumber } = turn;
    return { kind: "turn", maneuver, arrowDeg, distToStepM: distanceM, instruction, name, exitNumber };
  }

  const arrowDeg = getArrowDeg(bearingDeg, getReliableCourseDeg(fix));
  if (reason === "wrongWay") return { kind: reason, bearingDeg, arrowDeg, distanceM };
  const arrow = { kind: DIRECTIONS_KINDS[reason], bearingDeg, arrowDeg, distanceM };
  if (reason === "offRoute") return { ...arrow, instruction: formatCorrectiveTurn(arrowDeg, bearingDeg, lng) };
  if (reason === "offPath" && turn && turn.maneuver !== "arrive") {
    return { ...arrow, instruction: i18n.t("navigation.instruction.joinPath", { instruction: turn.instruction, lng }) };
  }
  return { ...arrow, instruction: i18n.t(`navigation.instruction.${reason}`, { label: plan.destination.label, lng }) };
}
