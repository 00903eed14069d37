import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Metric } from "@/components/common/metric";
import { Panel } from "@/components/common/panel";
import type { TraceListTotals } from "@/domain/traces/trace";
import { HOUR_MS } from "@/domain/units/durations";
import { useFormatter } from "@/hooks/use-formatter";
import { createMeasurement, UNAVAILABLE_VALUE } from "@/i18n/formatter";

function getFractionDigits(value: number): number {
  return value < 100 ? 1 : 0;
}

export function TraceTotalsPanel({ totals }: { totals: TraceListTotals }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distanceDigits = getFractionDigits(totals.distanceM / formatter.metresPerDistanceUnit);
  const hours = totals.durationMs === null ? null : totals.durationMs / HOUR_MS;
  const hoursText = hours === null ? UNAVAILABLE_VALUE : formatter.formatNumber(hours, getFractionDigits(hours));
  return (
    <Panel color="primaryContainer" style={styles.panel}>
      <Metric
        size="medium"
        style={styles.metric}
        label={t("traces.totals.distance")}
        measurement={formatter.formatDistance(totals.distanceM, distanceDigits)}
        testID="total-distance"
      />
      <Metric
        size="medium"
        style={styles.metric}
        label={t("traces.totals.duration")}
        measurement={createMeasurement(hoursText, "h")}
        testID="total-duration"
      />
      <Metric
        size="medium"
        style={styles.metric}
        label={t("traces.statistics.ascent")}
        measurement={formatter.formatAltitude(totals.ascentM)}
        testID="total-ascent"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap" },
  metric: { flexGrow: 1 },
});
