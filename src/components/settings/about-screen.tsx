import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppLogo } from "@/components/common/app-logo";
import { ListPanel } from "@/components/common/list-panel";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { TrailIllustration } from "@/components/dashboard/trail-illustration";
import { SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { SectionColumns } from "./section-columns";

const PRIVACY_TOPICS = [
  { topic: "local", icon: "shield-lock-outline" },
  { topic: "requests", icon: "swap-vertical" },
  { topic: "backup", icon: "export-variant" },
] as const;

const CREDIT_TOPICS = ["mapData", "altitudeData", "software"] as const;

function IdentityPanel() {
  const { t } = useTranslation();
  const { hasTwoColumns, isShort } = useWindowLayout();
  const hasIllustration = hasTwoColumns && !isShort;
  return (
    <Panel isPadded={false} style={hasIllustration && styles.illustratedPanel}>
      {hasIllustration && <TrailIllustration />}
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
    </Panel>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTwoColumns } = useWindowLayout();
  return (
    <Screen header={<StackHeader title={t("settings.about.title")} />} isFullWidth={hasTwoColumns}>
      <IdentityPanel />
      <SectionColumns
        first={
          <>
            <SectionLabel>{t("settings.about.privacy")}</SectionLabel>
            <ListPanel>
              {PRIVACY_TOPICS.map(({ topic, icon }) => (
                <ListRow
                  key={topic}
                  icon={icon}
                  title={t(`settings.about.${topic}.title`)}
                  subtitle={t(`settings.about.${topic}.text`)}
                />
              ))}
            </ListPanel>
          </>
        }
        second={
          <>
            <SectionLabel>{t("settings.about.credits")}</SectionLabel>
            <ListPanel>
              {CREDIT_TOPICS.map((topic) => (
                <ListRow
                  key={topic}
                  title={t(`settings.about.${topic}.title`)}
                  subtitle={t(`settings.about.${topic}.text`)}
                />
              ))}
              <ListRow
                title={t("settings.licences.title")}
                subtitle={t("settings.licences.hint")}
                onPress={() => navigation.navigate("Licences")}
                testID="open-licences"
              />
            </ListPanel>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustratedPanel: { flexGrow: 1, overflow: "hidden" },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.panel, padding: SPACING.panel },
  identityText: { flex: 1 },
});
