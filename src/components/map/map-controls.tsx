import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/common/icon-button";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { SPACING } from "@/constants/layout";
import { FOLLOW_MODES, type FollowMode } from "@/domain/map/follow";
import { useMarkPosition } from "@/hooks/use-mark-position";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { MAP_CARD_MAX_WIDTH } from "./map-layout";
import { ResumeButton } from "./resume-button";

interface Props {
  mode: FollowMode;
  isSuspended: boolean;
  onSelectMode: (mode: FollowMode) => void;
  onResume: () => void;
  onOpenLayers: () => void;
}

export function MapControls({ mode, isSuspended, onSelectMode, onResume, onOpenLayers }: Props) {
  const { t } = useTranslation();
  const markPosition = useMarkPosition();
  const { top, left, right } = useSafeAreaInsets();
  const { hasTwoColumns } = useWindowLayout();
  return (
    <View style={[styles.controls, hasTwoColumns && styles.wideControls, { top, left, right }]}>
      <SegmentedPicker
        label={t("map.follow.label")}
        options={FOLLOW_MODES.map((value) => ({ value, label: t(`map.follow.${value}`) }))}
        value={mode}
        onChange={onSelectMode}
        isFloating
        testID="map-follow"
        style={hasTwoColumns && styles.widePicker}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="layers-outline"
          label={t("map.layers.title")}
          onPress={onOpenLayers}
          isFloating
          testID="map-layers"
        />
        <IconButton
          icon="flag-plus-outline"
          label={t("map.markPosition")}
          onPress={markPosition}
          isFloating
          testID="map-mark-position"
        />
        {isSuspended ? (
          <ResumeButton onPress={onResume} />
        ) : (
          <IconButton
            icon="crosshairs-gps"
            label={t("map.follow.showPosition")}
            onPress={() => onSelectMode("position")}
            isFloating
            testID="map-show-position"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    gap: SPACING.screen,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    pointerEvents: "box-none",
  },
  wideControls: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  widePicker: { minWidth: MAP_CARD_MAX_WIDTH },
  buttons: { alignSelf: "flex-end", gap: SPACING.gap },
});
