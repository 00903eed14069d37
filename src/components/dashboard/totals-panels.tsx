import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/common/panel";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { LiveAltitudeProfile } from "./live-altitude-profile";
import { LiveMetric } from "./live-metric";

const PAIRED_CELL_WIDTH_FRACTIONS = { normalText: 0.2, largeText: 0.47 };

export function TotalsPanels({ width }: { width: number }) {
  const { hasLargeText } = useWindowLayout();
  const widthFraction = PAIRED_CELL_WIDTH_FRACTIONS[hasLargeText ? "largeText" : "normalText"];
  // Not a percentage: Yoga would resolve it against the whole row instead of the pair, and wrap the second pair.
  const pairedCellStyle = { flexGrow: 1, minWidth: (width - 2 * SPACING.panel) * widthFraction };
  return (
    <>
      <Panel style={[styles.panel, styles.row]}>
        <LiveMetric name="duration" style={styles.thirdCell} testID="duration-value" />
        <LiveMetric name="averageSpeed" style={styles.thirdCell} testID="average-speed-value" />
        <LiveMetric name="maxSpeed" style={styles.thirdCell} testID="max-speed-value" />
      </Panel>
      <Panel style={[styles.panel, styles.altitudePanel]}>
        <View style={styles.row}>
          <View style={styles.pair}>
            <LiveMetric name="ascent" style={pairedCellStyle} testID="ascent-value" />
            <LiveMetric name="descent" style={pairedCellStyle} testID="descent-value" />
          </View>
          <View style={styles.pair}>
            <LiveMetric name="highest" style={pairedCellStyle} testID="highest-value" />
            <LiveMetric name="lowest" style={pairedCellStyle} testID="lowest-value" />
          </View>
        </View>
        <LiveAltitudeProfile />
      </Panel>
    </>
  );
}

// Cells are equally wide until a value needs more than its share. Then the others give way, and finally wrap.
const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.screen },
  altitudePanel: { flexGrow: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  pair: { flexDirection: "row", flexGrow: 1, minWidth: "45%", gap: SPACING.gap },
  thirdCell: { flexGrow: 1, minWidth: "27%" },
});
