import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { RenameDialog } from "@/components/common/rename-dialog";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import type { Region } from "@/domain/regions/region";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { useThumbnailSize } from "@/hooks/use-thumbnail-size";
import { RegionCapability } from "./region-capability";
import { RegionSheet } from "./region-sheet";
import { RegionSizeText } from "./region-size-text";
import { RegionThumbnailView } from "./region-thumbnail-view";

export function RegionCard({ region }: { region: Region }) {
  const { t } = useTranslation();
  const { regions, map } = useRuntime();
  const { formatBytes } = useRegionFormatter();
  const openTab = useOpenTab();
  const thumbnailSize = useThumbnailSize();
  const [modal, setModal] = useState<"actions" | "rename" | "delete" | null>(null);
  const closeModal = () => setModal(null);
  const size = formatBytes(region.sizeBytes).text;

  function showOnMap() {
    closeModal();
    map.showBounds(region.bounds);
    openTab("Map");
  }

  return (
    <Panel isPadded={false} style={styles.card}>
      <Touchable
        onPress={showOnMap}
        accessibilityHint={t("regions.region.show")}
        testID="region-row"
        style={styles.row}
      >
        <RegionThumbnailView region={region} size={thumbnailSize} />
        <View style={styles.text}>
          <View>
            <Text variant="subtitle" numberOfLines={2}>
              {region.name}
            </Text>
            <RegionSizeText region={region} variant="caption" color="secondaryText" />
          </View>
          <RegionCapability region={region} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        label={t("regions.region.actions", { name: region.name })}
        onPress={() => setModal("actions")}
        testID="region-actions"
      />
      {modal === "actions" && (
        <RegionSheet
          region={region}
          onShow={showOnMap}
          onRename={() => setModal("rename")}
          onDelete={() => setModal("delete")}
          onClose={closeModal}
        />
      )}
      {modal === "rename" && (
        <RenameDialog
          title={t("regions.region.renameTitle")}
          initialName={region.name}
          onSave={(name) => regions.renameRegion(region.id, name)}
          onClose={closeModal}
        />
      )}
      {modal === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("regions.region.deleteTitle", { name: region.name })}
          message={t("regions.region.deleteMessage", { size })}
          confirmLabel={t("common.delete")}
          onConfirm={() => void regions.deleteRegion(region.id)}
          onClose={closeModal}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.screen,
    padding: SPACING.gap,
    paddingRight: 0,
  },
  text: { flex: 1, gap: SPACING.tight },
});
