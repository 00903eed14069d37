import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { Text } from "./text";
import { Touchable } from "./touchable";

const INSET = 3;

interface Props<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isFloating?: boolean;
  /** No horizontal margin: Yoga resolves an option's `minWidth` against the picker's parent, and would wrap it. */
  style?: StyleProp<ViewStyle>;
  /** Each option's test id is `${testID}-${value}`. */
  testID: string;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isFloating,
  style,
  testID,
}: Props<Value>) {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutSize();
  const needsTwoRows = width > 0 && width < options.length * TOUCH_TARGET_SIZE;
  const twoRowOptionStyle = { minWidth: Math.floor((width - 1) / Math.ceil(options.length / 2)) };
  const trackStyle = isFloating
    ? { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }
    : { backgroundColor: colors.background };
  return (
    <View role="radiogroup" aria-label={label} onLayout={onLayout} style={[styles.track, trackStyle, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
            style={[styles.option, options.length === 2 && styles.halfOption, needsTwoRows && twoRowOptionStyle]}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="control" color={isSelected ? "onPrimary" : "text"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS },
  option: { flexGrow: 1, padding: INSET },
  // Just under half, so that a rounding error cannot wrap the second option.
  halfOption: { minWidth: "49.8%" },
  fill: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
    borderRadius: RADIUS - INSET,
  },
});
