import type { TFunction } from "i18next";
import type { StepWithoutText } from "@/domain/routing/steps/assemble-route";
import { MIN_FULL_TURN_DEG } from "@/domain/routing/steps/classify-turn";

const EXIT_ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth"] as const;

type StepDescription = Pick<StepWithoutText, "maneuver" | "name" | "exitNumber" | "maneuverBearingDeg" | "isOffPath">;

function formatAction(t: TFunction, { maneuver, exitNumber, maneuverBearingDeg }: StepDescription): string {
  if (maneuver === "roundabout" && exitNumber !== null) {
    const ordinal = EXIT_ORDINALS[exitNumber - 1];
    return ordinal
      ? t("routing.roundaboutOrdinalExit", { ordinal: t(`routing.exitOrdinal.${ordinal}`) })
      : t("routing.roundaboutNumberedExit", { exitNumber });
  }
  if (maneuver === "stairs" && Math.abs(maneuverBearingDeg) >= MIN_FULL_TURN_DEG) {
    return t(maneuverBearingDeg > 0 ? "routing.stairsRight" : "routing.stairsLeft");
  }
  return t(`routing.maneuver.${maneuver}`);
}

/**
 * `previousName` is the street or trail before the maneuver.
 * The Finnish phrases keep names in the nominative, because an arbitrary name cannot be inflected reliably.
 */
export function formatInstruction(t: TFunction, step: StepDescription, previousName: string | null): string {
  const { maneuver, name } = step;
  const action = formatAction(t, step);
  const isJoin = step.isOffPath && maneuver !== "arrive";
  if (name === null) return isJoin ? t("routing.joinRoute", { action }) : action;
  const isSameWay = name === previousName && !isJoin;
  if (maneuver === "continue" && isSameWay) return t("routing.named.continueSameWay", { name });
  if (maneuver === "continue" || maneuver === "ferry") return t(`routing.named.${maneuver}`, { name });
  return t(isSameWay ? "routing.named.sameWay" : "routing.named.turn", { action, name });
}
