import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/common/icon";
import { Touchable } from "@/components/common/touchable";
import { FLOATING_SHADOW, RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";

/** Filled, unlike the other map buttons, so that a glance tells that the map has stopped following. */
export function ResumeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={t("map.follow.resume")}
      onPress={() => onPress()}
      testID="map-resume"
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="crosshairs" size={24} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS, boxShadow: FLOATING_SHADOW },
});
