import type { MapFocus } from "@/domain/map/detail-sources";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";

export function createTileSourceMonitor(_context: ServiceContext, _regions: RegionService) {
  return { watchTileSource: (_getFocus: () => MapFocus) => () => {} };
}
