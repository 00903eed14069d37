import { isAppActiveAtom, isTabletAtom } from "@/atoms/device-atoms";
import { watchStateAtom } from "@/atoms/watch-atoms";
import { decodeRequest, encodeMessage } from "@/domain/watch/watch-protocol";
import { getWatchState } from "@/domain/watch/watch-state";
import type { WatchLink } from "@/ports/watch-link";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";
import type { TripService } from "@/services/trip/trip-service";
import { logError } from "@/utils/log-error";
import { createWatchResponder } from "./watch-responder";

/** Outlasts the gap between two glances, because updates that have ended may not restart in the background. */
const LOCATION_HOLD_MS = 30_000;

/** iOS reports no watch until its session has activated, and the library has no event for that. */
const ACTIVATION_DELAY_MS = 2000;

export interface WatchService extends Pick<WatchLink, "system"> {
  /** Reads the link's state again. Neither platform announces every change. */
  refreshState: () => void;
}

export function createWatchService(
  context: ServiceContext,
  { watchLink, location, trip }: { watchLink: WatchLink; location: LocationService; trip: TripService },
): WatchService {
  const { store, scheduler } = context;
  const { system } = watchLink;
  if (store.get(isTabletAtom)) return { system, refreshState() {} };

  const responder = createWatchResponder(context, { location, trip });
  const locationRequest = location.createRequest("background");
  const releaseTimer = scheduler.createTimer();
  let latestReadId = 0;

  async function readState(): Promise<void> {
    const readId = ++latestReadId;
    const status = await watchLink.getStatus();
    if (readId === latestReadId) store.set(watchStateAtom, getWatchState(status));
  }

  function refreshState(): void {
    readState().catch(logError);
  }

  /** Gives the watch live values when no trip is running. */
  function holdLocationUpdates(): void {
    locationRequest.acquire();
    releaseTimer.restart(LOCATION_HOLD_MS, locationRequest.release);
  }

  async function answerRequest(json: string): Promise<string> {
    // The request may have woken the process, whose last fix must expire before a snapshot shows it.
    scheduler.runDueTasks();
    if (store.get(watchStateAtom) !== "reachable") refreshState();

    const request = decodeRequest(json);
    if (request.type === "error") return encodeMessage(request);
    holdLocationUpdates();
    return encodeMessage(await responder.createReply(request));
  }

  watchLink.startListening({ answerRequest, onStatusChange: refreshState }).then(refreshState, logError);
  scheduler.scheduleTask(ACTIVATION_DELAY_MS, refreshState);
  store.sub(isAppActiveAtom, refreshState);

  return { system, refreshState };
}
