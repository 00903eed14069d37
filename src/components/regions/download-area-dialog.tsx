import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/dialog";
import { LoadingMessage } from "@/components/common/loading-message";
import type { Bounds } from "@/domain/geo/bounds";
import { useDownloadEstimate } from "@/hooks/use-download-estimate";
import { DownloadPlanDialog } from "./download-plan-dialog";
import { DownloadProgressDialog } from "./download-progress-dialog";
import { DownloadUnavailableDialog } from "./download-unavailable-dialog";

/** Estimates `bounds`, asks for a name and then follows the download, which continues when the dialog closes. */
export function DownloadAreaDialog({ bounds, onClose }: { bounds: Bounds; onClose: () => void }) {
  const { t } = useTranslation();
  const { estimate, retryEstimate } = useDownloadEstimate(bounds);
  const [regionId, setRegionId] = useState<string | null>(null);

  if (regionId) return <DownloadProgressDialog regionId={regionId} onClose={onClose} />;
  if (estimate?.status === "ready") {
    return <DownloadPlanDialog plan={estimate.plan} onStarted={setRegionId} onClose={onClose} />;
  }
  if (estimate) return <DownloadUnavailableDialog estimate={estimate} onRetry={retryEstimate} onClose={onClose} />;
  return (
    <Dialog
      title={t("regions.download.title")}
      actions={[{ label: t("common.cancel"), variant: "secondary", onPress: onClose, testID: "dialog-cancel" }]}
      onDismiss={onClose}
    >
      <LoadingMessage message={t("regions.download.estimating")} />
    </Dialog>
  );
}
