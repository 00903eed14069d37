import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/common/panel";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { LiveAltitudeProfile } from "./live-altitude-profile";
import { LiveMetric } from "./live-metric";

export function TotalsPanels() {
  const { hasLargeText } = useWindowLayout();
  const altitudeCellStyle = hasLargeText ? styles.halfCell : styles.quarterCell;
  return (
    <>
      <Panel style={[styles.panel, styles.row]}>
        <LiveMetric name="duration" style={styles.thirdCell} testID="duration-value" />
        <LiveMetric name="averageSpeed" style={styles.thirdCell} testID="average-speed-value" />
        <LiveMetric name="maxSpeed" style={styles.thirdCell} testID="max-speed-value" />
      </Panel>
      <Panel style={[styles.panel, styles.altitudePanel]}>
        <View style={styles.row}>
          <LiveMetric name="ascent" style={altitudeCellStyle} testID="ascent-value" />
          <LiveMetric name="descent" style={altitudeCellStyle} testID="descent-value" />
          <LiveMetric name="highest" style={altitudeCellStyle} testID="highest-value" />
          <LiveMetric name="lowest" style={altitudeCellStyle} testID="lowest-value" />
        </View>
        <LiveAltitudeProfile />
      </Panel>
    </>
  );
}

// Cells are equally wide until a value needs more than its share. Then the others give way, and finally wrap.
// They are not nested in pairs: Yoga measures a row of growing cells at full width, which adds an empty line.
const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.screen },
  altitudePanel: { flexGrow: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  halfCell: { flexGrow: 1, minWidth: "47%" },
  thirdCell: { flexGrow: 1, minWidth: "27%" },
  quarterCell: { flexGrow: 1, minWidth: "20%" },
});
