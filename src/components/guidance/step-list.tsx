import { atom } from "jotai";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { directionsAtom, guidanceAtom, stepIndexAtom } from "@/atoms/navigation-atoms";
import { Text } from "@/components/common/text";
import { LARGE_TOUCH_TARGET_SIZE, SPACING } from "@/constants/layout";
import { findStartTurn } from "@/domain/navigation/departure";
import type { Step, Turn } from "@/domain/routing/route";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ManeuverIcon } from "./maneuver-icon";

/** Otherwise the next step has no known distance, and would contradict the way back that the card shows. */
const isFollowingRouteAtom = atom((get) => {
  const kind = get(directionsAtom)?.kind;
  return kind === "turn" || kind === "straightLine";
});

const startTurnAtom = atom((get) => {
  const guidance = get(guidanceAtom);
  return guidance && findStartTurn(guidance.plan, guidance.navState);
});

/** The card's distance, which before a start turn is shorter than the step's. */
const currentDistanceAtom = atom((get) => {
  const directions = get(directionsAtom);
  return directions?.kind === "turn" ? directions.distToStepM : (get(guidanceAtom)?.navState.distToStepM ?? null);
});

/** `startTurn` lies within the first step. */
function insertStartTurn(steps: Step[], startTurn: Turn | null): Turn[] {
  const [firstStep, ...laterSteps] = steps;
  if (!startTurn || !firstStep) return steps;
  return [startTurn, { ...firstStep, distanceM: firstStep.distanceM - startTurn.distanceM }, ...laterSteps];
}

function StepDistance({ distanceM }: { distanceM: number | null }) {
  const { formatRoundedDistance } = useFormatter();
  return (
    <Text variant="captionStrong" color="secondaryText" isTabular>
      {formatRoundedDistance(distanceM).text}
    </Text>
  );
}

function CurrentStepDistance() {
  return <StepDistance distanceM={useLiveValue(currentDistanceAtom)} />;
}

function StepRow({ step, isNext }: { step: Turn; isNext: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasLargeText } = useWindowLayout();
  const isCurrent = useLiveValue(isFollowingRouteAtom) && isNext;
  const distance = isCurrent ? <CurrentStepDistance /> : <StepDistance distanceM={isNext ? null : step.distanceM} />;
  return (
    <View accessible testID="step-row" style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}>
      <ManeuverIcon
        maneuver={step.maneuver}
        turnDeg={step.maneuverBearingDeg}
        size={26}
        color={isCurrent ? "primary" : "text"}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{step.instruction}</Text>
        {step.isOffPath && (
          <Text variant="caption" color="secondaryText">
            {t("navigation.guidance.offPath")}
          </Text>
        )}
        {hasLargeText && distance}
      </View>
      {!hasLargeText && distance}
    </View>
  );
}

/** The steps that are still ahead, each with the distance to it from the one before. */
export function StepList({ steps }: { steps: Step[] }) {
  const stepIndex = useLiveValue(stepIndexAtom);
  const startTurn = useLiveValue(startTurnAtom);
  return (
    <FlatList
      data={insertStartTurn(steps.slice(stepIndex), startTurn)}
      keyExtractor={(_step, index) => String(stepIndex + index)}
      renderItem={({ item, index }) => <StepRow step={item} isNext={index === 0} />}
      initialNumToRender={16}
      tabIndex={0}
      testID="step-list"
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.panel,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
});
