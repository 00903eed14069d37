import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Metric } from "@/components/common/metric";
import { MetricGrid } from "@/components/common/metric-grid";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Trace } from "@/domain/traces/trace";
import { getAverageSpeedMps, getMaxSpeedMps } from "@/domain/trip/trip";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormatter } from "@/hooks/use-formatter";

/** Related figures are neighbours in either layout. */
const ORDER_BY_COLUMN_COUNT = {
  2: ["distance", "duration", "average-speed", "max-speed", "ascent", "descent", "highest", "lowest", "average-pace"],
  3: ["distance", "duration", "average-speed", "ascent", "descent", "max-speed", "highest", "lowest", "average-pace"],
} as const;

/** "12 September 2026 · 10:29–14:10". The end has a date of its own when it falls on another day. */
function PeriodText({ startMs, endMs }: { startMs: number; endMs: number }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const formatDateAndTime = (timeMs: number) =>
    t("traces.dateAndTime", { date: formatDate(timeMs), time: formatTime(timeMs) });
  const endText =
    formatDate(endMs) === formatDate(startMs) ? `–${formatTime(endMs)}` : ` – ${formatDateAndTime(endMs)}`;
  return (
    <Text variant="caption" color="secondaryText">
      {formatDateAndTime(startMs) + endText}
    </Text>
  );
}

function getMissingDataKey(hasTimes: boolean, hasAltitude: boolean) {
  if (hasTimes) return hasAltitude ? null : "noAltitude";
  return hasAltitude ? "noTimes" : "noTimesOrAltitude";
}

interface Props {
  trace: Trace;
  columnCount: 2 | 3;
  style?: StyleProp<ViewStyle>;
}

export function TraceStatisticsPanel({ trace, columnCount, style }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAltitude, formatDistance, formatDuration, formatNumber, formatPace, formatSpeed } = useFormatter();

  const hasTimes = trace.durationMs !== null;
  const hasAltitude = trace.altMaxM !== null;
  const missingDataKey = getMissingDataKey(hasTimes, hasAltitude);
  const averageSpeedMps = getAverageSpeedMps(trace.distanceM, trace.durationMs);
  // Duration and ascent are shown as unknown. The figures that derive from them are left out.
  const measurements = {
    distance: formatDistance(trace.distanceM),
    duration: formatDuration(trace.durationMs),
    ascent: formatAltitude(hasAltitude ? trace.ascentM : null),
    ...(hasTimes && {
      "average-speed": formatSpeed(averageSpeedMps),
      "max-speed": formatSpeed(getMaxSpeedMps(trace.maxSpeedMps, averageSpeedMps)),
      "average-pace": formatPace(averageSpeedMps),
    }),
    ...(hasAltitude && {
      descent: formatAltitude(trace.descentM),
      highest: formatAltitude(trace.altMaxM),
      lowest: formatAltitude(trace.altMinM),
    }),
  };

  return (
    <Panel style={style}>
      <MetricGrid columnCount={columnCount}>
        {ORDER_BY_COLUMN_COUNT[columnCount].map((id) => {
          const measurement = measurements[id];
          return (
            measurement && (
              <Metric key={id} label={t(`traces.statistics.${id}`)} measurement={measurement} testID={`trace-${id}`} />
            )
          );
        })}
      </MetricGrid>
      <View style={[styles.notes, { borderColor: colors.divider }]}>
        {hasTimes && trace.endedAt !== null && <PeriodText startMs={trace.createdAt} endMs={trace.endedAt} />}
        <Text variant="caption" color="secondaryText">
          {t("traces.statistics.points", { count: trace.pointCount, formattedCount: formatNumber(trace.pointCount) })}
        </Text>
      </View>
      {missingDataKey && (
        <Text variant="caption" color="secondaryText">
          {t(`traces.statistics.${missingDataKey}`)}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
    marginTop: SPACING.tight,
    paddingTop: SPACING.screen,
    borderTopWidth: 1,
  },
});
