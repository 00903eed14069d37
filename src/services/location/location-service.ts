import { gpsStatusAtom, lastKnownFixAtom, liveFixAtom, locationAccessAtom } from "@/atoms/location-atoms";
import type { Fix } from "@/domain/location/fix";
import type { LocationProvider } from "@/ports/location-provider";
import type { Unsubscribe } from "@/ports/subscription";
import type { ServiceContext } from "@/services/service-context";
import { createEventEmitter } from "@/utils/event-emitter";

export interface LocationService {
  /** Updates run for as long as any request is held. A `background` request keeps them running with the screen off. */
  requestUpdates: (scope: "foreground" | "background") => Unsubscribe;
  /** Each accepted fix once, in order. A batch delivers old fixes, so compare `fix.ts` with the clock. */
  subscribeToFixes: (listener: (fix: Fix) => void) => Unsubscribe;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
}

// SKELETON
export async function createLocationService(
  { store }: ServiceContext,
  { locationProvider }: { locationProvider: LocationProvider },
): Promise<LocationService> {
  const fixes = createEventEmitter<Fix>();
  store.set(locationAccessAtom, await locationProvider.getAccess());
  locationProvider.setFixHandler(async (fix) => {
    store.set(liveFixAtom, fix);
    store.set(lastKnownFixAtom, fix);
    store.set(gpsStatusAtom, { state: "good", hAccM: fix.hAccM });
    fixes.emit(fix);
  });
  return {
    requestUpdates: () => () => {},
    subscribeToFixes: fixes.subscribe,
    requestForegroundPermission: async () => {},
    requestBackgroundPermission: async () => {},
  };
}
