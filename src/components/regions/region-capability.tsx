import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Region } from "@/domain/regions/region";

const CAPABILITY_ICONS = { routable: "walk", searchable: "magnify", displayOnly: "image-outline" } as const;

function getCapability({ isRoutable, format }: Pick<Region, "isRoutable" | "format">): keyof typeof CAPABILITY_ICONS {
  if (isRoutable) return "routable";
  return format === "vector" ? "searchable" : "displayOnly";
}

/** What a region offers besides the map itself. */
export function RegionCapability({ region }: { region: Pick<Region, "isRoutable" | "format"> }) {
  const { t } = useTranslation();
  const capability = getCapability(region);
  const color = region.isRoutable ? "success" : "secondaryText";
  return (
    <View style={styles.row}>
      <Icon name={CAPABILITY_ICONS[capability]} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {t(`regions.region.${capability}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  label: { flexShrink: 1 },
});
