import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import type { RegionDownload } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";

export function DiscardDownloadDialog({ download, onClose }: { download: RegionDownload; onClose: () => void }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const { formatBytes } = useRegionFormatter();
  const { id, name } = download.region;
  return (
    <ConfirmDialog
      isDestructive
      title={t("regions.download.discardTitle", { name })}
      message={t("regions.download.discardMessage", { size: formatBytes(download.sizeBytes).text })}
      confirmLabel={t("regions.download.discard")}
      onConfirm={() => void regions.deleteRegion(id)}
      onClose={onClose}
    />
  );
}
