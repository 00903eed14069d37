import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/common/progress-bar";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useRegionFormatter } from "@/hooks/use-region-formatter";

interface Props {
  status: string;
  statusColor?: ColorName;
  /** Null when the remaining work is unknown. */
  fraction: number | null;
  detail?: string;
}

export function TransferProgress({ status, statusColor, fraction, detail }: Props) {
  const { formatPercentage } = useRegionFormatter();
  return (
    <View style={styles.container}>
      <View style={styles.statusRow}>
        <Text variant="captionStrong" color={statusColor} aria-live="polite" style={styles.status}>
          {status}
        </Text>
        {fraction !== null && (
          <Text variant="captionStrong" isTabular>
            {formatPercentage(fraction)}
          </Text>
        )}
      </View>
      <ProgressBar label={status} fraction={fraction} />
      {Boolean(detail) && (
        <Text variant="caption" color="secondaryText" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  statusRow: { flexDirection: "row", gap: SPACING.gap },
  status: { flex: 1 },
});
