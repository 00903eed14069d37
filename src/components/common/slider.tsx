import { Slider as LibrarySlider } from "@miblanchard/react-native-slider";
import { StyleSheet, View } from "react-native";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { createAdjustableProps } from "./adjustable-props";

interface Props {
  /** Read by screen readers, with `valueText`. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  testID?: string;
}

export function Slider({ label, valueText, value, min, max, step, onChange, testID }: Props) {
  const { colors } = useAppTheme();

  function changeValue(nextValue: number) {
    if (nextValue !== value && nextValue >= min && nextValue <= max) onChange(nextValue);
  }

  return (
    <View
      {...createAdjustableProps(label, valueText, (direction) => changeValue(value + direction * step))}
      testID={testID}
    >
      <LibrarySlider
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={([nextValue = value]) => changeValue(nextValue)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.primary}
        thumbTouchSize={{ width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE }}
        thumbStyle={styles.thumb}
        containerStyle={styles.container}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: TOUCH_TARGET_SIZE },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
