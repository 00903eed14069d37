import { createStore } from "jotai";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Region, TileAddress } from "@/domain/regions/region";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import type { Clock } from "@/ports/clock";
import { createOfflineRouter } from "@/services/routing/offline-router";

/** A routable region that is not installed in an app. */
export interface RegionTiles {
  bounds: Bounds;
  readTile: (address: TileAddress) => Promise<Uint8Array | null>;
}

export function describeRegion({ bounds }: RegionTiles, index: number): Region {
  const id = String(index);
  const zoomRange = { minZoom: ROUTING_PROFILE.zoom, maxZoom: ROUTING_PROFILE.zoom };
  const file = { fileName: `${id}.mbtiles`, sizeBytes: 0, attribution: "" };
  return { id, name: id, format: "vector", bounds, isRoutable: true, ...zoomRange, ...file };
}

/** The on-device router without the rest of the app. It starts with default settings and an empty tile cache. */
export function createStandaloneRouter(regions: RegionTiles[], clock: Clock) {
  const store = createStore();
  store.set(installedRegionsAtom, regions.map(describeRegion));
  const readStoredTile = async ({ id }: Region, address: TileAddress) => regions[Number(id)]?.readTile(address) ?? null;
  return { store, ...createOfflineRouter({ store, clock }, { readStoredTile }) };
}
