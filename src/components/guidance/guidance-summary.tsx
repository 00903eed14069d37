import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { guidanceAtom, travelledDistanceAtom } from "@/atoms/navigation-atoms";
import { Button } from "@/components/common/button";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { LiveMetric } from "@/components/dashboard/live-metric";
import { SPACING } from "@/constants/layout";
import type { Guidance } from "@/domain/navigation/guidance";
import { estimateRemainingMs } from "@/domain/navigation/travel-time";
import { HOUR_MS } from "@/domain/units/durations";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { createMeasurement } from "@/i18n/formatter";
import { RouteNotes } from "./route-notes";

/** A time of day alone is ambiguous for an arrival that is further off than this. */
const MAX_TIME_ONLY_MS = 18 * HOUR_MS;

function ProgressSummary({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { navigation } = useRuntime();
  const { formatDistance, formatRoundedDistance, formatTime, formatDayAndMonth } = useFormatter();
  const travelledM = useLiveValue(travelledDistanceAtom);
  const { hasLargeText } = useWindowLayout();
  const remainingMs = estimateRemainingMs(guidance);
  const timeMs = useCurrentTime(1000);
  const arrivalTimeMs = timeMs + remainingMs;
  const arrival = remainingMs > MAX_TIME_ONLY_MS ? formatDayAndMonth(arrivalTimeMs) : formatTime(arrivalTimeMs);

  const remaining = (
    <Metric
      label={t("navigation.guidance.remaining")}
      measurement={formatRoundedDistance(guidance.navState.remainingM)}
      size={hasLargeText ? "small" : "large"}
      testID="guidance-remaining"
    />
  );
  const totals = (
    <MetricGrid columnCount={3}>
      {hasLargeText && remaining}
      <Metric
        label={t("navigation.guidance.travelled")}
        measurement={formatDistance(travelledM)}
        testID="guidance-travelled"
      />
      <LiveMetric name="speed" testID="guidance-speed" />
      <Metric
        label={t("navigation.guidance.arrival")}
        measurement={createMeasurement(arrival)}
        testID="guidance-arrival"
      />
    </MetricGrid>
  );
  const notes = <RouteNotes guidance={guidance} timeMs={timeMs} arrivalTimeMs={arrivalTimeMs} />;
  const endButton = (
    <Button
      label={t("navigation.guidance.end")}
      variant="destructiveSecondary"
      isLarge
      onPress={navigation.endNavigation}
      testID="end-navigation"
    />
  );

  if (hasLargeText) {
    return (
      <>
        {totals}
        {notes}
        {endButton}
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        {remaining}
        {endButton}
      </View>
      {notes}
      <View style={[styles.totals, { borderColor: colors.divider }]}>{totals}</View>
    </>
  );
}

function ArrivalSummary() {
  const { t } = useTranslation();
  const { navigation } = useRuntime();
  const { formatDistance } = useFormatter();
  const travelledM = useLiveValue(travelledDistanceAtom);
  return (
    <View style={styles.row}>
      <Metric
        label={t("navigation.guidance.travelled")}
        measurement={formatDistance(travelledM)}
        size="large"
        testID="guidance-travelled"
      />
      <Button
        label={t("common.done")}
        icon="check"
        isLarge
        onPress={navigation.endNavigation}
        testID="finish-navigation"
        style={styles.doneButton}
      />
    </View>
  );
}

export function GuidanceSummary() {
  const guidance = useLiveValue(guidanceAtom);
  if (!guidance) return null;
  return guidance.navState.state === "arrived" ? <ArrivalSummary /> : <ProgressSummary guidance={guidance} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.gap,
  },
  totals: { borderTopWidth: 1, paddingTop: SPACING.gap },
  doneButton: { minWidth: 140 },
});
