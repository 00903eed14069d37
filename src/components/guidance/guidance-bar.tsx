import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import { AccessoryBar } from "@/components/common/accessory-bar";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { MAX_BAR_TEXT_SCALE } from "@/constants/typography";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { useDirectionsText } from "@/hooks/use-directions-text";
import { useLiveValue } from "@/hooks/use-live-value";
import { DirectionsSymbol } from "./directions-symbol";
import { getMutedTone } from "./directions-tone";

function BarContent({ directions, guidance }: { directions: Directions; guidance: Guidance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heading = useArrowHeading(directions);
  const { headline, instruction, hasDistance } = useDirectionsText(directions, heading);
  const { fill, content } = getMutedTone(directions, guidance);
  const hasFix = directions.kind !== "noFix";
  return (
    <AccessoryBar
      accessibilityHint={t("navigation.guidance.resume")}
      onPress={() => navigation.navigate("Guidance")}
      testID="guidance-bar"
      color={fill}
    >
      <DirectionsSymbol directions={directions} heading={heading} size={22} color={content} />
      <View style={[styles.text, hasDistance && styles.textRow]}>
        <Text variant="control" isTabular maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} style={styles.headline}>
          {headline}
        </Text>
        {hasFix && (
          <Text
            variant={hasDistance ? "body" : "caption"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={styles.instruction}
          >
            {instruction}
          </Text>
        )}
      </View>
    </AccessoryBar>
  );
}

/** Stands above the tabs while guidance runs, and leads back to its screen. */
export function GuidanceBar() {
  const directions = useLiveValue(directionsAtom);
  const guidance = useLiveValue(guidanceAtom);
  return directions && guidance && <BarContent directions={directions} guidance={guidance} />;
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.tight },
  textRow: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  headline: { flexShrink: 0 },
  instruction: { flexShrink: 1 },
});
