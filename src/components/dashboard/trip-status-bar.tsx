import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { recordingStatusAtom } from "@/atoms/trip-atoms";
import { AccessoryBar } from "@/components/common/accessory-bar";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { MAX_BAR_TEXT_SCALE } from "@/constants/typography";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";

const ICONS = {
  logging: "record-circle",
  running: "walk",
  paused: "pause-circle",
  autoPaused: "pause-circle",
  notSaved: "alert",
} as const;

function TripTotals() {
  const distance = useLiveValue(measurementAtoms.distance);
  const duration = useLiveValue(measurementAtoms.duration);
  return (
    <Text color="onPrimary" isTabular maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
      {distance.text} · {duration.text}
    </Text>
  );
}

export function TripStatusBar() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const status = useLiveValue(recordingStatusAtom);

  if (status === "ready" || status === "notLogging") return null;
  return (
    <AccessoryBar
      accessibilityHint={t("dashboard.openDashboard")}
      onPress={() => openTab("Dashboard")}
      testID="trip-status-bar"
      color={status === "notSaved" ? "error" : "primary"}
      chevronColor="onPrimary"
    >
      <Icon name={ICONS[status]} size={18} color="onPrimary" />
      <View style={styles.text}>
        <Text variant="control" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {t(`dashboard.status.${status}`)}
        </Text>
        <TripTotals />
      </View>
    </AccessoryBar>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.gap,
    paddingVertical: SPACING.tight,
  },
});
