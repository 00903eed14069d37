import { useTranslation } from "react-i18next";
import { type PressableProps, StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import type { TraceListItem } from "@/domain/traces/trace";
import { useFormatter } from "@/hooks/use-formatter";
import { useThumbnailSize } from "@/hooks/use-thumbnail-size";
import { TraceFigures } from "./trace-figures";
import { TraceThumbnail } from "./trace-thumbnail";

interface Props extends Omit<PressableProps, "style"> {
  trace: TraceListItem;
  /** True under a heading that already gives the year. */
  isInMonthGroup?: boolean;
}

/** A trace's thumbnail, name, date and totals, as one button. */
export function TraceRow({ trace, isInMonthGroup = false, ...pressableProps }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const thumbnailSize = useThumbnailSize();

  const dayText = isInMonthGroup ? formatter.formatDay(trace.createdAt) : formatter.formatDate(trace.createdAt);
  const dateText =
    trace.durationMs === null
      ? dayText
      : t("traces.dateAndTime", { date: dayText, time: formatter.formatTime(trace.createdAt) });

  return (
    <Touchable style={styles.row} {...pressableProps}>
      <TraceThumbnail path={trace.thumbnailPath} size={thumbnailSize} />
      <View style={styles.text}>
        <Text variant="subtitle" numberOfLines={2}>
          {trace.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {dateText}
        </Text>
        <TraceFigures trace={trace} />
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
});
