import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";
import { useWindowLayout } from "@/hooks/use-window-layout";

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  /** The action's test id is `${testID}-action`. */
  testID: string;
}

/** One line, so that it covers little of the map. With large text, the action has a line of its own. */
export function MapNotice({ icon, message, action, testID }: Props) {
  const { hasLargeText } = useWindowLayout();
  useVoiceOverAnnouncement(message);
  return (
    <Panel isFloating isPadded={false} testID={testID} style={styles.notice}>
      <Icon name={icon} size={20} color="secondaryText" />
      <Text variant="captionStrong" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          testID={`${testID}-action`}
          style={[styles.action, hasLargeText && styles.wideAction]}
        >
          <Text variant="control" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: SPACING.gap,
    rowGap: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
  },
  message: { flex: 1, paddingVertical: SPACING.tight },
  action: { alignItems: "flex-end", justifyContent: "center" },
  wideAction: { width: "100%" },
});
