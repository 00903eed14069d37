import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { LANDSCAPE_MIN_WIDTH, SHORT_WINDOW_MAX_HEIGHT, TWO_COLUMN_MIN_WIDTH } from "@/constants/layout";
import { MAX_TEXT_SCALE } from "@/constants/typography";

const LARGE_TEXT_MIN_SCALE = 1.3;

/** The size of the app's own frame, which is smaller than the screen in split view. */
export function useWindowLayout() {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_TEXT_SCALE),
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH,
    isLandscape: width > height && width >= LANDSCAPE_MIN_WIDTH,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
