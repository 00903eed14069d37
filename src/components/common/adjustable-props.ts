import type { ViewProps } from "react-native";

/** Lets a screen reader's swipes change a value. `direction` is 1 to increase it and -1 to decrease it. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS gives role="slider" no adjustable trait, so VoiceOver could not change the value.
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
