import type { Coordinates } from "@/domain/geo/coordinates";
import type { Trace } from "@/domain/traces/trace";
import type { Unsubscribe } from "@/ports/subscription";
import type { ServiceContext } from "@/services/service-context";
import type { TripService } from "@/services/trip/trip-service";

export interface TraceService {
  /** Stores the summaries of traces that another service has just committed as complete, and lists them. */
  registerTraces: (traceIds: string[]) => Promise<void>;
  /** The trace and its simplified segments, of bounded size. Null when the trace does not exist. */
  loadOverview: (traceId: string) => Promise<{ trace: Trace; segments: Coordinates[][] } | null>;
  /** Called after a trace has been added, renamed, trimmed or deleted. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}

// SKELETON
export async function createTraceService(
  _context: ServiceContext,
  _dependencies: { trip: TripService },
): Promise<TraceService> {
  return { registerTraces: async () => {}, loadOverview: async () => null, subscribeToChanges: () => () => {} };
}
