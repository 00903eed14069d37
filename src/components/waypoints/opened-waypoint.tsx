import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { openedWaypointAtom, waypointsAtom } from "@/atoms/waypoint-atoms";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { useRuntime } from "@/hooks/use-runtime";
import { WaypointEditor } from "./waypoint-editor";
import { WaypointSheet } from "./waypoint-sheet";

/** Mounted once above all screens, because the map, the list and a notice can each open a waypoint. */
export function OpenedWaypoint() {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const opened = useAtomValue(openedWaypointAtom);
  const waypoint = useAtomValue(waypointsAtom).find(({ id }) => id === opened?.waypointId);
  const closeWaypoint = () => waypoints.openWaypoint(null);

  if (!opened || !waypoint) return null;
  if (opened.view === "details") return <WaypointSheet waypoint={waypoint} onClose={closeWaypoint} />;
  if (opened.view === "editor") return <WaypointEditor key={waypoint.id} waypoint={waypoint} onClose={closeWaypoint} />;
  return (
    <ConfirmDialog
      isDestructive
      title={t("trek.waypoints.deleteTitle")}
      message={t("trek.waypoints.deleteMessage", { name: waypoint.name })}
      confirmLabel={t("common.delete")}
      onConfirm={() => void waypoints.removeWaypoint(waypoint.id)}
      onClose={closeWaypoint}
    />
  );
}
