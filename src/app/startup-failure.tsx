import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { FailureMessage } from "@/components/common/failure-message";
import { Screen } from "@/components/common/screen";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { UnsupportedSchemaError } from "@/storage/app-database";

export function StartupFailure({ error, onRestart }: { error: unknown; onRestart: () => void }) {
  const { t } = useTranslation();
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const cause = error instanceof UnsupportedSchemaError ? "newerData" : "storage";
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
        <Screen header={null}>
          <FailureMessage
            title={t("common.startupFailed.title")}
            message={t(`common.startupFailed.${cause}`)}
            onRetry={onRestart}
          />
        </Screen>
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
