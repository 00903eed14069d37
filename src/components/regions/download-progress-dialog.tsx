import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { noticeAtom } from "@/atoms/notice-atoms";
import { regionDownloadsAtom } from "@/atoms/region-atoms";
import type { ButtonProps } from "@/components/common/button";
import { Dialog } from "@/components/common/dialog";
import { Text } from "@/components/common/text";
import { useRuntime } from "@/hooks/use-runtime";
import { DownloadProgressView } from "./download-progress-view";

/** Closes by itself when the download completes, which a snackbar then confirms. */
export function DownloadProgressDialog({ regionId, onClose }: { regionId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const download = useAtomValue(regionDownloadsAtom).find(({ region }) => region.id === regionId);
  const setNotice = useSetAtom(noticeAtom);
  const failure = download?.failure;

  useEffect(() => {
    // The dialog shows the failure itself, so its snackbar would only repeat it behind the backdrop.
    if (failure) setNotice(null);
  }, [failure, setNotice]);

  useEffect(() => {
    if (!download) onClose();
  }, [download, onClose]);
  if (!download) return null;

  const isPaused = download.status === "paused";
  const runningActions: ButtonProps[] = [
    {
      label: t("common.cancel"),
      variant: "secondary",
      onPress: () => void regions.deleteRegion(regionId),
      testID: "cancel-download",
    },
    { label: t("regions.download.hide"), onPress: onClose, testID: "hide-download" },
  ];
  const pausedActions: ButtonProps[] = [
    { label: t("common.close"), variant: "secondary", onPress: onClose, testID: "hide-download" },
    {
      label: t("regions.download.resume"),
      onPress: () => void regions.resumeDownload(regionId),
      testID: "resume-download",
    },
  ];
  return (
    <Dialog
      title={download.region.name}
      actions={isPaused ? pausedActions : runningActions}
      onDismiss={onClose}
      testID="download-progress"
    >
      <DownloadProgressView download={download} />
      <Text color="secondaryText">{t(isPaused ? "regions.download.resumeLater" : "regions.keepOpen")}</Text>
    </Dialog>
  );
}
