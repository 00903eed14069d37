import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { SIDE_COLUMN_WIDTH, SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  /** Shown beside the content when the window has room for two columns. */
  sideMap: ReactNode;
}

export function NavigateLayout({ children, footer, sideMap }: Props) {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  return (
    <Screen
      header={<TabHeader title={t("common.tabs.Navigate")} />}
      isScrollable={false}
      isFullWidth={hasTwoColumns}
      testID="navigate-screen"
    >
      <View style={styles.columns}>
        <View style={hasTwoColumns ? styles.sideColumn : styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, !footer && styles.aboveTabs]}
          >
            {children}
          </ScrollView>
          {footer}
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
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  aboveTabs: { paddingBottom: SPACING.gap },
  mapColumn: { flex: 1, paddingRight: SPACING.screen, paddingBottom: SPACING.gap },
});
