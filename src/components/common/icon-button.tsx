import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, RADIUS } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Adds a surface and a shadow, for use above a map. */
  isFloating?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, onPress, color, isFloating, testID }: Props) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, isFloating && { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW }]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS },
});
