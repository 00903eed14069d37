import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createAdjustableProps } from "@/components/common/adjustable-props";
import { IconButton } from "@/components/common/icon-button";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-formatter";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";

/** The buttons are finer than a finger on the timeline. A screen reader's swipes stand in for dragging. */
const STEP_COUNT = { button: 1000, accessibility: 50 };

interface Props {
  name: "start" | "end";
  /** The time and distance at the handle. */
  timeMs: number | null;
  distanceM: number;
  /** Of the whole trace. */
  pointCount: number;
  onMove: (seqOffset: number) => void;
}

/** Where one handle stands, with buttons that move it in small steps. */
export function TrimHandleRow({ name, timeMs, distanceM, pointCount, onMove }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatTime } = useFormatter();
  const label = t(`traces.trim.${name}`);
  // With large text, the line would otherwise break between the number and its unit.
  const distanceText = preventLineBreaks(formatDistance(distanceM).text);
  const valueText =
    timeMs === null
      ? distanceText
      : t("traces.trim.timeAndDistance", { time: formatTime(timeMs), distance: distanceText });
  const buttonStep = Math.ceil(pointCount / STEP_COUNT.button);
  const accessibilityStep = Math.ceil(pointCount / STEP_COUNT.accessibility);
  return (
    <View style={styles.row}>
      <View
        {...createAdjustableProps(label, valueText, (direction) => onMove(direction * accessibilityStep))}
        style={styles.value}
        testID={`trim-${name}`}
      >
        <Text variant="label" color="secondaryText">
          {timeMs === null ? label : `${label} · ${formatDay(timeMs)}`}
        </Text>
        <Text variant="subtitle" isTabular>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t("traces.trim.moveEarlier", { handle: label })}
        onPress={() => onMove(-buttonStep)}
        testID={`trim-${name}-earlier`}
      />
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t("traces.trim.moveLater", { handle: label })}
        onPress={() => onMove(buttonStep)}
        testID={`trim-${name}-later`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minWidth: 260, flexDirection: "row", alignItems: "center", marginRight: -SPACING.gap },
  value: { flexGrow: 1, flexShrink: 1 },
});
