import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListPanel } from "@/components/common/list-panel";
import { ListRow } from "@/components/common/list-row";
import { SectionLabel } from "@/components/common/section-label";
import { useRuntime } from "@/hooks/use-runtime";
import { ServerRow } from "./server-row";

export function MapSettings() {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t("settings.sections.maps")}</SectionLabel>
      <ListPanel>
        <ListRow
          title={t("settings.offlineMaps.title")}
          subtitle={t("settings.offlineMaps.hint")}
          onPress={() => navigation.navigate("OfflineMaps")}
          testID="settings-offline-maps"
        />
        <ServerRow settingKey="tileSourceUrl" testServer={regions.testTileSource} testID="tile-source-url" />
      </ListPanel>
    </>
  );
}
