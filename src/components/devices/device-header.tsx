import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/common/icon";
import { IconTile } from "@/components/common/icon-tile";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useWindowLayout } from "@/hooks/use-window-layout";

interface Props {
  icon: IconName;
  name: string;
  status: string;
  statusColor?: ColorName;
  /** Beside the name, or below it when text is large. */
  action?: ReactNode;
}

export function DeviceHeader({ icon, name, status, statusColor = "secondaryText", action }: Props) {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {name}
          </Text>
          <Text variant="captionStrong" color={statusColor} aria-live="polite">
            {status}
          </Text>
        </View>
        {!hasLargeText && action}
      </View>
      {hasLargeText && <View style={styles.actionBelow}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.tight },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.screen },
  texts: { flex: 1 },
  actionBelow: { alignSelf: "flex-end" },
});
