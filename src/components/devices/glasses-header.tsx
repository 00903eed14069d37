import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/common/icon-tile";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";

interface Props {
  name: string;
  status: string;
  statusColor?: ColorName;
  action?: ReactNode;
}

export function GlassesHeader({ name, status, statusColor = "secondaryText", action }: Props) {
  return (
    <View style={styles.header}>
      <IconTile icon="sunglasses" />
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle">
          {name}
        </Text>
        <Text variant="captionStrong" color={statusColor} aria-live="polite" testID="glasses-status">
          {status}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.screen, marginBottom: SPACING.tight },
  texts: { flex: 1 },
});
