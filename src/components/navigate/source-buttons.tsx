import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useOpenMapWithHint } from "@/hooks/use-open-map-with-hint";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";

/** Fits the longest label at the default text size, and three buttons on the narrowest phone. */
const MIN_BUTTON_WIDTH = 88;

interface SourceButtonProps {
  source: "contact" | "map" | "waypoints";
  icon: IconName;
  onPress: () => void;
}

function SourceButton({ source, icon, onPress }: SourceButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowLayout();
  return (
    <Touchable
      onPress={() => onPress()}
      testID={`source-${source}`}
      style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale, backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={26} color="primary" />
      <Text variant="captionStrong">{t(`navigation.sources.${source}`)}</Text>
    </Touchable>
  );
}

/** The ways to choose a destination without typing. */
export function SourceButtons() {
  const { t } = useTranslation();
  const { destinations, map } = useRuntime();
  const navigation = useNavigation();
  const openMap = useOpenMapWithHint(t("navigation.sources.mapHint"));
  return (
    <View style={styles.row}>
      <SourceButton source="contact" icon="account-outline" onPress={() => void destinations.pickContact()} />
      {map.isPressSupported && <SourceButton source="map" icon="map-marker-plus-outline" onPress={openMap} />}
      <SourceButton source="waypoints" icon="flag-outline" onPress={() => navigation.navigate("Waypoints")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.tight,
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.screen,
    borderRadius: RADIUS,
  },
});
