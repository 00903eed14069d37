import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { SwitchRow } from "@/components/common/switch-row";
import { settingsSchema } from "@/domain/settings/settings";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-setting";
import { ServerRow } from "./server-row";
import { ChoiceSetting } from "./setting-fields";

const SAC_GRADES = [1, 2, 3, 4, 5, 6] as const;

export function NavigationSettings() {
  const { t } = useTranslation();
  const { routing } = useRuntime();
  const [isVoiceEnabled, setIsVoiceEnabled] = useSetting("voiceEnabled");
  return (
    <>
      <SectionLabel>{t("settings.sections.navigation")}</SectionLabel>
      <Panel>
        <ChoiceSetting
          settingKey="travelMode"
          label={t("settings.travelMode.title")}
          options={settingsSchema.shape.travelMode.options.map((value) => ({
            value,
            label: t(`settings.travelMode.${value}`),
          }))}
          testID="travel-mode"
        />
        <ChoiceSetting
          settingKey="maxHikingDifficulty"
          label={t("settings.difficulty.title")}
          options={SAC_GRADES.map((value) => ({
            value,
            label: `T${value}`,
            hint: t(`settings.difficulty.grades.${value}`),
          }))}
          testID="hiking-difficulty"
        />
        <Divider bold />
        <SwitchRow
          title={t("settings.voice")}
          isOn={isVoiceEnabled}
          onChange={setIsVoiceEnabled}
          testID="voice-switch"
        />
      </Panel>
      <Panel isPadded={false}>
        <ServerRow settingKey="routerUrl" testServer={routing.testServer} testID="router-url" />
      </Panel>
    </>
  );
}
