import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/icon-button";
import { GuidanceMap } from "@/components/map/guidance-map";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useSetting } from "@/hooks/use-setting";

/** Three buttons, with their gaps and padding. A shorter map has no room for an overview or its button. */
const OVERVIEW_MIN_HEIGHT = 3 * TOUCH_TARGET_SIZE + 2 * (SPACING.gap + SPACING.screen);

/** A notice, and a row of buttons with its padding. On a shorter map, the instruction and the position need the room. */
const NOTICE_MIN_HEIGHT = 2 * TOUCH_TARGET_SIZE + 2 * SPACING.screen;

interface Props {
  /** Floats above the top of the map. */
  children?: ReactNode;
  /** The height at the bottom that another view or the system covers. */
  bottomInset: number;
  hasArrived: boolean;
}

/** The map with its floating controls. After arrival, it shows the whole route. */
export function GuidanceMapArea({ children, bottomInset, hasArrived }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: topInset, onLayout } = useLayoutSize();
  const controlsLayout = useLayoutSize();
  const isMapShort = controlsLayout.height > 0 && controlsLayout.height < OVERVIEW_MIN_HEIGHT;
  const areaLayout = useLayoutSize();
  const hasRoomForNotice = areaLayout.height - topInset - bottomInset >= NOTICE_MIN_HEIGHT;
  const [isOverview, setIsOverview] = useState(false);
  const [isVoiceEnabled, setIsVoiceEnabled] = useSetting("voiceEnabled");
  const controls = (
    <>
      <View
        onLayout={onLayout}
        style={[styles.top, { paddingTop: insets.top + SPACING.tight, marginRight: insets.right }]}
      >
        {children}
      </View>
      <View onLayout={controlsLayout.onLayout} style={[styles.controls, { marginRight: insets.right }]}>
        <View style={styles.topControl}>
          <IconButton
            icon="arrow-collapse"
            label={t("navigation.guidance.minimise")}
            isFloating
            onPress={() => navigation.goBack()}
            testID="minimise-guidance"
          />
        </View>
        {!hasArrived && (isOverview || !isMapShort) && (
          <IconButton
            icon={isOverview ? "navigation" : "map-marker-path"}
            label={t(isOverview ? "navigation.guidance.recentre" : "navigation.guidance.overview")}
            isFloating
            onPress={() => setIsOverview(!isOverview)}
            testID="toggle-overview"
          />
        )}
        {!hasArrived && (
          <IconButton
            icon={isVoiceEnabled ? "volume-high" : "volume-off"}
            color={isVoiceEnabled ? "text" : "error"}
            label={t(isVoiceEnabled ? "navigation.guidance.mute" : "navigation.guidance.unmute")}
            isFloating
            onPress={() => setIsVoiceEnabled(!isVoiceEnabled)}
            testID="toggle-voice"
          />
        )}
      </View>
    </>
  );
  return (
    <View onLayout={areaLayout.onLayout} style={styles.area} testID="guidance-map-area">
      <GuidanceMap
        camera={isOverview || hasArrived ? "overview" : "courseUp"}
        insets={{ top: topInset, right: insets.right, bottom: bottomInset }}
        controls={controls}
        detailNotice={hasRoomForNotice ? "docked" : "none"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  top: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, pointerEvents: "box-none" },
  controls: {
    flex: 1,
    // A column at the right edge, which continues leftwards when the map is too short for it.
    flexWrap: "wrap-reverse",
    alignContent: "flex-start",
    alignItems: "flex-start",
    gap: SPACING.gap,
    padding: SPACING.screen,
    pointerEvents: "box-none",
  },
  topControl: { marginBottom: "auto" },
});
