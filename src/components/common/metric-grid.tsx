import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";

interface Props {
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A cell that needs more width, as with large text, takes it and the row wraps. */
export function MetricGrid({ columnCount, children }: Props) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.screen, marginRight: -SPACING.gap },
  cell: { paddingRight: SPACING.gap },
});
