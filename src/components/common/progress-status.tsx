import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useFormatter } from "@/hooks/use-formatter";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";

interface Props {
  status: string;
  statusColor?: ColorName;
  /** Null when the remaining work is unknown. */
  fraction: number | null;
  /** A line below the bar. */
  detail?: string;
}

/** A progress bar with what is happening and a percentage above it. */
export function ProgressStatus({ status, statusColor, fraction, detail }: Props) {
  const { formatPercentage } = useFormatter();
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
