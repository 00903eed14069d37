import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { hasWriteFailedAtom, tripStatusAtom } from "@/atoms/trip-atoms";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";

const ICONS = {
  logging: "record-circle",
  running: "walk",
  paused: "pause-circle",
  autoPaused: "pause-circle",
  notSaved: "alert",
} as const;
const BAR_MAX_TEXT_SCALE = 1.3;

function TripTotals() {
  const distance = useLiveValue(measurementAtoms.distance);
  const duration = useLiveValue(measurementAtoms.duration);
  return (
    <Text color="onPrimary" isTabular maxFontSizeMultiplier={BAR_MAX_TEXT_SCALE}>
      {distance.text} · {duration.text}
    </Text>
  );
}

export function TripStatusBar() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const tripStatus = useLiveValue(tripStatusAtom);
  const hasWriteFailed = useLiveValue(hasWriteFailedAtom);
  const status = hasWriteFailed ? "notSaved" : tripStatus;

  if (status === "ready" || status === "notLogging") return null;
  return (
    <Touchable
      accessibilityHint={t("dashboard.openDashboard")}
      onPress={() => openTab("Dashboard")}
      testID="trip-status-bar"
      style={[
        styles.bar,
        {
          backgroundColor: hasWriteFailed ? colors.error : colors.primary,
          paddingLeft: SPACING.panel + insets.left,
          paddingRight: SPACING.panel + insets.right,
        },
      ]}
    >
      <Icon name={ICONS[status]} size={18} color="onPrimary" />
      <View style={styles.text}>
        <Text variant="control" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_TEXT_SCALE}>
          {t(`dashboard.status.${status}`)}
        </Text>
        <TripTotals />
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.gap,
    paddingVertical: SPACING.tight,
  },
});
