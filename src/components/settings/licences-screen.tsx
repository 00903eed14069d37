import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { packages } from "@/assets/licences/licences.json";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { LicenceSheet, type PackageSummary } from "./licence-sheet";

export function LicencesScreen() {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const [selectedPackage, setSelectedPackage] = useState<PackageSummary | null>(null);
  const columnCount = hasTwoColumns ? 2 : 1;
  return (
    <Screen
      header={<StackHeader title={t("settings.licences.title")} />}
      isScrollable={false}
      isFullWidth={hasTwoColumns}
    >
      <FlatList
        // A mounted FlatList cannot change `numColumns`.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={hasTwoColumns ? styles.columns : undefined}
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <Panel isPadded={false} style={hasTwoColumns && styles.cell}>
            <ListRow
              title={item.name}
              subtitle={item.licenceId}
              onPress={() => setSelectedPackage(item)}
              testID={`licence-${item.name}`}
            />
          </Panel>
        )}
        ListHeaderComponent={
          <Text variant="caption" color="secondaryText" style={styles.introduction}>
            {t("settings.licences.introduction")}
          </Text>
        }
        initialNumToRender={20}
        contentContainerStyle={styles.list}
      />
      {selectedPackage && <LicenceSheet summary={selectedPackage} onClose={() => setSelectedPackage(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  columns: { gap: SPACING.gap },
  cell: { flex: 1, justifyContent: "center" },
  introduction: { padding: SPACING.tight },
});
