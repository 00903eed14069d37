import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface Props {
  color: ColorName;
  chevronColor?: ColorName;
  accessibilityHint: string;
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

/** A bar above the tabs, which leads to another screen. */
export function AccessoryBar({ color, chevronColor, children, ...touchableProps }: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors[color],
    paddingLeft: SPACING.panel + insets.left,
    paddingRight: SPACING.panel + insets.right,
  };
  return (
    <Touchable {...touchableProps} style={[styles.bar, barStyle]}>
      {children}
      <Icon name="chevron-right" color={chevronColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
});
