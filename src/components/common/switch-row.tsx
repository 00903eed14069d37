import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { SPACING } from "@/constants/layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

/** The whole row toggles the switch. It has no padding of its own. */
export function SwitchRow({ title, subtitle, isOn, onChange, testID }: Props) {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} testID={testID} style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.screen },
  text: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
