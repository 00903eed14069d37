import type { Bounds } from "@/domain/geo/bounds";
import type { MapRenderer } from "@/ports/map-renderer";
import type { RegionService } from "@/services/regions/region-service";
import type { TraceService } from "@/services/traces/trace-service";
import type { ServiceContext } from "@/services/service-context";

export interface MapService {
  /** Both set what the Map tab shows. The caller opens the tab. */
  showStoredTrace: (traceId: string) => void;
  showBounds: (bounds: Bounds) => void;
}

// SKELETON
export function createMapService(
  _context: ServiceContext,
  _dependencies: { mapRenderer: MapRenderer; regions: RegionService; traces: TraceService },
): MapService {
  return { showStoredTrace() {}, showBounds() {} };
}
