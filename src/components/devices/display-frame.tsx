import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

const MIN_HEIGHTS = { landscapePhone: 140, phone: 224, tablet: 380 };

/** Gives the preview and the messages that replace it one size, so that the controls below do not move. */
export function DisplayFrame({
  backgroundColor,
  ...viewProps
}: Omit<ViewProps, "style"> & { backgroundColor: string }) {
  const { hasTwoColumns, isShort } = useWindowLayout();
  const minHeight = isShort ? MIN_HEIGHTS.landscapePhone : MIN_HEIGHTS[hasTwoColumns ? "tablet" : "phone"];
  return <View style={[styles.frame, { backgroundColor, minHeight }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS, overflow: "hidden" },
});
