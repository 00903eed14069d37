import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { noticeAtom } from "@/atoms/notice-atoms";
import { Button } from "@/components/common/button";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { ListRow } from "@/components/common/list-row";
import { RenameDialog } from "@/components/common/rename-dialog";
import { Sheet } from "@/components/common/sheet";
import { SPACING } from "@/constants/layout";
import type { Trace } from "@/domain/traces/trace";
import { useRuntime } from "@/hooks/use-runtime";
import { useShowTraceOnMap } from "@/hooks/use-show-trace-on-map";
import { logError } from "@/utils/log-error";

export type TraceAction = "menu" | "rename" | "delete";

interface Props {
  trace: Trace;
  initialAction: TraceAction;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The menu of a trace, and the dialogs that it and the swipe actions open. */
export function TraceActions({ trace, initialAction, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const { traces, gpx } = useRuntime();
  const navigation = useNavigation();
  const showTraceOnMap = useShowTraceOnMap(trace.id);
  const setNotice = useSetAtom(noticeAtom);
  const [action, setAction] = useState(initialAction);

  function showOnMap() {
    onClose();
    showTraceOnMap();
  }

  function exportTrace() {
    onClose();
    void gpx.exportTrace(trace.id);
  }

  function openTrimScreen() {
    onClose();
    navigation.navigate("TrimTrace", { traceId: trace.id });
  }

  async function deleteTrace() {
    try {
      await traces.deleteTrace(trace.id);
      setNotice({ message: t("traces.delete.done") });
      onDeleted?.();
    } catch (error) {
      logError(error);
      setNotice({ message: t("traces.delete.failed") });
    }
  }

  if (action === "rename") {
    return (
      <RenameDialog
        title={t("traces.renameTitle")}
        initialName={trace.name}
        onSave={(name) => traces.renameTrace(trace.id, name)}
        onClose={onClose}
      />
    );
  }
  if (action === "delete") {
    return (
      <ConfirmDialog
        isDestructive
        title={t("traces.delete.title")}
        message={t("traces.delete.message", { name: trace.name })}
        confirmLabel={t("common.delete")}
        onConfirm={() => void deleteTrace()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={trace.name} onClose={onClose} isPadded={false} testID="trace-menu">
      <ListRow icon="map-outline" title={t("traces.showOnMap")} onPress={showOnMap} testID="trace-action-map" />
      <ListRow icon="export-variant" title={t("traces.exportGpx")} onPress={exportTrace} testID="trace-action-export" />
      <ListRow
        icon="pencil-outline"
        title={t("traces.renameTitle")}
        onPress={() => setAction("rename")}
        testID="trace-action-rename"
      />
      {trace.pointCount > 2 && (
        <ListRow icon="content-cut" title={t("traces.trim.open")} onPress={openTrimScreen} testID="trace-action-trim" />
      )}
      <Button
        label={t("common.delete")}
        icon="trash-can-outline"
        variant="destructiveSecondary"
        onPress={() => setAction("delete")}
        style={styles.deleteButton}
        testID="trace-action-delete"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: SPACING.panel, marginVertical: SPACING.gap },
});
