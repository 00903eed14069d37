import { StyleSheet, View } from "react-native";
import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { DirectionsArrow } from "@/components/guidance/directions-arrow";
import { getTone } from "@/components/guidance/directions-tone";
import { SPACING } from "@/constants/layout";
import { FONTS, TEXT_VARIANTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { useDirectionsText } from "@/hooks/use-directions-text";
import { useLiveValue } from "@/hooks/use-live-value";

/** Leaves room for the caption that names a bearing arrow's source. */
const CAPTIONED_ARROW_SCALE = 0.75;

interface Props {
  width: number;
  height: number;
  /** Puts the arrow above the text instead of beside it. */
  isStacked: boolean;
}

export function HeadsUpDirections({ width, height, isStacked }: Props) {
  const { dark } = useAppTheme();
  const guidance = useLiveValue(guidanceAtom);
  const directions = useLiveValue(directionsAtom) ?? { kind: "noFix" };
  const heading = useArrowHeading(directions);
  const { headline, instruction, hasDistance } = useDirectionsText(directions, heading);
  if (!guidance) return null;

  const { fill, content } = getTone(directions, guidance, dark);
  const arrowSize = isStacked ? Math.min(height * 0.38, width * 0.48) : Math.min(height * 0.62, width * 0.3);
  const textHeadlineScale = directions.kind === "wrongWay" ? 0.28 : 0.22;
  const fontSize = arrowSize * (hasDistance ? 0.52 : textHeadlineScale);
  const instructionSize = Math.max(TEXT_VARIANTS.body.fontSize, arrowSize * 0.165);
  const textAlign = isStacked ? "center" : "left";
  return (
    <Panel color={fill} isPadded={false} style={[styles.panel, !isStacked && styles.row, { width, height }]}>
      <DirectionsArrow
        directions={directions}
        size={heading ? arrowSize * CAPTIONED_ARROW_SCALE : arrowSize}
        color={content}
      />
      <View style={!isStacked && styles.textBeside}>
        <Text
          color={content}
          isTabular={hasDistance}
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[
            styles.headline,
            { fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.03, textAlign },
          ]}
        >
          {headline}
        </Text>
        <Text
          variant={hasDistance ? "title" : "body"}
          color={content}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          style={{ fontSize: instructionSize, lineHeight: instructionSize * 1.3, textAlign }}
        >
          {instruction}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: "center", gap: SPACING.panel, paddingHorizontal: SPACING.panel },
  row: { flexDirection: "row", alignItems: "center" },
  textBeside: { flex: 1 },
  headline: { fontFamily: FONTS.bold },
});
