import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { noticeAtom } from "@/atoms/notice-atoms";
import { Button } from "@/components/common/button";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { Dialog } from "@/components/common/dialog";
import { ProgressStatus } from "@/components/common/progress-status";
import { type Endpoints, getSeqRange, type Trace } from "@/domain/traces/trace";
import { getTrimmedTotals } from "@/domain/traces/trim";
import { useFormatter } from "@/hooks/use-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";
import { logError } from "@/utils/log-error";

interface Props {
  trace: Trace;
  keptEndpoints: Endpoints;
  isDisabled: boolean;
}

/** Asks for confirmation, trims with progress, and returns to the previous screen. */
export function TrimButton({ trace, keptEndpoints, isDisabled }: Props) {
  const { t } = useTranslation();
  const { traces } = useRuntime();
  const { formatDistance, formatRoundedDuration } = useFormatter();
  const navigation = useNavigation();
  const setNotice = useSetAtom(noticeAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const [runningTrim, setRunningTrim] = useState<AbortController | null>(null);
  const [progressPercent, setProgressPercent] = useState(0);
  const kept = getTrimmedTotals(trace, keptEndpoints);

  function formatPart(distanceM: number, durationMs: number): string {
    const distanceText = formatDistance(distanceM).text;
    const text = trace.durationMs === null ? distanceText : `${distanceText} (${formatRoundedDuration(durationMs)})`;
    return preventLineBreaks(text);
  }

  async function trimTrace() {
    const controller = new AbortController();
    setProgressPercent(0);
    setRunningTrim(controller);
    try {
      await traces.trimTrace(trace.id, getSeqRange(keptEndpoints), {
        signal: controller.signal,
        onProgress: setProgressPercent,
      });
      setNotice({ message: t("traces.trim.done") });
      navigation.goBack();
    } catch (error) {
      setRunningTrim(null);
      if (controller.signal.aborted) return;
      logError(error);
      setNotice({ message: t("common.saveFailed") });
    }
  }

  return (
    <>
      <Button
        isLarge
        label={t("traces.trim.action")}
        icon="content-cut"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
        testID="trim-trace"
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("traces.trim.confirmTitle")}
          message={t("traces.trim.confirmMessage", {
            removed: formatPart(trace.distanceM - kept.distanceM, (trace.durationMs ?? 0) - (kept.durationMs ?? 0)),
            kept: formatPart(kept.distanceM, kept.durationMs ?? 0),
          })}
          confirmLabel={t("traces.trim.action")}
          onConfirm={() => void trimTrace()}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {runningTrim && (
        <Dialog
          icon="content-cut"
          title={t("traces.trim.inProgress")}
          actions={[{ label: t("common.cancel"), variant: "secondary", onPress: () => runningTrim.abort() }]}
        >
          <ProgressStatus status={trace.name} fraction={progressPercent / 100} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
