import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { DirectionsSymbol } from "./directions-symbol";

interface Props {
  directions: Directions;
  size: number;
  color: ColorName;
  /** False where the screen names a bearing arrow's source elsewhere. */
  hasCaption?: boolean;
}

/** The next turn, or a bearing arrow that follows the course while moving and the compass while standing still. */
export function DirectionsArrow({ directions, size, color, hasCaption = true }: Props) {
  const { t } = useTranslation();
  const heading = useArrowHeading(directions);
  return (
    <View style={styles.arrow}>
      <DirectionsSymbol directions={directions} heading={heading} size={size} color={color} />
      {heading && hasCaption && (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={[styles.caption, { width: size }]}>
          {t(`navigation.guidance.arrowSource.${heading.source}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: "center", gap: SPACING.tight },
  caption: { minWidth: 112, marginHorizontal: -SPACING.screen, textAlign: "center" },
});
