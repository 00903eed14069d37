import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { noticeAtom } from "@/atoms/notice-atoms";
import { regionDownloadsAtom } from "@/atoms/region-atoms";
import type { ButtonProps } from "@/components/common/button";
import { Dialog } from "@/components/common/dialog";
import { Text } from "@/components/common/text";
import { canResumeDownload } from "@/domain/regions/region-transfer";
import { useRuntime } from "@/hooks/use-runtime";
import { DiscardDownloadDialog } from "./discard-download-dialog";
import { DownloadProgressView } from "./download-progress-view";

/** Closes by itself when the download completes, which a snackbar then confirms. */
export function DownloadProgressDialog({ regionId, onClose }: { regionId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const download = useAtomValue(regionDownloadsAtom).find(({ region }) => region.id === regionId);
  const setNotice = useSetAtom(noticeAtom);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const failure = download?.failure;

  useEffect(() => {
    // The dialog shows the failure itself, so its snackbar would only repeat it.
    if (failure) setNotice(null);
  }, [failure, setNotice]);

  useEffect(() => {
    if (!download) onClose();
  }, [download, onClose]);
  if (!download) return null;
  if (isConfirmingDiscard) {
    return (
      <DiscardDownloadDialog download={download} onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  }

  const isRunning = download.status !== "paused";
  const canResume = canResumeDownload(download);
  const discardAction: ButtonProps = {
    label: t("regions.download.discard"),
    onPress: () => setIsConfirmingDiscard(true),
    testID: "discard-download",
  };
  const resumeAction: ButtonProps = {
    label: t("regions.download.resume"),
    onPress: () => void regions.resumeDownload(regionId),
    testID: "resume-download",
  };
  const runningActions: ButtonProps[] = [
    { ...discardAction, variant: "secondary" },
    { label: t("regions.download.hide"), onPress: onClose, testID: "hide-download" },
  ];
  const pausedActions: ButtonProps[] = [
    { label: t("common.close"), variant: "secondary", onPress: onClose, testID: "hide-download" },
    canResume ? resumeAction : discardAction,
  ];
  return (
    <Dialog
      title={download.region.name}
      actions={isRunning ? runningActions : pausedActions}
      onDismiss={onClose}
      testID="download-progress"
    >
      <DownloadProgressView download={download} />
      {isRunning && <Text color="secondaryText">{t("regions.keepOpen")}</Text>}
      {canResume && <Text color="secondaryText">{t("regions.download.resumeLater")}</Text>}
    </Dialog>
  );
}
