import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { findDarknessWarning } from "@/domain/daylight/daylight";
import type { Guidance } from "@/domain/navigation/guidance";
import { getRemainingAscentM } from "@/domain/navigation/travel-time";
import { useFormatter } from "@/hooks/use-formatter";

/** From T3 on the SAC scale, a path can be exposed and need the use of hands. */
const MIN_WARNING_GRADE = 3;

function RouteNote({ icon, text, isWarning = false }: { icon: IconName; text: string; isWarning?: boolean }) {
  const color = isWarning ? "warning" : "text";
  return (
    <Panel color={isWarning ? "warningContainer" : "background"} isPadded={false} style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} isTabular style={styles.text}>
        {text}
      </Text>
    </Panel>
  );
}

interface Props {
  guidance: Guidance;
  timeMs: number;
  arrivalTimeMs: number;
}

/** What lies ahead: the climb, the hardest grade and darkness. */
export function RouteNotes({ guidance: { plan, navState }, timeMs, arrivalTimeMs }: Props) {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  const ascentM = Math.round(getRemainingAscentM(plan, navState));
  const grade = plan.kind === "route" ? plan.hardestGrade : null;
  const darknessWarning =
    plan.travelMode === "walk" ? findDarknessWarning(plan.destination, timeMs, arrivalTimeMs) : null;

  if (ascentM === 0 && grade === null && darknessWarning === null) return null;
  return (
    <View style={styles.notes}>
      {ascentM > 0 && (
        <RouteNote
          icon="trending-up"
          text={t("navigation.guidance.ascentLeft", { ascent: formatAltitude(ascentM).text })}
        />
      )}
      {grade !== null && (
        <RouteNote
          icon="image-filter-hdr"
          text={t("navigation.guidance.grade", { grade })}
          isWarning={grade >= MIN_WARNING_GRADE}
        />
      )}
      {darknessWarning && (
        <RouteNote icon="weather-night" text={t(`navigation.guidance.${darknessWarning}`)} isWarning />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    maxWidth: "100%",
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tight,
  },
  text: { flexShrink: 1 },
});
