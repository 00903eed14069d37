import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListPanel } from "@/components/common/list-panel";
import { ListRow } from "@/components/common/list-row";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { settingsSchema } from "@/domain/settings/settings";
import { ChoiceSetting } from "./setting-fields";

export function AppSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t("settings.sections.app")}</SectionLabel>
      <Panel>
        <ChoiceSetting
          settingKey="theme"
          label={t("settings.theme.title")}
          options={settingsSchema.shape.theme.options.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          testID="theme"
        />
      </Panel>
      <ListPanel>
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
      </ListPanel>
    </>
  );
}
