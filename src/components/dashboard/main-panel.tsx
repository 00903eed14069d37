import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Panel } from "@/components/common/panel";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { CourseDial } from "./course-dial";
import { LiveMetric } from "./live-metric";
import { SpeedCaption } from "./speed-caption";

const MAX_DIAL_SIZE = 128;
const MAX_DIAL_WIDTH_FRACTION = 0.4;
const DISTANCE_WIDTH_FRACTION = 0.52;
const SPEED_LABEL_AND_CAPTION_HEIGHT = TEXT_VARIANTS.label.lineHeight + TEXT_VARIANTS.caption.lineHeight;

export function MainPanel({ width }: { width: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useWindowLayout();
  const contentWidth = width - 2 * SPACING.panel;
  const dialSize = Math.min(MAX_DIAL_SIZE, contentWidth * MAX_DIAL_WIDTH_FRACTION);
  const distanceWidth = contentWidth * DISTANCE_WIDTH_FRACTION;
  return (
    <Touchable
      accessibilityHint={t("dashboard.openHeadsUp")}
      onPress={() => navigation.navigate("HeadsUp")}
      testID="main-panel"
    >
      <Panel>
        <View style={styles.row}>
          <View style={styles.speed}>
            <LiveMetric
              name="speed"
              size="hero"
              maxWidth={contentWidth - dialSize - SPACING.gap}
              valueHeight={dialSize - SPEED_LABEL_AND_CAPTION_HEIGHT}
              testID="speed-value"
            />
            {!hasLargeText && <SpeedCaption />}
          </View>
          <CourseDial size={dialSize} />
        </View>
        {hasLargeText && <SpeedCaption />}
        <Divider bold />
        <View style={styles.row}>
          <LiveMetric
            name="distance"
            size="large"
            maxWidth={distanceWidth - SPACING.gap}
            style={[styles.total, { width: distanceWidth }]}
            testID="distance-value"
          />
          <LiveMetric
            name="altitude"
            size="large"
            maxWidth={contentWidth - distanceWidth}
            style={styles.total}
            testID="altitude-value"
          />
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  speed: { flex: 1, justifyContent: "space-between" },
  // A value that has shrunk to fit stays level with the bottom of the other.
  total: { justifyContent: "space-between" },
});
