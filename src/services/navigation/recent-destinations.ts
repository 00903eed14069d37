import pLimit from "p-limit";
import { recentDestinationsAtom } from "@/atoms/destination-atoms";
import { addRecentDestination, type Destination } from "@/domain/navigation/destination";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import { loadRecentDestinations, saveRecentDestinations } from "@/storage/recent-destination-repository";
import { findWaypointName } from "@/storage/waypoint-repository";
import { logError } from "@/utils/log-error";

interface RecentDestinations {
  addRecent: (destination: Destination) => void;
  clearRecents: () => void;
}

export async function createRecentDestinations(
  { store, keyValueStore, database }: ServiceContext,
  waypoints: WaypointService,
): Promise<RecentDestinations> {
  const enqueueWrite = pLimit(1);
  const getRecents = () => store.get(recentDestinationsAtom);

  function setRecents(recents: Destination[]): void {
    store.set(recentDestinationsAtom, recents);
    enqueueWrite(() => saveRecentDestinations(keyValueStore, recents)).catch((error) =>
      reportSaveFailure(store, error),
    );
  }

  /** Renames `recent` after its waypoint, or removes it when that has been deleted. */
  async function refreshRecent(recent: Destination): Promise<void> {
    const label = await findWaypointName(database, recent, recent.label);
    if (label === recent.label) return;
    const replacements = label === null ? [] : [{ ...recent, label }];
    setRecents(getRecents().flatMap((otherRecent) => (otherRecent === recent ? replacements : otherRecent)));
  }

  store.set(recentDestinationsAtom, (await loadRecentDestinations(keyValueStore).catch(logError)) ?? []);
  waypoints.subscribeToChanges(() => {
    const waypointRecents = getRecents().filter(({ source }) => source === "waypoint");
    Promise.all(waypointRecents.map(refreshRecent)).catch(logError);
  });

  return {
    addRecent: (destination) => setRecents(addRecentDestination(getRecents(), destination)),
    clearRecents: () => setRecents([]),
  };
}
