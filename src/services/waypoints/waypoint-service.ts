import pLimit from "p-limit";
import uuid from "react-native-uuid";
import { liveFixAtom } from "@/atoms/location-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { openedWaypointAtom, type WaypointView } from "@/atoms/waypoint-atoms";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { parseName } from "@/domain/text/name";
import type { Waypoint, WaypointSearch } from "@/domain/waypoints/waypoint";
import { WAYPOINT_SYMBOLS } from "@/domain/waypoints/waypoint-symbols";
import { i18n } from "@/i18n";
import type { SqlWriter } from "@/ports/sql-database";
import type { Unsubscribe } from "@/ports/subscription";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import { listMapWaypoints } from "@/storage/waypoint-map-repository";
import {
  countWaypoints,
  deleteWaypoint,
  findUnusedName,
  findWaypoint,
  saveWaypoint,
} from "@/storage/waypoint-repository";
import {
  countMatchingWaypoints,
  deleteMatchingWaypoints,
  fillNextSearchNames,
  searchWaypoints,
} from "@/storage/waypoint-search-repository";
import { createEventEmitter } from "@/utils/event-emitter";
import { logError } from "@/utils/log-error";

/** There can be tens of thousands of waypoints, so they stay in the database and every query has a bounded result. */
export interface WaypointService {
  countWaypoints: () => Promise<number>;
  searchWaypoints: (search: WaypointSearch) => Promise<Waypoint[]>;
  countMatchingWaypoints: (searchText: string) => Promise<number>;
  /** Every waypoint in `area` or, when there are too many to draw, an even sample of them. It may include others. */
  listMapWaypoints: (area: Bounds) => Promise<Waypoint[]>;
  /** These four report a failure with a notice and never reject. */
  markCurrentPosition: () => Promise<void>;
  markMapPoint: (point: Coordinates) => Promise<void>;
  removeWaypoint: (waypointId: string) => Promise<void>;
  removeMatchingWaypoints: (searchText: string) => Promise<void>;
  /** Rejects when the name is invalid or the write fails, so that the editor can keep what was typed. */
  updateWaypoint: (waypoint: Waypoint) => Promise<void>;
  /** Opens the waypoint's sheet above the current screen. */
  openWaypoint: (waypointId: string, view?: WaypointView) => void;
  /** For a service that has written waypoints in a transaction of its own. */
  emitChange: () => void;
  /** Called after a waypoint has been added, edited or deleted. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}

export function createWaypointService({ store, database, clock }: ServiceContext): WaypointService {
  const changes = createEventEmitter();
  // Two quick taps would otherwise choose the same name.
  const enqueue = pLimit(1);

  function openWaypoint(waypointId: string, view: WaypointView = "details"): void {
    findWaypoint(database, waypointId)
      .then((waypoint) => store.set(openedWaypointAtom, waypoint && { waypoint, view }))
      .catch(logError);
  }

  async function updateWaypoint(waypoint: Waypoint): Promise<void> {
    const name = parseName(waypoint.name);
    await database.runTransaction((transaction) =>
      saveWaypoint(transaction, { ...waypoint, name, note: waypoint.note.trim() }),
    );
    changes.emit();
  }

  async function addWaypoint({ lat, lon }: Coordinates, altM: number | null): Promise<void> {
    const id = uuid.v4();
    const name = await findUnusedName(database, i18n.t("trek.waypoints.defaultName", { number: "%d" }));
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

  async function fillSearchNames(): Promise<void> {
    while (await fillNextSearchNames(database)) await clock.yieldToEventLoop();
  }

  /** On a full disk the search still runs, and compares the names that are not filled in lower case. */
  async function prepareSearch(searchText: string): Promise<void> {
    if (searchText !== "") await fillSearchNames().catch(logError);
  }

  const reportWriteFailure = (error: unknown) => reportSaveFailure(store, error);

  function commitDeletion(deleteRows: (transaction: SqlWriter) => Promise<void>): Promise<void> {
    return database.runTransaction(deleteRows).then(changes.emit).catch(reportWriteFailure);
  }

  return {
    updateWaypoint,
    openWaypoint,
    emitChange: changes.emit,
    subscribeToChanges: changes.subscribe,
    countWaypoints: () => countWaypoints(database),
    listMapWaypoints: (area) => listMapWaypoints(database, area),
    async searchWaypoints(search) {
      await prepareSearch(search.searchText);
      return searchWaypoints(database, search);
    },
    async countMatchingWaypoints(searchText) {
      await prepareSearch(searchText);
      return countMatchingWaypoints(database, searchText);
    },
    markMapPoint: (point) => enqueue(() => addWaypoint(point, null)).catch(reportWriteFailure),
    async markCurrentPosition() {
      const fix = store.get(liveFixAtom);
      if (fix) await enqueue(() => addWaypoint(fix, fix.altM)).catch(reportWriteFailure);
      else store.set(noticeAtom, { message: i18n.t("trek.waypoints.noFix") });
    },
    removeWaypoint: (waypointId) => commitDeletion((transaction) => deleteWaypoint(transaction, waypointId)),
    async removeMatchingWaypoints(searchText) {
      await prepareSearch(searchText);
      await commitDeletion((transaction) => deleteMatchingWaypoints(transaction, searchText));
    },
  };
}
