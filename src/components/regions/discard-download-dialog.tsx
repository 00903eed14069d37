import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import type { RegionDownload } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";

interface Props {
  download: RegionDownload;
  /** Called on confirmation, while the download is still listed. */
  onDiscard?: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function DiscardDownloadDialog({ download, onDiscard, onClose }: Props) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const { formatBytes } = useRegionFormatter();
  const { id, name } = download.region;

  function discardDownload() {
    onDiscard?.();
    void regions.deleteRegion(id);
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("regions.download.discardTitle", { name })}
      message={t("regions.download.discardMessage", { size: formatBytes(download.sizeBytes).text })}
      confirmLabel={t("regions.download.discard")}
      onConfirm={discardDownload}
      onClose={onClose}
    />
  );
}
