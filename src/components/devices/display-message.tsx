import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { DisplayFrame } from "./display-frame";

interface Props {
  /** Without an icon, the message shows an activity indicator. */
  icon?: IconName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** Takes the preview's position while the glasses show nothing. */
export function DisplayMessage({ icon, title, message, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <DisplayFrame backgroundColor={colors.background}>
      <View style={styles.content}>
        {icon ? (
          <Icon name={icon} size={36} color="primary" />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle" isTabular={/\d/.test(title)} style={styles.centered}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" style={styles.centered}>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </DisplayFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACING.screen, width: "100%", maxWidth: 340, padding: SPACING.wide },
  texts: { alignSelf: "stretch", gap: SPACING.tight },
  centered: { textAlign: "center" },
});
