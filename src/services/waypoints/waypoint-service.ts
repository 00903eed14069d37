import pLimit from "p-limit";
import uuid from "react-native-uuid";
import { liveFixAtom } from "@/atoms/location-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { openedWaypointAtom, waypointsAtom } from "@/atoms/waypoint-atoms";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { parseName } from "@/domain/text/name";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { WAYPOINT_SYMBOLS } from "@/domain/waypoints/waypoint-symbols";
import { i18n } from "@/i18n";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import { deleteWaypoint, listWaypoints, saveWaypoint } from "@/storage/waypoint-repository";

export interface WaypointService {
  /** For a service that has written waypoints in a transaction of its own. */
  reloadWaypoints: () => Promise<void>;
  /** These three report a failure with a notice and never reject. */
  markCurrentPosition: () => Promise<void>;
  markMapPoint: (point: Coordinates) => Promise<void>;
  removeWaypoint: (waypointId: string) => Promise<void>;
  /** Rejects when the name is invalid or the write fails, so that the editor can keep what was typed. */
  updateWaypoint: (waypoint: Waypoint) => Promise<void>;
  /** Opens the waypoint's sheet above the current screen. */
  openWaypoint: (waypointId: string | null, view?: "details" | "editor" | "deletion") => void;
}

function createUnusedName(waypoints: Waypoint[]): string {
  const usedNames = new Set(waypoints.map(({ name }) => name));
  for (let number = 1; ; number += 1) {
    const name = i18n.t("trek.waypoints.defaultName", { number });
    if (!usedNames.has(name)) return name;
  }
}

export async function createWaypointService({ store, database, clock }: ServiceContext): Promise<WaypointService> {
  // Two quick taps would otherwise choose the same name.
  const enqueue = pLimit(1);

  const openWaypoint: WaypointService["openWaypoint"] = (waypointId, view = "details") =>
    store.set(openedWaypointAtom, waypointId === null ? null : { waypointId, view });

  async function reloadWaypoints(): Promise<void> {
    store.set(waypointsAtom, await listWaypoints(database));
  }

  async function updateWaypoint(waypoint: Waypoint): Promise<void> {
    const name = parseName(waypoint.name);
    await database.runTransaction((transaction) =>
      saveWaypoint(transaction, { ...waypoint, name, note: waypoint.note.trim() }),
    );
    await reloadWaypoints();
  }

  async function addWaypoint({ lat, lon }: Coordinates, altM: number | null): Promise<void> {
    const id = uuid.v4();
    const name = createUnusedName(store.get(waypointsAtom));
    const position = { lat, lon: normalizeSignedAngleDeg(lon), altM };
    await updateWaypoint({
      id,
      name,
      symbol: WAYPOINT_SYMBOLS.flag,
      note: "",
      ...position,
      createdAt: clock.getTimeMs(),
    });
    store.set(noticeAtom, {
      message: i18n.t("trek.waypoints.marked", { name }),
      action: { label: i18n.t("trek.waypoints.edit"), onPress: () => openWaypoint(id, "editor") },
    });
  }

  const reportWriteFailure = (error: unknown) => reportSaveFailure(store, error);

  await reloadWaypoints();

  return {
    reloadWaypoints,
    updateWaypoint,
    openWaypoint,
    markMapPoint: (point) => enqueue(() => addWaypoint(point, null)).catch(reportWriteFailure),
    async markCurrentPosition() {
      const fix = store.get(liveFixAtom);
      if (fix) await enqueue(() => addWaypoint(fix, fix.altM)).catch(reportWriteFailure);
      else store.set(noticeAtom, { message: i18n.t("trek.waypoints.noFix") });
    },
    removeWaypoint: (waypointId) =>
      database
        .runTransaction((transaction) => deleteWaypoint(transaction, waypointId))
        .then(reloadWaypoints)
        .catch(reportWriteFailure),
  };
}
