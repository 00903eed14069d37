import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { atom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom } from "@/atoms/navigation-atoms";
import { Icon } from "@/components/common/icon";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { LiveMetric } from "@/components/dashboard/live-metric";
import { SpeedCaption } from "@/components/dashboard/speed-caption";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useKeepScreenAwake } from "@/hooks/use-keep-screen-awake";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { HeadsUpDirections } from "./heads-up-directions";

const METRIC_NAMES = ["speed", "distance", "course", "altitude"] as const;
const UNLOCK_PRESS_DURATION_MS = 800;
/** Two lines fit the bar up to this scale. */
const BAR_MAX_TEXT_SCALE = 1.3;
/** Of the height in portrait, and of the width in landscape, where the directions stand beside the values. */
const DIRECTIONS_FRACTION = { height: 0.28, width: 0.38 };
/** Gives values of up to four characters the same size. */
const MAX_VALUE_HEIGHT_PER_WIDTH = 0.38;

const hasDirectionsAtom = atom((get) => get(directionsAtom) !== null);

function LockBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLocked, setIsLocked] = useState(false);
  // Also blocks Android's back button and the back swipe on iOS.
  usePreventRemove(isLocked, () => undefined);
  return (
    <View style={styles.bar}>
      <View style={styles.caption}>
        <SpeedCaption maxTextScale={BAR_MAX_TEXT_SCALE} />
      </View>
      {isLocked ? (
        <Touchable
          delayLongPress={UNLOCK_PRESS_DURATION_MS}
          onLongPress={() => setIsLocked(false)}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={() => setIsLocked(false)}
          testID="heads-up-unlock"
          style={styles.unlock}
        >
          <Text variant="control" color="primary" maxFontSizeMultiplier={BAR_MAX_TEXT_SCALE}>
            {t("trek.headsUp.unlock")}
          </Text>
          <Icon name="lock" size={24} color="primary" />
        </Touchable>
      ) : (
        <>
          <IconButton
            icon="lock-open-variant-outline"
            label={t("trek.headsUp.lock")}
            onPress={() => setIsLocked(true)}
            testID="heads-up-lock"
          />
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={() => navigation.goBack()}
            testID="heads-up-close"
          />
        </>
      )}
    </View>
  );
}

function MetricCells({ width, height, columnCount }: { width: number; height: number; columnCount: number }) {
  const { fontScale } = useWindowLayout();
  const rowCount = METRIC_NAMES.length / columnCount;
  const cellWidth = Math.floor((width + SPACING.gap) / columnCount - SPACING.gap);
  const cellHeight = (height + SPACING.gap) / rowCount - SPACING.gap;
  const labelHeight = TEXT_VARIANTS.label.lineHeight * fontScale;
  const maxValueHeight = Math.min(cellHeight - labelHeight - SPACING.panel, cellWidth * MAX_VALUE_HEIGHT_PER_WIDTH);
  return (
    <View style={[styles.grid, { width }]}>
      {METRIC_NAMES.map((name) => (
        <Panel key={name} isPadded={false} style={[styles.cell, { width: cellWidth, height: cellHeight }]}>
          <LiveMetric
            name={name}
            size="fullScreen"
            maxWidth={cellWidth - 2 * SPACING.panel}
            maxValueHeight={maxValueHeight}
            testID={`heads-up-${name}`}
          />
        </Panel>
      ))}
    </View>
  );
}

export function HeadsUpScreen() {
  const frame = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasDirections = useLiveValue(hasDirectionsAtom);
  useKeepScreenAwake();
  useLocationUpdates();

  const contentSize = {
    width: frame.width - insets.left - insets.right - 2 * SPACING.screen,
    height: frame.height - insets.top - insets.bottom - TOUCH_TARGET_SIZE - SPACING.gap,
  };
  const isLandscape = contentSize.width > contentSize.height;
  const splitAxis = isLandscape ? "width" : "height";
  const directionsLength = contentSize[splitAxis] * DIRECTIONS_FRACTION[splitAxis];
  const metricsLength = contentSize[splitAxis] - (hasDirections ? directionsLength + SPACING.gap : 0);
  const directionsSize = { ...contentSize, [splitAxis]: directionsLength };
  const metricsSize = { ...contentSize, [splitAxis]: metricsLength };
  return (
    <Screen isFullWidth isScrollable={false} header={<LockBar />} testID="heads-up">
      <View style={[styles.content, isLandscape && styles.row]}>
        {hasDirections && <HeadsUpDirections {...directionsSize} isStacked={isLandscape} />}
        <MetricCells {...metricsSize} columnCount={isLandscape ? 2 : 1} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", height: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.tight },
  caption: { flex: 1, paddingLeft: SPACING.screen },
  unlock: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  row: { flexDirection: "row" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  cell: { justifyContent: "center", paddingHorizontal: SPACING.panel },
});
