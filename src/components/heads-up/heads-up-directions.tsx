import { StyleSheet, View } from "react-native";
import { directionsAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { DirectionsArrow } from "@/components/guidance/directions-arrow";
import { SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { useDirectionsText } from "@/hooks/use-directions-text";
import { useLiveValue } from "@/hooks/use-live-value";

export function HeadsUpDirections({ width, height }: { width: number; height: number }) {
  const directions = useLiveValue(directionsAtom) ?? { kind: "noFix" };
  const { headline, instruction } = useDirectionsText(directions, useArrowHeading(directions));
  const arrowSize = Math.min(height * 0.62, width * 0.3);
  const fontSize = arrowSize * 0.52;
  return (
    <Panel color="primary" isPadded={false} style={[styles.panel, { width, height }]}>
      <DirectionsArrow directions={directions} size={arrowSize} color="onPrimary" />
      <View style={styles.text}>
        <Text
          color="onPrimary"
          isTabular
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.headline, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {headline}
        </Text>
        <Text variant="title" color="onPrimary" numberOfLines={3} maxFontSizeMultiplier={1.3}>
          {instruction}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: SPACING.panel, paddingHorizontal: SPACING.panel },
  text: { flex: 1 },
  headline: { fontFamily: FONTS.bold, letterSpacing: -1 },
});
