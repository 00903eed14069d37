import { StyleSheet, View, type ViewProps } from "react-native";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";

interface Props extends ViewProps {
  color?: ColorName;
  /** False for a panel of `ListRow`s, which have padding of their own. */
  isPadded?: boolean;
  isFloating?: boolean;
}

export function Panel({ color = "surface", isPadded = true, isFloating = false, style, ...viewProps }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors[color] },
        isPadded && styles.padded,
        isFloating && styles.floating,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS },
  padded: { padding: SPACING.panel, gap: SPACING.gap },
  floating: { boxShadow: FLOATING_SHADOW },
});
