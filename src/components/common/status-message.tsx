import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The next action, as one or two `Button`s. */
  children?: ReactNode;
  testID?: string;
}

/** An empty, error or permission state, centred in the space that it is given. */
export function StatusMessage({ icon, title, message, children, testID }: Props) {
  const { isShort } = useWindowLayout();
  return (
    <View testID={testID} style={[styles.container, isShort && styles.compact]}>
      {!isShort && <IconTile icon={icon} size={72} />}
      <View style={styles.group}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="secondaryText" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.wide, padding: SPACING.wide },
  compact: { gap: SPACING.screen, padding: SPACING.screen },
  group: { width: "100%", maxWidth: 320, gap: SPACING.gap },
  centered: { textAlign: "center" },
});
