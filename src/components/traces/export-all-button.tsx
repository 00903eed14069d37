import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { IconButton } from "@/components/common/icon-button";
import { useRuntime } from "@/hooks/use-runtime";

export function ExportAllButton() {
  const { t } = useTranslation();
  const { gpx } = useRuntime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t("traces.backup.exportAll")}
        onPress={() => setIsDialogOpen(true)}
        testID="export-all"
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t("traces.backup.title")}
          message={t("traces.backup.message")}
          confirmLabel={t("traces.backup.exportAll")}
          onConfirm={() => void gpx.exportAll()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
