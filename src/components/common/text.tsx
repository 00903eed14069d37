import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palette";
import { MAX_TEXT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/use-app-theme";

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isTabular = false,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...textProps
}: Props) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // React Native's Text makes a live region of neither `aria-live` nor `role="alert"`, so TalkBack would stay silent.
      accessibilityLiveRegion={textProps.role === "alert" || textProps["aria-live"] === "polite" ? "polite" : undefined}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
