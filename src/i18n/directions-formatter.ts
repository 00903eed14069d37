import type { Fix } from "@/domain/location/fix";
import { findStartTurn } from "@/domain/navigation/departure";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import { findJoinTurn, findTurn } from "@/domain/navigation/guidance-plan";
import { getReliableCourseDeg } from "@/domain/navigation/motion";
import { getDistanceToTurnM } from "@/domain/navigation/step-progress";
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

function formatWayToPath(name: string | null, lng: Language): string {
  if (name === null) return i18n.t("navigation.instruction.joinPath", { lng });
  return i18n.t("navigation.instruction.joinNamedPath", { name, lng });
}

/** `fix` is null when there is no current position. */
export function formatDirections({ plan, navState }: Guidance, fix: Fix | null, lng: Language): Directions {
  if (navState.state === "arrived") return { kind: "arrived" };
  if (!fix) return { kind: "noFix" };

  const { reason, bearingDeg, distanceM } = getTarget(plan, navState, fix);
  const turn = findTurn(plan, navState.stepIndex);
  if (turn && reason === "followLine") {
    const startTurn = findStartTurn(plan, navState);
    const distToStepM = startTurn ? getDistanceToTurnM(startTurn, startTurn.distanceM - navState.progressM) : distanceM;
    const { maneuver, maneuverBearingDeg: arrowDeg, instruction, name, exitNumber } = startTurn ?? turn;
    return { kind: "turn", maneuver, arrowDeg, distToStepM, instruction, name, exitNumber };
  }

  const arrowDeg = getArrowDeg(bearingDeg, getReliableCourseDeg(fix));
  if (reason === "wrongWay") return { kind: reason, bearingDeg, arrowDeg, distanceM };
  const arrow = { kind: DIRECTIONS_KINDS[reason], bearingDeg, arrowDeg, distanceM };
  if (reason === "offRoute") return { ...arrow, instruction: formatCorrectiveTurn(arrowDeg, bearingDeg, lng) };
  const joinTurn = reason === "offPath" ? findJoinTurn(plan, navState.stepIndex) : null;
  if (joinTurn) return { ...arrow, instruction: formatWayToPath(joinTurn.name, lng) };
  return { ...arrow, instruction: i18n.t(`navigation.instruction.${reason}`, { label: plan.destination.label, lng }) };
}
