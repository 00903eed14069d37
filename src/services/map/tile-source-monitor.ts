import { pointToTile } from "@mapbox/tilebelt";
import { atom } from "jotai";
import { tileSourceCheckAtom } from "@/atoms/map-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { containsPoint } from "@/domain/geo/bounds";
import { createOnlineSource, type MapFocus } from "@/domain/map/detail-sources";
import { getTileUrl, type TileSource } from "@/domain/regions/tile-source";
import type { Unsubscribe } from "@/ports/subscription";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";

const MIN_CHECK_INTERVAL_MS = 30_000;

const tileSourceUrlAtom = atom((get) => get(settingsAtom).tileSourceUrl);

interface MonitorState {
  source: TileSource | null;
  isAvailable: boolean;
  checkedTileUrl: string | null;
  nextCheckMs: number;
}

function createInitialState(): MonitorState {
  return { source: null, isAvailable: false, checkedTileUrl: null, nextCheckMs: -Infinity };
}

/** Null when `source` has no tile there. */
function getCenterTileUrl(source: TileSource, { center, zoom }: MapFocus): string | null {
  if (zoom < source.minZoom || !containsPoint(source.bounds, center)) return null;
  const [x, y, tileZoom] = pointToTile(center.lon, center.lat, Math.min(Math.floor(zoom), source.maxZoom));
  return getTileUrl(source, { zoom: tileZoom, x, y });
}

/** MapLibre React Native has no event for a failed tile, so the app requests the tile in the middle of the map too. */
export function createTileSourceMonitor({ store, clock }: ServiceContext, regions: RegionService) {
  let state = createInitialState();
  store.sub(tileSourceUrlAtom, () => {
    state = createInitialState();
    store.set(tileSourceCheckAtom, null);
  });

  function isCheckDue(focus: MapFocus): boolean {
    if (clock.getMonotonicMs() < state.nextCheckMs) return false;
    return !state.source || !state.isAvailable || getCenterTileUrl(state.source, focus) !== state.checkedTileUrl;
  }

  async function checkIfDue(focus: MapFocus): Promise<void> {
    if (!isCheckDue(focus)) return;
    const pendingState = { ...state, nextCheckMs: Infinity };
    state = pendingState;

    const source = state.source ?? (await regions.loadTileSource(store.get(tileSourceUrlAtom)).catch(() => null));
    const checkedTileUrl = source && getCenterTileUrl(source, focus);
    const isAvailable = checkedTileUrl ? await regions.isTileServed(checkedTileUrl) : source !== null;
    const hasUrlChanged = state !== pendingState;
    if (hasUrlChanged) return;

    state = { source, isAvailable, checkedTileUrl, nextCheckMs: clock.getMonotonicMs() + MIN_CHECK_INTERVAL_MS };
    store.set(tileSourceCheckAtom, { source: source && createOnlineSource(source, isAvailable) });
  }

  function watchTileSource(getFocus: () => MapFocus): Unsubscribe {
    const startCheck = () => void checkIfDue(getFocus());
    startCheck();
    return clock.subscribeToTicks(startCheck);
  }

  return { watchTileSource };
}
