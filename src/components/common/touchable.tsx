import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET_SIZE } from "@/constants/layout";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the minimum target size, and with pressed and disabled appearances. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  // A busy control's label says what is happening, so it has to stay readable.
  const isDimmed = disabled && !pressableProps["aria-busy"];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
