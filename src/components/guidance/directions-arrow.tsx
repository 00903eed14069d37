import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { DirectionsSymbol } from "./directions-symbol";

const CAPTION_MIN_WIDTH = 112;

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
  // Not `minWidth`: Yoga would measure the caption at the narrower `width`, which adds an empty line.
  const captionStyle = [styles.caption, { width: Math.max(size, CAPTION_MIN_WIDTH) }];
  return (
    <View style={styles.arrow}>
      <DirectionsSymbol directions={directions} heading={heading} size={size} color={color} />
      {heading && hasCaption && (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={captionStyle}>
          {t(`navigation.guidance.arrowSource.${heading.source}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: "center", gap: SPACING.tight },
  caption: { marginHorizontal: -SPACING.screen, textAlign: "center" },
});
