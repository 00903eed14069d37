import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { languageAtom } from "@/atoms/device-atoms";
import { locationBlockerAtom } from "@/atoms/location-atoms";
import { guidancePlanAtom } from "@/atoms/navigation-atoms";
import type { Directions } from "@/domain/navigation/directions";
import { formatCorrectiveTurn } from "@/i18n/directions-formatter";
import type { ArrowHeading } from "./use-arrow-heading";
import { useFormatter } from "./use-formatter";

/** The headline is the distance to go, or else what has happened. A corrective turn is worded to agree with `heading`. */
export function useDirectionsText(directions: Directions, heading: ArrowHeading | null) {
  const { t } = useTranslation();
  const { formatRoundedDistance } = useFormatter();
  const language = useAtomValue(languageAtom);
  const plan = useAtomValue(guidancePlanAtom);
  const blocker = useAtomValue(locationBlockerAtom);

  switch (directions.kind) {
    case "arrived":
      return { headline: t("navigation.arrived"), instruction: plan?.destination.label ?? "", hasDistance: false };
    case "noFix":
      return {
        headline: t(blocker ? "navigation.guidance.noLocation" : "navigation.guidance.noFix"),
        instruction: t(blocker ? "navigation.guidance.noLocationDetail" : "navigation.guidance.noFixDetail"),
        hasDistance: false,
      };
    case "wrongWay":
      // A distance above "Turn around" would read as the distance to that turn.
      return {
        headline: t("navigation.guidance.wrongWay"),
        instruction: t("navigation.guidance.turnAround"),
        hasDistance: false,
      };
    case "turn":
      return {
        headline: formatRoundedDistance(directions.distToStepM).text,
        instruction: directions.instruction,
        hasDistance: true,
      };
    default: {
      const { kind, distanceM, bearingDeg, instruction } = directions;
      const isCompassTurn = kind === "offRoute" && heading?.source === "compass";
      return {
        headline: formatRoundedDistance(distanceM).text,
        instruction: isCompassTurn ? formatCorrectiveTurn(heading.arrowDeg, bearingDeg, language) : instruction,
        hasDistance: true,
      };
    }
  }
}
