import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { openedWaypointAtom } from "@/atoms/waypoint-atoms";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { useRuntime } from "@/hooks/use-runtime";
import { WaypointEditor } from "./waypoint-editor";
import { WaypointSheet } from "./waypoint-sheet";

/** Mounted once above all screens, because the map, the list and a notice can each open a waypoint. */
export function OpenedWaypoint() {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const [opened, setOpened] = useAtom(openedWaypointAtom);
  const closeWaypoint = () => setOpened(null);

  if (!opened) return null;
  const { waypoint, view } = opened;
  if (view === "details") return <WaypointSheet waypoint={waypoint} onClose={closeWaypoint} />;
  if (view === "editor") return <WaypointEditor key={waypoint.id} waypoint={waypoint} onClose={closeWaypoint} />;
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
