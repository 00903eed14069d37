import { tileToBBOX } from "@mapbox/tilebelt";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { type Bounds, clipBounds } from "@/domain/geo/bounds";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import type { Region, TileAddress } from "@/domain/regions/region";
import type { YieldOrAbort } from "@/domain/routing/graph/graph";
import { createGraphSource, type GraphLimits } from "@/domain/routing/graph/graph-source";
import { createTileCache, type TileCache } from "@/domain/routing/graph/tile-cache";
import { describePath } from "@/domain/routing/maneuvers/describe-path";
import { type Route, RoutingError } from "@/domain/routing/route";
import { findWalkingPath } from "@/domain/routing/search/find-walking-path";
import type { Language } from "@/domain/settings/language";
import type { RegionService } from "@/services/regions/region-service";
import { createYielder } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";
import { buildRoute } from "./build-route";

const MAX_DIRECT_DISTANCE_M = 50_000;
const GRAPH_LIMITS: GraphLimits = { maxTileCount: 1000, maxPointCount: 400_000 };
const MAX_CACHED_POINT_COUNT = 150_000;

/** About 20 m, so that the error of a fix does not put a walker on the boundary outside the region. */
const COVERAGE_MARGIN_DEG = 0.0002;

export interface OfflineRouter {
  /** True when a routable region contains `point`. */
  coversPoint: (point: Coordinates) => boolean;
  findWalkingRoute: (from: Coordinates, to: Coordinates, lang: Language, signal?: AbortSignal) => Promise<Route>;
}

export function createOfflineRouter(
  { store, clock }: Pick<ServiceContext, "store" | "clock">,
  regions: Pick<RegionService, "readStoredTile">,
): OfflineRouter {
  let cached: { regions: Region[]; tiles: TileCache } | undefined;

  function listRoutableRegions(area: Bounds): Region[] {
    return store.get(installedRegionsAtom).filter((region) => region.isRoutable && clipBounds(area, region.bounds));
  }

  /** A tile's graph depends on which regions are installed. */
  function getTileCache(): TileCache {
    const installedRegions = store.get(installedRegionsAtom);
    if (cached?.regions !== installedRegions) {
      cached = { regions: installedRegions, tiles: createTileCache(MAX_CACHED_POINT_COUNT) };
    }
    return cached.tiles;
  }

  async function readTileVersions(address: TileAddress, yieldOrAbort: YieldOrAbort): Promise<Uint8Array[]> {
    const [west, south, east, north] = tileToBBOX([address.x, address.y, address.zoom]);
    const tileVersions: Uint8Array[] = [];
    for (const region of listRoutableRegions([west, south, east, north])) {
      await yieldOrAbort();
      const tileBytes = await regions.readStoredTile(region, address);
      if (tileBytes) tileVersions.push(tileBytes);
    }
    return tileVersions;
  }

  return {
    coversPoint({ lat, lon }) {
      const marginDeg = COVERAGE_MARGIN_DEG;
      return listRoutableRegions([lon - marginDeg, lat - marginDeg, lon + marginDeg, lat + marginDeg]).length > 0;
    },

    async findWalkingRoute(from, to, lang, signal) {
      const directDistanceM = Math.round(getDistanceM(from, to));
      if (directDistanceM > MAX_DIRECT_DISTANCE_M) {
        throw new RoutingError("tooFar", `directDistanceM ${directDistanceM} exceeds ${MAX_DIRECT_DISTANCE_M}`);
      }

      const yieldOrAbort = createYielder(clock, signal);
      const source = createGraphSource({
        readTileVersions: (address) => readTileVersions(address, yieldOrAbort),
        cache: getTileCache(),
        limits: GRAPH_LIMITS,
        yieldOrAbort,
      });
      const path = await findWalkingPath({ source, from, to }, store.get(settingsAtom).maxHikingDifficulty);
      const rawRoute = await describePath(path, yieldOrAbort);
      await yieldOrAbort();
      return buildRoute(rawRoute, { from, to, lang, fetchedAt: clock.getTimeMs() });
    },
  };
}
