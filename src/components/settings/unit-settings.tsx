import { useTranslation } from "react-i18next";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { settingsSchema } from "@/domain/settings/settings";
import { CoordinateFormatRow } from "./coordinate-format-row";
import { ChoiceSetting } from "./setting-fields";

const { speedUnit, courseUnit, altitudeUnit } = settingsSchema.shape;

export function UnitSettings() {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t("settings.sections.units")}</SectionLabel>
      <Panel>
        <ChoiceSetting
          settingKey="speedUnit"
          label={t("settings.speedUnit")}
          options={speedUnit.options.map((value) => ({ value, label: t(`common.units.${value}`) }))}
          testID="speed-unit"
        />
        <ChoiceSetting
          settingKey="altitudeUnit"
          label={t("dashboard.metrics.altitude")}
          options={altitudeUnit.options.map((value) => ({ value, label: t(`settings.altitudeUnits.${value}`) }))}
          testID="altitude-unit"
        />
        <ChoiceSetting
          settingKey="courseUnit"
          label={t("dashboard.metrics.course")}
          options={courseUnit.options.map((value) => ({ value, label: t(`settings.courseUnits.${value}`) }))}
          testID="course-unit"
        />
      </Panel>
      <Panel isPadded={false}>
        <CoordinateFormatRow />
      </Panel>
    </>
  );
}
