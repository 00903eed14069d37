import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";
import { useWindowLayout } from "@/hooks/use-window-layout";

const DOCKED_MAX_TEXT_SCALE = 1.5;

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  /** For a notice below a map instead of on it. It keeps to one row, because the map loses that height. */
  isDocked?: boolean;
  /** The action's test id is `${testID}-action`. */
  testID: string;
}

/** One line, so that it covers little of the map. With large text, the action has a line of its own. */
export function MapNotice({ icon, message, action, isDocked = false, testID }: Props) {
  const { hasLargeText } = useWindowLayout();
  useVoiceOverAnnouncement(message);
  const maxTextScale = isDocked ? DOCKED_MAX_TEXT_SCALE : undefined;
  return (
    <Panel isFloating={!isDocked} isPadded={false} testID={testID} style={styles.notice}>
      {!(isDocked && hasLargeText) && <Icon name={icon} size={20} color="secondaryText" />}
      <Text variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={maxTextScale} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          testID={`${testID}-action`}
          style={[styles.action, hasLargeText && !isDocked && styles.wideAction]}
        >
          <Text variant="control" color="primary" maxFontSizeMultiplier={maxTextScale}>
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
