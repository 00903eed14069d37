import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

const MIN_HEIGHTS = { singleColumn: 224, twoColumns: 360 };
const TALL_WINDOW_MIN_HEIGHT = 600;

/** Gives the preview and the messages that replace it one size, so that the controls below do not move. */
export function DisplayFrame({
  backgroundColor,
  ...viewProps
}: Omit<ViewProps, "style"> & { backgroundColor: string }) {
  const { hasTwoColumns, height } = useWindowLayout();
  const minHeight =
    hasTwoColumns && height >= TALL_WINDOW_MIN_HEIGHT ? MIN_HEIGHTS.twoColumns : MIN_HEIGHTS.singleColumn;
  return <View style={[styles.frame, { backgroundColor, minHeight }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS, overflow: "hidden" },
});
