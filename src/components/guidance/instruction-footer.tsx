import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { IconButton } from "@/components/common/icon-button";
import { Text } from "@/components/common/text";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { findStartTurn } from "@/domain/navigation/departure";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import { findTurn } from "@/domain/navigation/guidance-plan";
import type { ArrowHeading } from "@/hooks/use-arrow-heading";
import { useFormatter } from "@/hooks/use-formatter";
import { ManeuverIcon } from "./maneuver-icon";

const MAX_FOOTER_TEXT_SCALE = 1.4;

interface DetailProps {
  directions: Directions;
  heading: ArrowHeading | null;
  guidance: Guidance;
}

/** A bearing arrow's source, or else the following turn, or else the destination. */
function InstructionDetail({ directions, heading, guidance: { plan, navState } }: DetailProps) {
  const { t } = useTranslation();
  const { formatCourse, formatRoundedDistance } = useFormatter();

  if (heading && "bearingDeg" in directions) {
    return (
      <View style={styles.detail}>
        <Icon name="compass-outline" size={20} />
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
          {formatCourse(directions.bearingDeg).text}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}
          style={styles.shrinking}
        >
          {t(`navigation.guidance.arrowSource.${heading.source}`)}
        </Text>
      </View>
    );
  }

  const startTurn = findStartTurn(plan, navState);
  const nextTurn = directions.kind === "turn" ? findTurn(plan, startTurn ? 0 : navState.stepIndex + 1) : null;
  if (!nextTurn) {
    return (
      <View style={styles.detail}>
        <Icon name="map-marker-outline" size={20} />
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}
          style={styles.shrinking}
        >
          {plan.destination.label}
        </Text>
      </View>
    );
  }

  const distance = formatRoundedDistance(nextTurn.distanceM - (startTurn?.distanceM ?? 0)).text;
  const label = t("navigation.guidance.thenLabel", { distance, instruction: nextTurn.instruction });
  return (
    <View accessible role="group" aria-label={label} testID="following-turn" style={styles.detail}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
        {t("navigation.guidance.then")}
      </Text>
      <ManeuverIcon maneuver={nextTurn.maneuver} turnDeg={nextTurn.maneuverBearingDeg} size={20} color="text" />
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
        {distance}
      </Text>
    </View>
  );
}

export function InstructionFooter({ onOpenSteps, ...detailProps }: DetailProps & { onOpenSteps?: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <InstructionDetail {...detailProps} />
      {onOpenSteps && (
        <IconButton
          icon="format-list-bulleted"
          label={t("navigation.guidance.steps")}
          onPress={onOpenSteps}
          testID="open-steps"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET_SIZE },
  detail: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingLeft: SPACING.panel },
  shrinking: { flexShrink: 1 },
});
