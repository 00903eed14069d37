import { useFocusEffect } from "@react-navigation/native";
import { sum } from "d3-array";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
  availableStorageBytesAtom,
  installedRegionsAtom,
  regionDownloadsAtom,
  regionImportAtom,
} from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { Button } from "@/components/common/button";
import { StackHeader } from "@/components/common/screen-header";
import { SectionLabel } from "@/components/common/section-label";
import { StatusMessage } from "@/components/common/status-message";
import { SideMapScreen } from "@/components/map/side-map-screen";
import { useOpenMapWithHint } from "@/hooks/use-open-map-with-hint";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { CoverageMap } from "./coverage-map";
import { DownloadCard } from "./download-card";
import { ImportCard } from "./import-card";
import { RegionCard } from "./region-card";
import { StoragePanel } from "./storage-panel";

/** In a shorter window, or with larger text, fixed actions would leave no room for the list, so they scroll with it. */
const FOOTER_MIN_WINDOW_HEIGHT = 500;

export function OfflineMapsScreen() {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const installedRegions = useAtomValue(installedRegionsAtom);
  const downloads = useAtomValue(regionDownloadsAtom);
  const regionImport = useAtomValue(regionImportAtom);
  const availableBytes = useAtomValue(availableStorageBytesAtom);
  const { tileSourceUrl } = useAtomValue(settingsAtom);
  const chooseAreaOnMap = useOpenMapWithHint(t("regions.downloadHint"));
  const { height, fontScale } = useWindowLayout();
  useFocusEffect(regions.measureStorage);

  const hasFooter = height / fontScale >= FOOTER_MIN_WINDOW_HEIGHT;
  const isEmpty = installedRegions.length === 0 && downloads.length === 0;
  const isImporting = regionImport !== null && regionImport.status !== "failed";

  // The import is shown in place of the button that started it, where a long list cannot scroll it out of view.
  const actions = (
    <>
      {regionImport && <ImportCard regionImport={regionImport} />}
      {!regionImport && tileSourceUrl !== "" && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t("regions.downloadArea")}
          onPress={chooseAreaOnMap}
          testID="choose-download-area"
        />
      )}
      {!isImporting && (
        <Button
          isLarge
          icon="folder-open-outline"
          label={t("regions.importFile")}
          onPress={() => void regions.importRegion()}
          testID="import-region"
        />
      )}
    </>
  );

  return (
    <SideMapScreen
      header={<StackHeader title={t("regions.title")} />}
      footer={hasFooter && actions}
      sideMap={
        <CoverageMap
          installedAreas={installedRegions.map(({ bounds }) => bounds)}
          incompleteAreas={downloads.map(({ region }) => region.bounds)}
        />
      }
      testID="offline-maps-screen"
    >
      {!hasFooter && actions}
      {isEmpty ? (
        <StatusMessage icon="map-plus" title={t("regions.empty.title")} message={t("regions.empty.message")} />
      ) : (
        <StoragePanel
          regionCount={installedRegions.length}
          usedBytes={sum([...installedRegions, ...downloads], ({ sizeBytes }) => sizeBytes)}
          availableBytes={availableBytes}
        />
      )}
      {downloads.length > 0 && <SectionLabel>{t("regions.sections.incomplete")}</SectionLabel>}
      {downloads.map((download) => (
        <DownloadCard key={download.region.id} download={download} />
      ))}
      {installedRegions.length > 0 && <SectionLabel>{t("regions.sections.installed")}</SectionLabel>}
      {[...installedRegions].reverse().map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
    </SideMapScreen>
  );
}
