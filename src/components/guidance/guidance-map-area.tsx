import { type ReactNode, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/icon-button";
import { GuidanceMap } from "@/components/map/guidance-map";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useSetting } from "@/hooks/use-setting";

const CONTROL_COLUMN_HEIGHT = 3 * (TOUCH_TARGET_SIZE + SPACING.gap) + SPACING.screen;

interface Props {
  /** Floats above the top of the map. */
  children?: ReactNode;
  /** The height at the bottom that another view or the system covers. */
  bottomInset: number;
}

/** The map with its floating controls. */
export function GuidanceMapArea({ children, bottomInset }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: topInset, onLayout } = useLayoutSize();
  const controlsSize = useLayoutSize();
  const isCramped = controlsSize.height > 0 && controlsSize.height < CONTROL_COLUMN_HEIGHT;
  const [isOverview, setIsOverview] = useState(false);
  const [isVoiceEnabled, setIsVoiceEnabled] = useSetting("voiceEnabled");
  return (
    <View style={styles.area}>
      <View style={StyleSheet.absoluteFill}>
        <GuidanceMap camera={isOverview ? "overview" : "courseUp"} insets={{ top: topInset, bottom: bottomInset }} />
      </View>
      <View onLayout={onLayout} style={[styles.top, { paddingTop: insets.top + SPACING.tight }]}>
        {children}
      </View>
      <View
        onLayout={controlsSize.onLayout}
        style={[
          styles.controls,
          isCramped ? styles.controlRow : styles.controlColumn,
          { marginBottom: bottomInset, marginRight: insets.right },
        ]}
      >
        <View style={!isCramped && styles.topControl}>
          <IconButton
            icon="arrow-collapse"
            label={t("navigation.guidance.minimise")}
            isFloating
            onPress={() => navigation.goBack()}
            testID="minimise-guidance"
          />
        </View>
        <IconButton
          icon={isOverview ? "navigation" : "map-marker-path"}
          label={t(isOverview ? "navigation.guidance.recentre" : "navigation.guidance.overview")}
          isFloating
          onPress={() => setIsOverview(!isOverview)}
          testID="toggle-overview"
        />
        <IconButton
          icon={isVoiceEnabled ? "volume-high" : "volume-off"}
          color={isVoiceEnabled ? "text" : "error"}
          label={t(isVoiceEnabled ? "navigation.guidance.mute" : "navigation.guidance.unmute")}
          isFloating
          onPress={() => setIsVoiceEnabled(!isVoiceEnabled)}
          testID="toggle-voice"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  top: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, pointerEvents: "box-none" },
  controls: {
    flex: 1,
    gap: SPACING.gap,
    padding: SPACING.screen,
    paddingTop: SPACING.gap,
    pointerEvents: "box-none",
  },
  controlColumn: { alignItems: "flex-end" },
  controlRow: { flexDirection: "row-reverse", alignItems: "flex-start" },
  topControl: { marginBottom: "auto" },
});
