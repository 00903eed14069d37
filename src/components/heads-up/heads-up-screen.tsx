import { atom } from "jotai";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { LiveMetric } from "@/components/dashboard/live-metric";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useKeepScreenAwake } from "@/hooks/use-keep-screen-awake";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { HeadsUpDirections } from "./heads-up-directions";
import { LockBar } from "./lock-bar";

const METRIC_NAMES = ["speed", "distance", "course", "altitude"] as const;
const DIRECTIONS_HEIGHT_FRACTION = 0.28;
const DIRECTIONS_WIDTH_FRACTION = 0.38;
/** Gives values of up to four characters the same size. */
const MAX_VALUE_HEIGHT_PER_WIDTH = 0.38;
const LARGE_CELL_MIN_SIZE = 160;
const LARGE_CELL_CAPTION_SCALE = 1.4;

const hasDirectionsAtom = atom((get) => get(directionsAtom) !== null);

function MetricCells({ width, height, columnCount }: { width: number; height: number; columnCount: number }) {
  const { fontScale, hasLargeText } = useWindowLayout();
  const rowCount = METRIC_NAMES.length / columnCount;
  const cellWidth = Math.floor((width + SPACING.gap) / columnCount - SPACING.gap);
  const cellHeight = (height + SPACING.gap) / rowCount - SPACING.gap;
  const isLargeCell = Math.min(cellWidth, cellHeight) >= LARGE_CELL_MIN_SIZE;
  const captionScale = isLargeCell && !hasLargeText ? LARGE_CELL_CAPTION_SCALE : 1;
  const labelHeight = TEXT_VARIANTS.label.lineHeight * captionScale * fontScale;
  const valueHeight = Math.min(cellHeight - labelHeight - SPACING.panel, cellWidth * MAX_VALUE_HEIGHT_PER_WIDTH);
  return (
    <View style={[styles.grid, { width }]}>
      {METRIC_NAMES.map((name) => (
        <Panel key={name} isPadded={false} style={[styles.cell, { width: cellWidth, height: cellHeight }]}>
          <LiveMetric
            name={name}
            size="fullScreen"
            maxWidth={cellWidth - 2 * SPACING.panel}
            valueHeight={valueHeight}
            captionScale={captionScale}
            testID={`heads-up-${name}`}
          />
        </Panel>
      ))}
    </View>
  );
}

/** The directions stand beside the values in landscape, and above them in portrait. */
function splitContent({ width, height }: { width: number; height: number }, isLandscape: boolean) {
  if (isLandscape) {
    const directionsWidth = width * DIRECTIONS_WIDTH_FRACTION;
    return {
      directionsSize: { width: directionsWidth, height },
      remainingSize: { width: width - directionsWidth - SPACING.gap, height },
    };
  }
  const directionsHeight = height * DIRECTIONS_HEIGHT_FRACTION;
  return {
    directionsSize: { width, height: directionsHeight },
    remainingSize: { width, height: height - directionsHeight - SPACING.gap },
  };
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
  const { directionsSize, remainingSize } = splitContent(contentSize, isLandscape);
  const metricsSize = hasDirections ? remainingSize : contentSize;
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
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  row: { flexDirection: "row" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  cell: { justifyContent: "center", paddingHorizontal: SPACING.panel },
});
