import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/common/switch-row";
import { LOG_INTERVAL_RANGE_SEC } from "@/domain/settings/settings";
import { useSetting } from "@/hooks/use-setting";
import { SliderField } from "./setting-fields";

export function LoggingSettings() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting("loggingEnabled");
  const [intervalSec, setIntervalSec] = useSetting("logIntervalSec");
  return (
    <>
      <SwitchRow
        title={t("settings.logging.title")}
        subtitle={t(isEnabled ? "settings.logging.on" : "settings.logging.off")}
        isOn={isEnabled}
        onChange={setIsEnabled}
        testID="logging-switch"
      />
      {isEnabled && (
        <SliderField
          label={t("settings.logInterval.title")}
          valueText={t("settings.logInterval.value", { seconds: intervalSec })}
          hint={t("settings.logInterval.hint")}
          value={intervalSec}
          {...LOG_INTERVAL_RANGE_SEC}
          step={1}
          onChange={setIntervalSec}
        />
      )}
    </>
  );
}
