import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { SectionLabel } from "@/components/common/section-label";
import { settingsSchema } from "@/domain/settings/settings";
import { useRuntime } from "@/hooks/use-runtime";
import { AutoPauseSettings } from "./auto-pause-settings";
import { LoggingSettings } from "./logging-settings";
import { NavigationSettings } from "./navigation-settings";
import { ServerRow } from "./server-row";
import { ChoiceSetting } from "./setting-fields";
import { UnitSettings } from "./unit-settings";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const navigation = useNavigation();
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  return (
    <Screen header={<StackHeader title={t("common.settings")} />}>
      <UnitSettings />

      <SectionLabel>{t("settings.sections.recording")}</SectionLabel>
      <Panel>
        <LoggingSettings />
      </Panel>
      <Panel>
        <AutoPauseSettings />
      </Panel>

      {isNavigationSupported && <NavigationSettings />}

      <SectionLabel>{t("settings.sections.maps")}</SectionLabel>
      <Panel isPadded={false}>
        <ListRow
          title={t("settings.offlineMaps.title")}
          subtitle={t("settings.offlineMaps.hint")}
          onPress={() => navigation.navigate("OfflineMaps")}
          testID="settings-offline-maps"
        />
        <ServerRow settingKey="tileSourceUrl" testServer={regions.testTileSource} testID="tile-source-url" />
      </Panel>

      <SectionLabel>{t("settings.sections.app")}</SectionLabel>
      <Panel>
        <ChoiceSetting
          settingKey="theme"
          label={t("settings.theme.title")}
          options={settingsSchema.shape.theme.options.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          testID="theme"
        />
      </Panel>
      <Panel isPadded={false}>
        <ListRow
          title={t("settings.language.title")}
          subtitle={t("settings.language.hint")}
          detail={t("settings.language.value")}
        />
        <ListRow
          title={t("settings.about.title")}
          subtitle={t("settings.about.hint")}
          onPress={() => navigation.navigate("About")}
          testID="open-about"
        />
      </Panel>
    </Screen>
  );
}
