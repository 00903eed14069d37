import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { SectionLabel } from "@/components/common/section-label";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { AppSettings } from "./app-settings";
import { AutoPauseSettings } from "./auto-pause-settings";
import { LoggingSettings } from "./logging-settings";
import { MapSettings } from "./map-settings";
import { NavigationSettings } from "./navigation-settings";
import { SectionColumns } from "./section-columns";
import { UnitSettings } from "./unit-settings";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  return (
    <Screen header={<StackHeader title={t("common.settings")} />} isFullWidth={hasTwoColumns}>
      <SectionColumns
        first={
          <>
            <UnitSettings />
            <SectionLabel>{t("settings.sections.recording")}</SectionLabel>
            <Panel>
              <LoggingSettings />
            </Panel>
            <Panel>
              <AutoPauseSettings />
            </Panel>
          </>
        }
        second={
          <>
            {isNavigationSupported && <NavigationSettings />}
            <MapSettings />
            <AppSettings />
          </>
        }
      />
    </Screen>
  );
}
