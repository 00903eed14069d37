import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { ListRow } from "@/components/common/list-row";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useRuntime } from "@/hooks/use-runtime";
import { useWaypointCount } from "@/hooks/use-waypoint-count";
import { TrailLegend } from "./trail-legend";

interface Props {
  /** Absent until the map has reported a visible area. */
  onDownloadArea?: () => void;
  onClose: () => void;
}

export function LayersSheet({ onDownloadArea, onClose }: Props) {
  const { t } = useTranslation();
  const { map } = useRuntime();
  const navigation = useNavigation();
  const regionCount = useAtomValue(installedRegionsAtom).length;
  const waypointCount = useWaypointCount();

  function openScreen(name: "OfflineMaps" | "Waypoints"): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t("map.layers.title")} onClose={onClose} isPadded={false} testID="map-layers-sheet">
      {onDownloadArea && (
        <ListRow
          icon="download-outline"
          title={t("map.layers.downloadArea")}
          subtitle={t("map.layers.downloadAreaHint")}
          onPress={onDownloadArea}
          testID="download-area"
        />
      )}
      <ListRow
        icon="map-outline"
        title={t("map.layers.offlineMaps")}
        subtitle={t("map.layers.regionCount", { count: regionCount })}
        onPress={() => openScreen("OfflineMaps")}
        testID="map-offline-maps"
      />
      <ListRow
        icon="flag-outline"
        title={t("map.layers.waypoints")}
        subtitle={
          waypointCount === undefined ? t("common.loading") : t("map.layers.waypointCount", { count: waypointCount })
        }
        onPress={() => openScreen("Waypoints")}
        testID="map-waypoints"
      />
      <View style={styles.help}>
        <TrailLegend />
        {map.isPressSupported && (
          <Text variant="caption" color="secondaryText">
            {t("map.layers.pinHint")}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  help: { gap: SPACING.screen, paddingHorizontal: SPACING.panel, paddingBottom: SPACING.gap },
});
