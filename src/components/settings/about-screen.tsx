import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppLogo } from "@/components/common/app-logo";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";

const PRIVACY_TOPICS = [
  { topic: "local", icon: "shield-lock-outline" },
  { topic: "requests", icon: "swap-vertical" },
  { topic: "backup", icon: "export-variant" },
] as const;

const CREDIT_TOPICS = ["mapData", "altitudeData", "software"] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("settings.about.title")} />}>
      <View style={styles.identity}>
        <AppLogo size={64} />
        <View style={styles.identityText}>
          <Text variant="screenTitle">{t("common.appName")}</Text>
          <Text variant="caption" color="secondaryText">
            {t("settings.about.tagline")}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t("settings.about.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </View>
      <SectionLabel>{t("settings.about.privacy")}</SectionLabel>
      <Panel isPadded={false}>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`settings.about.${topic}.title`)}
            subtitle={t(`settings.about.${topic}.text`)}
          />
        ))}
      </Panel>
      <SectionLabel>{t("settings.about.credits")}</SectionLabel>
      <Panel isPadded={false}>
        {CREDIT_TOPICS.map((topic) => (
          <ListRow
            key={topic}
            title={t(`settings.about.${topic}.title`)}
            subtitle={t(`settings.about.${topic}.text`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.panel, paddingVertical: SPACING.gap },
  identityText: { flex: 1 },
});
