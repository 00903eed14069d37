import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/common/button-row";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import type { RegionDownload } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { DownloadProgressView } from "./download-progress-view";

export function DownloadCard({ download }: { download: RegionDownload }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const { formatBytes } = useRegionFormatter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, name } = download.region;
  return (
    <Panel testID="download-card">
      <Text variant="subtitle" numberOfLines={2}>
        {name}
      </Text>
      <DownloadProgressView download={download} />
      <ButtonRow
        buttons={[
          {
            variant: "secondary",
            label: t("regions.download.discard"),
            onPress: () => setIsConfirmingDiscard(true),
            testID: "discard-download",
          },
          download.status === "paused"
            ? {
                variant: "tonal",
                icon: "play",
                label: t("regions.download.resume"),
                onPress: () => void regions.resumeDownload(id),
                testID: "resume-download",
              }
            : {
                variant: "tonal",
                icon: "pause",
                label: t("regions.download.pause"),
                onPress: () => void regions.pauseDownload(id),
                testID: "pause-download",
              },
        ]}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("regions.download.discardTitle", { name })}
          message={t("regions.download.discardMessage", { size: formatBytes(download.sizeBytes).text })}
          confirmLabel={t("regions.download.discard")}
          onConfirm={() => void regions.deleteRegion(id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Panel>
  );
}
