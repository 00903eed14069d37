import pLimit from "p-limit";
import { recentDestinationsAtom } from "@/atoms/destination-atoms";
import { addRecentDestination, type Destination } from "@/domain/navigation/destination";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import { loadRecentDestinations, saveRecentDestinations } from "@/storage/recent-destination-repository";
import { hasWaypointAt } from "@/storage/waypoint-repository";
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

  async function removeDeletedWaypoints(): Promise<void> {
    for (const recent of getRecents()) {
      const isDeleted = recent.source === "waypoint" && !(await hasWaypointAt(database, recent));
      if (isDeleted) setRecents(getRecents().filter((otherRecent) => otherRecent !== recent));
    }
  }

  store.set(recentDestinationsAtom, (await loadRecentDestinations(keyValueStore).catch(logError)) ?? []);
  waypoints.subscribeToChanges(() => void removeDeletedWaypoints().catch(logError));

  return {
    addRecent: (destination) => setRecents(addRecentDestination(getRecents(), destination)),
    clearRecents: () => setRecents([]),
  };
}
