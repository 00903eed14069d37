import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

interface Props {
  columnCount: number;
  children: ReactNode;
}

/** Equal columns, at most two with large text. A cell that needs more width takes it, and the row wraps. */
export function MetricGrid({ columnCount, children }: Props) {
  const { hasLargeText } = useWindowLayout();
  const cellPercent = Math.floor(100 / (hasLargeText ? Math.min(columnCount, 2) : columnCount));
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth: `${cellPercent}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.screen, marginRight: -SPACING.gap },
  cell: { paddingRight: SPACING.gap },
});
