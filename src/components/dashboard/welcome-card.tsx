import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { TrailIllustration } from "./trail-illustration";

/** The first launch. It explains the system's location prompt before it appears. */
export function WelcomeCard({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  return (
    <Panel isPadded={false} style={styles.card} testID="location-access-card">
      {!isShort && <TrailIllustration />}
      <View style={styles.body}>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {t("dashboard.access.undetermined.title")}
        </Text>
        <Text color="secondaryText">{t("dashboard.access.undetermined.message")}</Text>
        <Button
          isLarge
          label={t("dashboard.access.undetermined.action")}
          onPress={onContinue}
          style={styles.action}
          testID="location-access-action"
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", overflow: "hidden" },
  body: { gap: SPACING.gap, padding: SPACING.wide, paddingTop: SPACING.panel },
  action: { marginTop: SPACING.screen },
});
