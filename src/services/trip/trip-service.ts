import type { Trip, TripAction } from "@/domain/trip/trip";
import type { Unsubscribe } from "@/ports/subscription";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";

/** `needsApp`: recording cannot begin until the user opens the app, for example from the background. */
export type TripCommandResult = "applied" | "ignored" | "needsApp";

export interface TripService {
  /**
   * Buttons and watch commands share one queue with fixes. `precondition` is evaluated when the command's turn comes.
   * Never rejects: a failed write is reported through `hasWriteFailedAtom` and retried.
   */
  runCommand: (action: TripAction, precondition?: (trip: Trip) => boolean) => Promise<TripCommandResult>;
  dismissInterruption: () => void;
  /** Called after a trace has been committed as complete. */
  subscribeToSavedTraces: (listener: (traceId: string) => void) => Unsubscribe;
}

// SKELETON
export async function createTripService(
  _context: ServiceContext,
  _dependencies: { location: LocationService },
): Promise<TripService> {
  return { runCommand: async () => "ignored", dismissInterruption() {}, subscribeToSavedTraces: () => () => {} };
}
