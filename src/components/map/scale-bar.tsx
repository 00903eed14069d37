import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { settingsAtom } from "@/atoms/settings-atoms";
import { getMetresPerPixel } from "@/domain/map/camera";
import { getScaleBar } from "@/domain/map/scale-bar";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormatter } from "@/hooks/use-formatter";
import { BACKGROUND_ALPHA, MapCaption } from "./map-caption";

export function ScaleBar({ lat, zoom }: { lat: number; zoom: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const { speedUnit } = useAtomValue(settingsAtom);
  const { length, unit, width } = getScaleBar(getMetresPerPixel(lat, zoom), speedUnit);
  return (
    <View style={styles.scale}>
      <MapCaption testID="map-scale">{`${formatNumber(length)} ${t(`common.units.${unit}`)}`}</MapCaption>
      <View
        style={[styles.bar, { width, borderColor: colors.text, backgroundColor: colors.surface + BACKGROUND_ALPHA }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: "flex-start" },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
