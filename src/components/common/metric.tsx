import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "@/constants/layout";
import { FONTS, MAX_TEXT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { type Measurement, UNAVAILABLE_VALUE } from "@/i18n/formatter";
import { Text } from "./text";

/** Larger figures grow less with the system's text size, because they are already legible. */
const SIZES = {
  small: { fontSize: 20, unitFontSize: 13, maxScale: MAX_TEXT_SCALE },
  medium: { fontSize: 28, unitFontSize: 13, maxScale: 1.5 },
  large: { fontSize: 42, unitFontSize: 14, maxScale: 1 },
  extraLarge: { fontSize: 56, unitFontSize: 18, maxScale: 1 },
  hero: { fontSize: 78, unitFontSize: 22, maxScale: 1 },
  fullScreen: { fontSize: 220, unitFontSize: 24, maxScale: 1 },
};

/** A unit follows the system's text size up to at least this size, even when its value does not. */
const LEGIBLE_UNIT_FONT_SIZE = 22;
const LINE_HEIGHT_EM = 1.15;
const LETTER_SPACING_EM = -0.035;

/** Inter's advance widths. Measuring the text instead would draw one frame at the wrong size. */
function estimateWidthEm(text: string): number {
  const narrowCount = text.match(/[.,:\s/°]/g)?.length ?? 0;
  const wideCount = text.match(/[—A-Zm]/g)?.length ?? 0;
  return (text.length - narrowCount - wideCount) * 0.62 + narrowCount * 0.32 + wideCount * 0.95;
}

export interface MetricProps {
  label: string;
  measurement: Measurement;
  size?: keyof typeof SIZES;
  /** The value shrinks until it fits this width together with its unit. */
  maxWidth?: number;
  /** A fixed line height, which the value shrinks to fit. */
  valueHeight?: number;
  /** Enlarges the label and the unit. */
  captionScale?: number;
  style?: StyleProp<ViewStyle>;
  /** Set on the value alone, without label or unit. */
  testID?: string;
}

/** A large value with its label above and its unit beside it. */
export function Metric({
  label,
  measurement,
  size = "small",
  maxWidth = Infinity,
  valueHeight,
  captionScale = 1,
  style,
  testID,
}: MetricProps) {
  const { fontScale } = useWindowLayout();
  const { value, unit, text } = measurement;
  const { maxScale } = SIZES[size];
  const unitFontSize = SIZES[size].unitFontSize * captionScale;
  const maxUnitScale = Math.max(maxScale, LEGIBLE_UNIT_FONT_SIZE / unitFontSize);
  const unitWidth = estimateWidthEm(unit) * unitFontSize * Math.min(fontScale, maxUnitScale);
  const maxValueWidth = maxWidth - SPACING.tight - unitWidth;
  const fontSize = Math.max(
    unitFontSize,
    Math.min(SIZES[size].fontSize, maxValueWidth / estimateWidthEm(value), (valueHeight ?? Infinity) / LINE_HEIGHT_EM),
  );
  const isAvailable = value !== UNAVAILABLE_VALUE;
  const valueStyle = {
    fontFamily: isAvailable ? FONTS.semiBold : FONTS.regular,
    fontSize,
    lineHeight: valueHeight ?? fontSize * LINE_HEIGHT_EM,
    letterSpacing: fontSize * LETTER_SPACING_EM,
  };
  const labelStyle = {
    fontSize: TEXT_VARIANTS.label.fontSize * captionScale,
    lineHeight: TEXT_VARIANTS.label.lineHeight * captionScale,
  };
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={style}>
      <Text variant="label" color="secondaryText" style={labelStyle}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          isTabular
          testID={testID}
          color={isAvailable ? "text" : "secondaryText"}
          maxFontSizeMultiplier={maxScale}
          style={valueStyle}
        >
          {value}
        </Text>
        <Text
          color="secondaryText"
          maxFontSizeMultiplier={maxUnitScale}
          style={{ fontSize: unitFontSize, lineHeight: unitFontSize * LINE_HEIGHT_EM }}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.tight },
});
