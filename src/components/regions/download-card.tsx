import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { canResumeDownload, type RegionDownload } from "@/domain/regions/region-transfer";
import { useRuntime } from "@/hooks/use-runtime";
import { DiscardDownloadDialog } from "./discard-download-dialog";
import { DownloadProgressView } from "./download-progress-view";

export function DownloadCard({ download }: { download: RegionDownload }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, name } = download.region;

  const buttons: ButtonProps[] = [
    {
      variant: "secondary",
      label: t("regions.download.discard"),
      onPress: () => setIsConfirmingDiscard(true),
      testID: "discard-download",
    },
  ];
  if (download.status !== "paused") {
    buttons.push({
      variant: "tonal",
      icon: "pause",
      label: t("regions.download.pause"),
      onPress: () => void regions.pauseDownload(id),
      testID: "pause-download",
    });
  } else if (canResumeDownload(download)) {
    buttons.push({
      variant: "tonal",
      icon: "play",
      label: t("regions.download.resume"),
      onPress: () => void regions.resumeDownload(id),
      testID: "resume-download",
    });
  }

  return (
    <Panel testID="download-card">
      <Text variant="subtitle" numberOfLines={2}>
        {name}
      </Text>
      <DownloadProgressView download={download} />
      <ButtonRow buttons={buttons} />
      {isConfirmingDiscard && (
        <DiscardDownloadDialog download={download} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Panel>
  );
}
