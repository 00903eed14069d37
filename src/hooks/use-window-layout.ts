import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { TWO_COLUMN_MIN_WIDTH } from "@/constants/layout";

const LARGE_TEXT_MIN_SCALE = 1.3;

/** The size of the app's own frame, which is smaller than the screen in split view. */
export function useWindowLayout() {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
