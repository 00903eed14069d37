import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { type Measurement, UNAVAILABLE_VALUE } from "@/i18n/formatter";
import { Text } from "./text";

/** Larger figures grow less with the system's text size, because they are already legible. */
const SIZES = {
  small: { fontSize: 20, unitFontSize: 13, maxScale: 2 },
  medium: { fontSize: 28, unitFontSize: 13, maxScale: 1.5 },
  large: { fontSize: 42, unitFontSize: 14, maxScale: 1.2 },
  extraLarge: { fontSize: 56, unitFontSize: 18, maxScale: 1 },
  hero: { fontSize: 78, unitFontSize: 22, maxScale: 1 },
};

export interface MetricProps {
  label: string;
  measurement: Measurement;
  size?: keyof typeof SIZES;
  style?: StyleProp<ViewStyle>;
  /** Set on the value alone, without label or unit. */
  testID?: string;
}

/** A large value with its label above and its unit beside it. */
export function Metric({ label, measurement, size = "small", style, testID }: MetricProps) {
  const { fontSize, unitFontSize, maxScale } = SIZES[size];
  const isAvailable = measurement.value !== UNAVAILABLE_VALUE;
  return (
    <View accessible role="group" aria-label={`${label} ${measurement.text}`} style={style}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          isTabular
          testID={testID}
          color={isAvailable ? "text" : "secondaryText"}
          maxFontSizeMultiplier={maxScale}
          style={{
            fontFamily: isAvailable ? FONTS.semiBold : FONTS.regular,
            fontSize,
            lineHeight: fontSize * 1.15,
            letterSpacing: fontSize * -0.035,
          }}
        >
          {measurement.value}
        </Text>
        <Text
          color="secondaryText"
          maxFontSizeMultiplier={maxScale}
          style={{ fontSize: unitFontSize, lineHeight: unitFontSize * 1.3 }}
        >
          {measurement.unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.tight },
});
