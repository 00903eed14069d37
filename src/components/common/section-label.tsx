import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Text } from "./text";

/** The heading above a panel or a group of panels. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="secondaryText" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.gap },
});
