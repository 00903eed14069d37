import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/common/screen";
import { FixedColumn, ScrollingColumn } from "@/components/common/scrolling-column";
import { SIDE_COLUMN_WIDTH, SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Stays at thumb height below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  /** A `MapPanel`. Null keeps one column in any window. */
  sideMap: ReactNode;
  testID: string;
}

/** A scrolling column, with a map beside it when the window has room for two columns. */
export function SideMapScreen({ header, children, footer, isScrollable = true, sideMap, testID }: Props) {
  const hasTwoColumns = useWindowLayout().hasTwoColumns && sideMap !== null;
  const Column = isScrollable ? ScrollingColumn : FixedColumn;
  return (
    <Screen header={header} isScrollable={false} isFullWidth={hasTwoColumns} testID={testID}>
      <View style={styles.columns}>
        <View style={hasTwoColumns ? styles.sideColumn : styles.fill}>
          <Column footer={footer}>{children}</Column>
        </View>
        {hasTwoColumns && <View style={styles.mapColumn}>{sideMap}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  mapColumn: { flex: 1, paddingRight: SPACING.screen, paddingBottom: SPACING.gap },
});
