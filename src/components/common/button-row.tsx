import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Button, type ButtonProps } from "./button";

/** Two buttons to a row, or one when their labels need the width. A large button has a row of its own. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.testID ?? button.label}
          {...button}
          style={[button.isLarge ? styles.largeButton : styles.button, button.style]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  button: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
  largeButton: { width: "100%" },
});
