import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { type ExportFailure, type ImportResult, transferAtom, type TransferProgress } from "@/atoms/transfer-atoms";
import { isTripRunningAtom } from "@/atoms/trip-atoms";
import type { ButtonProps } from "@/components/common/button";
import { Dialog } from "@/components/common/dialog";
import { ProgressStatus } from "@/components/common/progress-status";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";
import { ImportSummary } from "./import-summary";

type DialogProps = ComponentProps<typeof Dialog>;

/** Progress, results and errors of an import or export. Mounted once, above all screens. */
export function TransferDialog() {
  const { t } = useTranslation();
  const { gpx } = useRuntime();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const transfer = useAtomValue(transferAtom);
  const isTripRunning = useAtomValue(isTripRunningAtom);

  /** Close, and a main action that also closes the dialog. */
  function createActions(label: string, runAction: () => unknown): ButtonProps[] {
    function handlePress() {
      gpx.dismissResult();
      runAction();
    }
    return [
      { label: t("common.close"), variant: "secondary", onPress: gpx.dismissResult, testID: "transfer-close" },
      { label, onPress: handlePress, testID: "transfer-action" },
    ];
  }

  function createShowActions({ traces: [firstTrace, secondTrace] }: ImportResult): ButtonProps[] {
    if (!firstTrace) return createActions(t("gpx.result.showWaypoints"), () => navigation.navigate("Waypoints"));
    if (secondTrace) return createActions(t("gpx.result.showTraces"), () => openTab("Traces"));
    return createActions(t("gpx.result.openTrace"), () => {
      openTab("Traces");
      navigation.navigate("TraceDetail", { traceId: firstTrace.id });
    });
  }

  function getProgressProps({ phase, fileName, fraction }: TransferProgress): DialogProps {
    return {
      icon: phase === "exporting" ? "export-variant" : "tray-arrow-down",
      title: t(`gpx.progress.${phase}`),
      children: (
        <ProgressStatus
          status={fileName || t("gpx.progress.openingFile")}
          fraction={fraction}
          detail={isTripRunning ? t("gpx.progress.stillRecording") : undefined}
        />
      ),
      actions: [
        { label: t("common.cancel"), variant: "secondary", onPress: gpx.cancelTransfer, testID: "transfer-cancel" },
      ],
    };
  }

  function getImportResultProps(result: ImportResult): DialogProps {
    const failureCount = result.failures.length;
    const children = <ImportSummary result={result} />;
    if (result.traces.length + result.waypointCount > 0) {
      return {
        icon: failureCount > 0 ? "file-alert-outline" : "check",
        title: t(failureCount > 0 ? "gpx.result.partlyImported" : "gpx.result.imported"),
        children,
        actions: createShowActions(result),
      };
    }
    return {
      icon: failureCount > 0 ? "file-alert-outline" : "check-all",
      title: failureCount > 0 ? t("gpx.result.failed", { count: failureCount }) : t("gpx.result.alreadyImported"),
      message: t(failureCount > 0 ? "gpx.result.nothingAdded" : "gpx.result.nothingNew"),
      children,
      actions: createActions(t("gpx.result.chooseFile"), gpx.importPickedFiles),
    };
  }

  function getExportFailureProps({ step, traceId, limitMessage }: ExportFailure): DialogProps {
    const retryExport = () => (traceId === null ? gpx.exportAll() : gpx.exportTrace(traceId));
    return {
      icon: "file-alert-outline",
      title: t("gpx.exportFailed.title"),
      message: limitMessage ?? t(`gpx.exportFailed.${step}`),
      actions: limitMessage
        ? [{ label: t("common.close"), onPress: gpx.dismissResult }]
        : createActions(t("common.retry"), retryExport),
    };
  }

  // Every state renders `Dialog` itself, so that it stays mounted and keeps its position among the open modals.
  if (!transfer) return null;
  if (transfer.type === "progress") return <Dialog {...getProgressProps(transfer)} testID="transfer-dialog" />;
  const props = transfer.type === "importResult" ? getImportResultProps(transfer) : getExportFailureProps(transfer);
  return <Dialog {...props} onDismiss={gpx.dismissResult} testID="transfer-dialog" />;
}
