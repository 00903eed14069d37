import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { getWaypointKind, WAYPOINT_KINDS, WAYPOINT_SYMBOLS } from "@/domain/waypoints/waypoint-symbols";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { WAYPOINT_ICONS } from "./waypoint-icons";

export function SymbolPicker({ symbol, onChange }: { symbol: string; onChange: (symbol: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {t("trek.waypoints.symbol")}
      </Text>
      <View role="radiogroup" aria-label={t("trek.waypoints.symbol")} style={styles.options}>
        {WAYPOINT_KINDS.map((kind) => {
          const isSelected = kind === getWaypointKind(symbol);
          const color = isSelected ? "onPrimary" : "text";
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(WAYPOINT_SYMBOLS[kind])}
              testID={`symbol-${kind}`}
              style={[
                styles.option,
                hasLargeText && styles.wideOption,
                { backgroundColor: isSelected ? colors.primary : colors.background },
              ]}
            >
              <Icon name={WAYPOINT_ICONS[kind]} color={color} />
              <Text variant="caption" color={color}>
                {t(`trek.waypoints.symbols.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  option: { flexGrow: 1, flexBasis: "23%", alignItems: "center", paddingVertical: SPACING.gap, borderRadius: RADIUS },
  wideOption: { flexBasis: "48%" },
});
