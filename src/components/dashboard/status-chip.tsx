import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useWindowLayout } from "@/hooks/use-window-layout";

/** In a narrower window, four chips fit one row only with their icons above their texts. */
const INLINE_ICON_MIN_WINDOW_WIDTH = 360;

interface Props {
  /** Screen readers say it before `text`, in place of the icon. */
  name: string;
  text: string;
  icon: IconName;
  color: ColorName;
  onPress?: () => void;
  testID: string;
}

export function StatusChip({ name, text, icon, color, onPress, testID }: Props) {
  const { width, fontScale, hasLargeText } = useWindowLayout();
  const isStacked = hasLargeText || width < INLINE_ICON_MIN_WINDOW_WIDTH * fontScale;
  const targetProps = { "aria-label": `${name}: ${text}`, testID, style: styles.target };
  const chip = (
    <Panel isPadded={false} style={[styles.chip, !isStacked && styles.inlineChip]}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="captionStrong" isTabular maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Panel>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...targetProps}>
      {chip}
    </Touchable>
  ) : (
    <View accessible role="group" {...targetProps}>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gap below the chip is part of its touch target.
  target: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, paddingTop: 2, paddingBottom: SPACING.gap },
  chip: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 2, paddingTop: SPACING.tight },
  inlineChip: { flexDirection: "row", gap: SPACING.tight, paddingTop: 2, paddingHorizontal: SPACING.tight },
});
