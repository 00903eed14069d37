import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { LARGE_TOUCH_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Variant = "primary" | "secondary" | "tonal" | "text" | "destructive" | "destructiveSecondary";

const VARIANT_COLORS: Record<Variant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: "onPrimary", fill: "primary" },
  secondary: { content: "text", fill: "surface", border: "divider" },
  tonal: { content: "primary", fill: "primaryContainer" },
  text: { content: "primary" },
  destructive: { content: "onError", fill: "error" },
  destructiveSecondary: { content: "error", fill: "surface", border: "divider" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  iconColor?: ColorName;
  /** 56 dp high, for trip controls and a screen's main action. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  iconColor,
  isLarge,
  isDisabled = false,
  isLoading = false,
  maxTextScale,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  // A spinner beside the label would widen the button, and could move another one under the finger.
  const isLabelCovered = isLoading && !icon;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        isLarge && styles.large,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator color={colors[content]} aria-hidden style={isLabelCovered && StyleSheet.absoluteFill} />
      )}
      {icon && !isLoading && <Icon name={icon} color={iconColor ?? content} />}
      <Text
        variant="subtitle"
        color={content}
        maxFontSizeMultiplier={maxTextScale}
        style={[styles.label, isLabelCovered && styles.hidden]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS,
  },
  large: { minHeight: LARGE_TOUCH_TARGET_SIZE },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
});
