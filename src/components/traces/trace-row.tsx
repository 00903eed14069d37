import { useTranslation } from "react-i18next";
import { type PressableProps, StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import type { TraceListItem } from "@/domain/traces/trace";
import { useFormatter } from "@/hooks/use-formatter";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { TraceThumbnail } from "./trace-thumbnail";

const LARGE_THUMBNAIL_MIN_WIDTH = 360;

interface Props extends Omit<PressableProps, "style"> {
  trace: TraceListItem;
  /** True under a heading that already gives the year. */
  isInMonthGroup?: boolean;
}

/** A trace's thumbnail, name, date and totals, as one button. */
export function TraceRow({ trace, isInMonthGroup = false, ...pressableProps }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width } = useWindowLayout();

  const dayText = isInMonthGroup ? formatter.formatDay(trace.createdAt) : formatter.formatDate(trace.createdAt);
  const dateText = trace.durationMs === null ? dayText : `${dayText} · ${formatter.formatTime(trace.createdAt)}`;
  const distanceText = formatter.formatDistance(
    trace.distanceM,
    trace.distanceM < formatter.metresPerDistanceUnit ? 2 : 1,
  ).text;
  const durationText = trace.durationMs === null ? null : formatter.formatRoundedDuration(trace.durationMs);
  const ascentText = trace.altMaxM === null ? null : formatter.formatAltitude(trace.ascentM).text;
  const spokenAscentText = ascentText && t("traces.ascentOf", { ascent: ascentText });

  return (
    <Touchable
      aria-label={[trace.name, dateText, distanceText, durationText, spokenAscentText].filter(Boolean).join(", ")}
      style={styles.row}
      {...pressableProps}
    >
      <TraceThumbnail path={trace.thumbnailPath} size={width < LARGE_THUMBNAIL_MIN_WIDTH ? 56 : 72} />
      <View style={styles.text}>
        <Text variant="subtitle" numberOfLines={2}>
          {trace.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {dateText}
        </Text>
        <View style={styles.totals}>
          <Text variant="captionStrong">{distanceText}</Text>
          {durationText !== null && <Text variant="captionStrong">{durationText}</Text>}
          {ascentText !== null && (
            <View style={styles.ascent}>
              <Icon name="arrow-top-right" size={14} />
              <Text variant="captionStrong">{ascentText}</Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.screen,
    padding: SPACING.gap,
    paddingRight: 0,
  },
  text: { flex: 1 },
  totals: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.screen, marginTop: SPACING.tight },
  ascent: { flexDirection: "row", alignItems: "center" },
});
