import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { IconButton } from "@/components/common/icon-button";
import { useFormatter } from "@/hooks/use-formatter";
import { useReportFailure } from "@/hooks/use-report-failure";
import { useRuntime } from "@/hooks/use-runtime";

interface Props {
  searchText: string;
  onDelete: () => void;
}

/** Deletes every waypoint that matches `searchText`, also those beyond the list's limit, after confirmation. */
export function DeleteWaypointsButton({ searchText, onDelete }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { waypoints } = useRuntime();
  const reportFailure = useReportFailure();
  // The text is kept with its count, so that a search which finishes later cannot change what is deleted.
  const [selection, setSelection] = useState<{ searchText: string; count: number } | null>(null);
  const scope = searchText === "" ? "all" : "matches";

  function selectMatches(): void {
    waypoints.countMatchingWaypoints(searchText).then((count) => setSelection({ searchText, count }), reportFailure);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t(`trek.waypoints.deleteMany.${scope}`)}
        onPress={selectMatches}
        testID={`waypoints-delete-${scope}`}
      />
      {selection && (
        <ConfirmDialog
          isDestructive
          title={t("trek.waypoints.deleteMany.title", {
            count: selection.count,
            formattedCount: formatNumber(selection.count),
          })}
          message={
            selection.searchText === ""
              ? t("trek.waypoints.deleteMany.allMessage")
              : t("trek.waypoints.deleteMany.matchesMessage", { searchText: selection.searchText })
          }
          confirmLabel={t("common.delete")}
          onConfirm={() => void waypoints.removeMatchingWaypoints(selection.searchText).then(onDelete)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
