import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Region } from "@/domain/regions/region";
import { RegionCapability } from "./region-capability";
import { RegionSizeText } from "./region-size-text";
import { RegionThumbnailView } from "./region-thumbnail-view";

interface Props {
  region: Region;
  onShow: () => void;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function RegionSheet({ region, onShow, onRename, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  const { name, format, minZoom, maxZoom, attribution } = region;
  const zoomRange = minZoom === maxZoom ? `${minZoom}` : `${minZoom}–${maxZoom}`;
  return (
    <Sheet title={name} onClose={onClose} testID="region-sheet">
      <View style={styles.summary}>
        <RegionThumbnailView region={region} size={96} />
        <View style={styles.details}>
          <RegionSizeText region={region} variant="subtitle" />
          <Text variant="caption" color="secondaryText">
            {t(`regions.region.${format}`, { zoomRange })}
          </Text>
          <RegionCapability region={region} />
        </View>
      </View>
      {!region.isRoutable && <Text color="secondaryText">{t("regions.region.notRoutable")}</Text>}
      {attribution !== "" && (
        <Text variant="caption" color="secondaryText">
          {attribution}
        </Text>
      )}
      <View style={styles.actions}>
        <ButtonRow
          buttons={[
            {
              variant: "secondary",
              icon: "pencil-outline",
              label: t("common.rename"),
              onPress: onRename,
              testID: "rename-region",
            },
            {
              variant: "destructiveSecondary",
              icon: "trash-can-outline",
              label: t("common.delete"),
              onPress: onDelete,
              testID: "delete-region",
            },
          ]}
        />
        <Button isLarge icon="map-outline" label={t("regions.region.show")} onPress={onShow} testID="show-region" />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.screen },
  details: { flex: 1, gap: SPACING.tight },
  actions: { gap: SPACING.gap },
});
