import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/common/banner";
import { ProgressStatus } from "@/components/common/progress-status";
import { isFixableInSettings } from "@/domain/regions/region-error";
import type { RegionDownload } from "@/domain/regions/region-transfer";
import { countTiles } from "@/domain/regions/tile-pyramid";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";

/** A download that has all its tiles is still incomplete until it has been indexed. */
const MAX_INCOMPLETE_FRACTION = 0.99;

export function DownloadProgressView({ download }: { download: RegionDownload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes, formatNumber, describeFailure } = useRegionFormatter();
  const { status, failure, completedTileCount } = download;
  const tileCount = countTiles(download.region);
  const openSettings = { label: t("common.openSettings"), onPress: () => navigation.navigate("Settings") };
  return (
    <>
      <ProgressStatus
        status={t(`regions.download.status.${status}`)}
        statusColor={status === "paused" ? "accent" : "text"}
        fraction={status === "indexing" ? null : Math.min(completedTileCount / tileCount, MAX_INCOMPLETE_FRACTION)}
        detail={t("regions.download.progress", {
          completedTileCount: formatNumber(completedTileCount),
          tileCount: formatNumber(tileCount),
          size: preventLineBreaks(formatBytes(download.sizeBytes).text),
        })}
      />
      {failure && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={describeFailure(failure)}
          action={isFixableInSettings(failure) ? openSettings : undefined}
          testID="download-failure"
        />
      )}
    </>
  );
}
