import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, LARGE_TOUCH_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Short text at the row's end, such as a distance. With large text it comes below the subtitle. */
  detail?: string;
  /** A button of its own at the row's end. Without it or `detail`, a pressable row ends in a chevron. */
  closeButton?: { label: string; onPress: () => void; testID?: string };
  /** Dims a row whose action is unavailable. */
  isDimmed?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ title, subtitle, icon, detail, closeButton, isDimmed, onPress, testID }: ListRowProps) {
  const { hasLargeText } = useWindowLayout();
  const detailText = Boolean(detail) && (
    <Text variant="captionStrong" color="secondaryText" isTabular>
      {detail}
    </Text>
  );
  const content = (
    <>
      {icon && (
        <View style={isDimmed && styles.dimmed}>
          <IconTile icon={icon} size={40} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDimmed ? "secondaryText" : "text"}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {hasLargeText && detailText}
      </View>
      {!hasLargeText && detailText}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} testID={testID} style={styles.content}>
          {content}
          {!closeButton && !detail && <Icon name="chevron-right" color="secondaryText" />}
        </Touchable>
      ) : (
        <View testID={testID} style={styles.content}>
          {content}
        </View>
      )}
      {closeButton && (
        <View style={styles.closeButton}>
          <IconButton icon="close" {...closeButton} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingHorizontal: SPACING.panel },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.screen,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingVertical: 10,
  },
  // Cancels the space around the icon, which then lines up with the row's padding.
  closeButton: { marginRight: -SPACING.screen },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
});
