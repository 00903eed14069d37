import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Text } from "./text";

export function LoadingMessage({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="secondaryText" aria-live="polite" style={styles.message}>
        {message ?? t("common.loading")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.screen,
    padding: SPACING.wide,
  },
  message: { textAlign: "center" },
});
