import type { TraceFileStore } from "@/ports/trace-file-store";
import type { TraceService } from "@/services/traces/trace-service";
import type { WaypointService } from "@/services/waypoints/waypoint-service";
import type { ServiceContext } from "@/services/service-context";

export interface GpxService {
  /** None of these rejects: progress, results and errors appear in `TransferDialog` or as notices. */
  importPickedFiles: () => Promise<void>;
  exportTrace: (traceId: string) => Promise<void>;
  exportAll: () => Promise<void>;
}

// SKELETON
export async function createGpxService(
  _context: ServiceContext,
  _dependencies: { traceFiles: TraceFileStore; traces: TraceService; waypoints: WaypointService },
): Promise<GpxService> {
  return { importPickedFiles: async () => {}, exportTrace: async () => {}, exportAll: async () => {} };
}
