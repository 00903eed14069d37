import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { liveFixAtom } from "@/atoms/location-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { ButtonProps } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { type Coordinates, getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";

/** Larger text would wrap, and the card would cover most of the map. */
const MAX_CARD_TEXT_SCALE = 1.6;

function PinDistance({ pin }: { pin: Coordinates }) {
  const { t } = useTranslation();
  const { formatRoundedDistance, formatCourse } = useFormatter();
  const fix = useLiveValue(liveFixAtom);
  if (!fix) return null;

  const bearingDeg = getBearingDeg(fix, pin);
  return (
    <Text variant="captionStrong" isTabular maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}>
      {t("map.pin.distance", {
        distance: formatRoundedDistance(getDistanceM(fix, pin)).text,
        bearing: `${formatCourse(bearingDeg, "degrees").text} ${formatCourse(bearingDeg, "compassPoints").text}`,
      })}
    </Text>
  );
}

interface Props extends Pick<ViewProps, "onLayout"> {
  pin: Coordinates;
  onClose: () => void;
}

export function DroppedPinCard({ pin, onLayout, onClose }: Props) {
  const { t } = useTranslation();
  const { destinations, waypoints } = useRuntime();
  const openTab = useOpenTab();
  const { coordinateFormat } = useAtomValue(settingsAtom);
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  useAndroidBack(onClose, useIsFocused());

  function navigateToPin(): void {
    destinations.selectDestination({ ...pin, label: t("map.pin.title"), source: "map" });
    onClose();
    openTab("Navigate");
  }

  function saveAsWaypoint(): void {
    void waypoints.markMapPoint(pin);
    onClose();
  }

  const saveButton: ButtonProps = {
    label: t("common.save"),
    icon: "flag-plus-outline",
    onPress: saveAsWaypoint,
    testID: "map-pin-save",
  };
  const navigateButton: ButtonProps = {
    label: t("map.pin.navigate"),
    icon: "navigation-variant",
    onPress: navigateToPin,
    testID: "map-pin-navigate",
  };
  return (
    <Panel isFloating onLayout={onLayout} testID="map-pin-card">
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}>
            {t("map.pin.title")}
          </Text>
          <PinDistance pin={pin} />
          <Text variant="caption" color="secondaryText" selectable maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}>
            {formatCoordinates(pin, coordinateFormat).text}
          </Text>
        </View>
        <View style={styles.close}>
          <IconButton icon="close" label={t("map.pin.remove")} onPress={onClose} testID="map-pin-remove" />
        </View>
      </View>
      <ButtonRow
        buttons={isNavigationSupported ? [{ ...saveButton, variant: "secondary" }, navigateButton] : [saveButton]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  text: { flex: 1 },
  close: { marginTop: -SPACING.screen, marginRight: -SPACING.screen },
});
