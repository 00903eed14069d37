import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Trace } from "@/domain/traces/trace";
import { useFormatter } from "@/hooks/use-formatter";

/** Distance, duration and ascent on one line. What the trace does not know is left out. */
export function TraceFigures({ trace: { distanceM, durationMs, ascentM, altMaxM } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { formatAltitude, formatDistance, formatRoundedDuration, metresPerDistanceUnit } = useFormatter();
  const ascent = formatAltitude(ascentM).text;
  return (
    <View style={styles.figures}>
      <Text variant="captionStrong">{formatDistance(distanceM, distanceM < metresPerDistanceUnit ? 2 : 1).text}</Text>
      {durationMs !== null && <Text variant="captionStrong">{formatRoundedDuration(durationMs)}</Text>}
      {altMaxM !== null && (
        <View style={styles.ascent}>
          <Icon name="arrow-top-right" size={14} />
          <Text variant="captionStrong" aria-label={t("traces.ascentOf", { ascent })}>
            {ascent}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.screen, marginTop: SPACING.tight },
  ascent: { flexDirection: "row", alignItems: "center" },
});
