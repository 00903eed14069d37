import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/button";
import { Dialog } from "@/components/common/dialog";
import { isFixableInSettings, type RegionFailure } from "@/domain/regions/region-error";
import { MAX_DOWNLOAD_TILE_COUNT } from "@/domain/regions/region-limits";
import type { DownloadEstimate } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";

interface Props {
  estimate: Exclude<DownloadEstimate, { status: "ready" }>;
  onRetry: () => void;
  onClose: () => void;
}

/** Why the area cannot be downloaded, with the one action that may help. */
export function DownloadUnavailableDialog({ estimate, onRetry, onClose }: Props) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber, describeFailure } = useRegionFormatter();
  const navigation = useNavigation();
  const closeAction: ButtonProps = {
    label: t("common.close"),
    variant: "secondary",
    onPress: onClose,
    testID: "dialog-cancel",
  };
  const backToMapAction: ButtonProps = {
    label: t("regions.download.backToMap"),
    onPress: onClose,
    testID: "dialog-cancel",
  };

  function openScreen(screenName: "Settings" | "OfflineMaps") {
    onClose();
    navigation.navigate(screenName);
  }

  function getFailureActions(failure: RegionFailure): ButtonProps[] {
    if (failure === "outsideCoverage") return [backToMapAction];
    const mainAction = isFixableInSettings(failure)
      ? { label: t("common.settings"), onPress: () => openScreen("Settings") }
      : { label: t("common.retry"), onPress: onRetry };
    return [closeAction, { ...mainAction, testID: "dialog-confirm" }];
  }

  switch (estimate.status) {
    case "tooManyTiles":
      return (
        <Dialog
          icon="magnify-plus-outline"
          title={t("regions.download.tooLargeTitle")}
          message={t("regions.download.tooLarge", {
            tileCount: formatNumber(estimate.tileCount),
            maxTileCount: formatNumber(MAX_DOWNLOAD_TILE_COUNT),
          })}
          actions={[backToMapAction]}
          onDismiss={onClose}
        />
      );
    case "insufficientStorage":
      return (
        <Dialog
          icon="database-alert-outline"
          title={t("regions.download.storageTitle")}
          message={t("regions.download.storage", {
            size: formatBytes(estimate.estimatedBytes).text,
            available: formatBytes(estimate.availableBytes).text,
          })}
          actions={[
            closeAction,
            { label: t("regions.title"), onPress: () => openScreen("OfflineMaps"), testID: "dialog-confirm" },
          ]}
          onDismiss={onClose}
        />
      );
    case "failed":
      return (
        <Dialog
          icon={estimate.failure === "outsideCoverage" ? "map-search-outline" : "cloud-off-outline"}
          title={t(
            estimate.failure === "noTileSource" ? "regions.download.noSourceTitle" : "regions.download.failedTitle",
          )}
          message={describeFailure(estimate.failure)}
          actions={getFailureActions(estimate.failure)}
          onDismiss={onClose}
        />
      );
  }
}
