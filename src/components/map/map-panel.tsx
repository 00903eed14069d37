import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Panel } from "@/components/common/panel";
import { useAppTheme } from "@/hooks/use-app-theme";

/** Fills the remaining height with a map. It has a border because bare land is close to the background colour. */
export function MapPanel({ children, minHeight = 160 }: { children: ReactNode; minHeight?: number }) {
  const { colors } = useAppTheme();
  return (
    <Panel isPadded={false} style={[styles.panel, { minHeight, borderColor: colors.divider }]}>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, borderWidth: 1, overflow: "hidden" },
});
