import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { selectedDestinationAtom } from "@/atoms/destination-atoms";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { Button } from "@/components/common/button";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { StatusMessage } from "@/components/common/status-message";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useOpenTab } from "@/hooks/use-open-tab";
import { DestinationChooser } from "./destination-chooser";
import { SelectedDestination } from "./selected-destination";

function UnsupportedScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen header={<TabHeader title={t("common.tabs.Navigate")} />} isFullWidth>
      <StatusMessage
        icon="signal-off"
        title={t("navigation.unsupported")}
        message={t("navigation.unsupportedDetail")}
        testID="navigation-unsupported"
      >
        <Button label={t("navigation.openMap")} onPress={() => openTab("Map")} />
      </StatusMessage>
    </Screen>
  );
}

function SupportedScreen() {
  const destination = useAtomValue(selectedDestinationAtom);
  useLocationUpdates();
  return destination ? <SelectedDestination destination={destination} /> : <DestinationChooser />;
}

export function NavigateScreen() {
  return useAtomValue(isNavigationSupportedAtom) ? <SupportedScreen /> : <UnsupportedScreen />;
}
