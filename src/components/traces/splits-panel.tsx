import { cumsum, max } from "d3-array";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Split } from "@/domain/traces/splits";
import type { Trace } from "@/domain/traces/trace";
import { getAverageSpeedMps } from "@/domain/trip/trip";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useWindowLayout } from "@/hooks/use-window-layout";

const COLLAPSED_ROW_COUNT = 10;

/** In a narrower window, or with large text, the figures need the width of the bars too. */
const MIN_WIDTH_WITH_BARS = 360;

/** Four columns of figures fit the narrowest phone up to this text scale. */
const MAX_TABLE_TEXT_SCALE = 1.4;

function getSplitSpeedMps(split: Split): number | null {
  return getAverageSpeedMps(split.distanceM, split.movingMs);
}

export function SplitsPanel({ trace, splits }: { trace: Trace; splits: Split[] }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatAltitude, formatDistance, formatPace } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, hasLargeText } = useWindowLayout();
  const hasBars = width >= MIN_WIDTH_WITH_BARS && !hasLargeText;
  const distanceStyle = hasBars ? styles.distance : styles.fill;
  const cellStyle = [styles.cell, hasBars ? styles.narrowCell : styles.fill];

  const hasTimes = trace.durationMs !== null;
  const paceColumns = [
    { title: formatPace(null).unit, formatCell: (split: Split) => formatPace(getSplitSpeedMps(split)).value },
  ];
  const climbColumns = [
    { title: t("traces.statistics.ascent"), formatCell: (split: Split) => formatAltitude(split.ascentM).text },
    { title: t("traces.statistics.descent"), formatCell: (split: Split) => formatAltitude(split.descentM).text },
  ];
  const columns = [...(hasTimes ? paceColumns : []), ...(trace.altMaxM === null ? [] : climbColumns)];
  // A single split would repeat the trace's own statistics.
  if (columns.length === 0 || splits.length < 2) return null;

  const endDistancesM = cumsum(splits, (split) => split.distanceM);
  const getBarValue = (split: Split) => (hasTimes ? (getSplitSpeedMps(split) ?? 0) : split.ascentM);
  const maxBarValue = max(splits, getBarValue) || 1;

  function renderRow(split: Split, index: number) {
    const endDistance = formatDistance(endDistancesM[index] ?? 0, index === splits.length - 1 ? 2 : 0);
    const spokenCells = columns.map(({ title, formatCell }) => `${title} ${formatCell(split)}`);
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={[endDistance.text, ...spokenCells].join(", ")}
        style={styles.row}
        testID="split-row"
      >
        <Text variant="control" isTabular maxFontSizeMultiplier={MAX_TABLE_TEXT_SCALE} style={distanceStyle}>
          {endDistance.value}
        </Text>
        {hasBars && (
          <View style={styles.fill}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * getBarValue(split)) / maxBarValue}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
        )}
        {columns.map(({ title, formatCell }) => (
          <Text
            key={title}
            variant="captionStrong"
            isTabular
            maxFontSizeMultiplier={MAX_TABLE_TEXT_SCALE}
            style={cellStyle}
          >
            {formatCell(split)}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionLabel>{t("traces.splits.title")}</SectionLabel>
      <Panel testID="trace-splits">
        <View aria-hidden style={styles.row}>
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1} style={distanceStyle}>
            {formatDistance(null).unit}
          </Text>
          {hasBars && <View style={styles.fill} />}
          {columns.map(({ title }) => (
            <Text key={title} variant="label" color="secondaryText" maxFontSizeMultiplier={1} style={cellStyle}>
              {title}
            </Text>
          ))}
        </View>
        {(isExpanded ? splits : splits.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
        {splits.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={
              isExpanded ? t("traces.splits.showFewer") : t("traces.splits.showAll", { splitCount: splits.length })
            }
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
            testID="toggle-splits"
          />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 22 },
  fill: { flex: 1 },
  distance: { width: 60 },
  bar: { minWidth: SPACING.gap, height: SPACING.gap, borderRadius: SPACING.tight },
  cell: { textAlign: "right" },
  narrowCell: { width: "20%", minWidth: 68, maxWidth: 80 },
});
