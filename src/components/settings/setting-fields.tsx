import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SegmentedPicker } from "@/components/common/segmented-picker";
import { Slider } from "@/components/common/slider";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { Settings } from "@/domain/settings/settings";
import { useSetting } from "@/hooks/use-setting";

interface FieldProps {
  label: string;
  valueText?: string;
  hint?: string;
  children: ReactNode;
}

function Field({ label, valueText, hint, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      {children}
      {Boolean(hint) && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

type ChoiceKey = "speedUnit" | "courseUnit" | "altitudeUnit" | "travelMode" | "maxHikingDifficulty" | "theme";

interface ChoiceSettingProps<Key extends ChoiceKey> {
  settingKey: Key;
  label: string;
  /** The selected option's `hint` appears below the choices. */
  options: { value: Settings[Key]; label: string; hint?: string }[];
  testID: string;
}

export function ChoiceSetting<Key extends ChoiceKey>({ settingKey, label, options, testID }: ChoiceSettingProps<Key>) {
  const [value, setValue] = useSetting(settingKey);
  return (
    <Field label={label} hint={options.find((option) => option.value === value)?.hint}>
      <SegmentedPicker label={label} options={options} value={value} onChange={setValue} testID={testID} />
    </Field>
  );
}

/** The value that belongs to the `SwitchRow` above it. */
export function SliderField({ hint, ...sliderProps }: ComponentProps<typeof Slider> & { hint?: string }) {
  return (
    <>
      <Divider bold style={styles.divider} />
      <Field label={sliderProps.label} valueText={sliderProps.valueText} hint={hint}>
        <View style={styles.slider}>
          <Slider {...sliderProps} />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 2 },
  heading: { flexDirection: "row", gap: SPACING.gap },
  label: { flex: 1 },
  divider: { marginVertical: 2 },
  // The slider's touch area already separates it from the label and the hint.
  slider: { marginVertical: -SPACING.gap },
});
