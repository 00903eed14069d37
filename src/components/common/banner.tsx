import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Panel } from "./panel";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TONE_COLORS = {
  success: { content: "success", fill: "background" },
  warning: { content: "warning", fill: "warningContainer" },
  error: { content: "error", fill: "errorContainer" },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

interface Props {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  testID?: string;
}

/** A condition that lasts: an icon, one sentence and at most one action. */
export function Banner({ tone, icon, message, action, onDismiss, testID }: Props) {
  const { t } = useTranslation();
  const { content, fill } = TONE_COLORS[tone];
  useVoiceOverAnnouncement(message);
  return (
    <Panel color={fill} isPadded={false} testID={testID} style={styles.banner}>
      <View style={styles.icon}>
        <Icon name={icon} color={content} />
      </View>
      <View style={[styles.body, !onDismiss && styles.bodyToEdge]}>
        <Text role="alert" variant="captionStrong" color={content} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} testID={testID && `${testID}-action`} style={styles.action}>
            <Text variant="control" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon="close" color={content} label={t("common.dismiss")} onPress={onDismiss} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "flex-start" },
  icon: { padding: SPACING.screen },
  body: { flex: 1 },
  bodyToEdge: { paddingRight: SPACING.screen },
  message: { paddingVertical: SPACING.panel },
  action: { alignSelf: "flex-start", justifyContent: "center", marginTop: -SPACING.wide },
  actionLabel: { paddingVertical: SPACING.panel, textDecorationLine: "underline" },
});
