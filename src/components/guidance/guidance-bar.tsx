import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING } from "@/constants/layout";
import type { Directions } from "@/domain/navigation/directions";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { useDirectionsText } from "@/hooks/use-directions-text";
import { useLiveValue } from "@/hooks/use-live-value";
import { DirectionsSymbol } from "./directions-symbol";
import { needsAlert } from "./directions-tone";

const MAX_BAR_TEXT_SCALE = 1.3;

function BarContent({ directions }: { directions: Directions }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const heading = useArrowHeading(directions);
  const { headline, instruction, hasDistance } = useDirectionsText(directions, heading);
  const guidance = useLiveValue(guidanceAtom);
  const isAlert = guidance !== null && needsAlert(directions, guidance);
  const barStyle = {
    backgroundColor: isAlert ? colors.errorContainer : colors.primaryContainer,
    paddingLeft: SPACING.panel + insets.left,
    paddingRight: SPACING.panel + insets.right,
  };
  return (
    <Touchable
      accessibilityHint={t("navigation.guidance.resume")}
      onPress={() => navigation.navigate("Guidance")}
      testID="guidance-bar"
      style={[styles.bar, barStyle]}
    >
      <DirectionsSymbol directions={directions} heading={heading} size={22} color={isAlert ? "error" : "primary"} />
      <View style={[styles.text, hasDistance && styles.textRow]}>
        <Text variant="control" isTabular maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {headline}
        </Text>
        <Text
          variant={hasDistance ? "body" : "caption"}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.instruction}
        >
          {instruction}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** Stands above the tabs while guidance runs, and leads back to its screen. */
export function GuidanceBar() {
  const directions = useLiveValue(directionsAtom);
  return directions && <BarContent directions={directions} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  text: { flex: 1, paddingVertical: SPACING.tight },
  textRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  instruction: { flexShrink: 1 },
});
