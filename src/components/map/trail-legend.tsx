import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { MAP_COLORS } from "@/domain/map/style/map-colors";
import { TRAIL_DASHES } from "@/domain/map/style/transport-layers";
import { useAppTheme } from "@/hooks/use-app-theme";

const TRAIL_KINDS = ["track", "easyTrail", "mountainTrail", "alpineTrail"] as const;
const SAMPLE_LENGTH = 40;
const SAMPLE_WIDTH = 2.5;

export function TrailLegend() {
  const { t } = useTranslation();
  const colors = MAP_COLORS[useAppTheme().scheme];
  return (
    <View style={styles.legend}>
      <SectionLabel>{t("map.legend.title")}</SectionLabel>
      {TRAIL_KINDS.map((kind) => (
        <View key={kind} style={styles.row}>
          <Svg width={SAMPLE_LENGTH} height={2 * SAMPLE_WIDTH} aria-hidden>
            <Line
              x2={SAMPLE_LENGTH}
              y1={SAMPLE_WIDTH}
              y2={SAMPLE_WIDTH}
              stroke={colors[kind]}
              strokeWidth={SAMPLE_WIDTH}
              strokeDasharray={TRAIL_DASHES[kind]?.map((length) => length * SAMPLE_WIDTH)}
            />
          </Svg>
          <Text variant="caption" style={styles.label}>
            {t(`map.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.tight },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.screen },
  label: { flex: 1 },
});
