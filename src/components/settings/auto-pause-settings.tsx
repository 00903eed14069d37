import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/common/switch-row";
import { AUTO_PAUSE_RANGE_KMH } from "@/domain/settings/settings";
import { MPS_PER_UNIT } from "@/domain/units/units";
import { useFormatter } from "@/hooks/use-formatter";
import { useSetting } from "@/hooks/use-setting";
import { SliderField } from "./setting-fields";

/** Below the pace of a steep climb. */
const INITIAL_THRESHOLD_KMH = 1;

export function AutoPauseSettings() {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const [thresholdKmh, setThresholdKmh] = useSetting("autoPauseKmh");
  return (
    <>
      <SwitchRow
        title={t("settings.autoPause.title")}
        subtitle={t("settings.autoPause.hint")}
        isOn={thresholdKmh !== null}
        onChange={(isOn) => setThresholdKmh(isOn ? INITIAL_THRESHOLD_KMH : null)}
        testID="auto-pause-switch"
      />
      {thresholdKmh !== null && (
        <SliderField
          label={t("settings.autoPause.threshold")}
          valueText={formatSpeed(thresholdKmh * MPS_PER_UNIT.kmh).text}
          value={thresholdKmh}
          {...AUTO_PAUSE_RANGE_KMH}
          step={0.5}
          onChange={setThresholdKmh}
        />
      )}
    </>
  );
}
