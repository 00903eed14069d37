import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";

interface Props {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, fraction }: Props) {
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={fraction ?? 0}
        indeterminate={fraction === null}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
