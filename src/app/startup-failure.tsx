import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Button } from "@/components/common/button";
import { StatusMessage } from "@/components/common/status-message";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { UnsupportedSchemaError } from "@/storage/app-database";

export function StartupFailure({ error, onRestart }: { error: unknown; onRestart: () => void }) {
  const { t } = useTranslation();
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const cause = error instanceof UnsupportedSchemaError ? "newerData" : "storage";
  return (
    <PaperProvider theme={theme}>
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
        <StatusMessage
          icon="database-alert-outline"
          title={t("common.startupFailed.title")}
          message={t(`common.startupFailed.${cause}`)}
        >
          <Button label={t("common.retry")} onPress={onRestart} />
        </StatusMessage>
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
