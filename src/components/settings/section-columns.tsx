import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

/** Two groups of sections: side by side in a wide window, and otherwise one after the other. */
export function SectionColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasTwoColumns } = useWindowLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.columns : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  columns: { flexDirection: "row", gap: SPACING.screen },
  column: { flex: 1 },
});
