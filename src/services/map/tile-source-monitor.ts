import { pointToTile } from "@mapbox/tilebelt";
import { atom } from "jotai";
import { tileSourceCheckAtom } from "@/atoms/map-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { containsPoint } from "@/domain/geo/bounds";
import { createOnlineSource, type MapFocus } from "@/domain/map/detail-sources";
import { getTileUrl, type TileSource, type TileStatus } from "@/domain/regions/tile-source";
import type { Unsubscribe } from "@/ports/subscription";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";

const MIN_CHECK_INTERVAL_MS = 30_000;

const tileSourceUrlAtom = atom((get) => get(settingsAtom).tileSourceUrl);

interface SourceCheck {
  source: TileSource | null;
  tileUrl: string | null;
  status: TileStatus;
}

function createInitialState(): SourceCheck & { nextCheckMs: number } {
  return { source: null, tileUrl: null, status: "failed", nextCheckMs: -Infinity };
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
    return !state.source || state.status === "failed" || getCenterTileUrl(state.source, focus) !== state.tileUrl;
  }

  async function checkSource(source: TileSource, focus: MapFocus): Promise<SourceCheck> {
    const tileUrl = getCenterTileUrl(source, focus);
    return { source, tileUrl, status: tileUrl ? await regions.fetchTileStatus(tileUrl) : "empty" };
  }

  async function loadAndCheckSource(focus: MapFocus): Promise<SourceCheck> {
    const source = await regions.loadTileSource(store.get(tileSourceUrlAtom)).catch(() => null);
    return source ? checkSource(source, focus) : { source, tileUrl: null, status: "failed" };
  }

  /** A tile that is not served may have moved to another URL, which only the TileJSON tells. */
  async function repeatCheck(previousCheck: SourceCheck, focus: MapFocus): Promise<SourceCheck> {
    if (!previousCheck.source) return loadAndCheckSource(focus);
    const check = await checkSource(previousCheck.source, focus);
    // The notice of a new failure must not wait for a second timeout.
    const isNewFailure = check.status === "failed" && previousCheck.status !== "failed";
    if (check.status === "served" || isNewFailure) return check;

    const reloadedCheck = await loadAndCheckSource(focus);
    // Another URL reloads the map, so it is adopted only if it does better.
    return reloadedCheck.status === "failed" || reloadedCheck.status === check.status ? check : reloadedCheck;
  }

  async function checkIfDue(focus: MapFocus): Promise<void> {
    if (!isCheckDue(focus)) return;
    const pendingState = { ...state, nextCheckMs: Infinity };
    state = pendingState;

    const check = await repeatCheck(state, focus);
    const hasUrlChanged = state !== pendingState;
    if (hasUrlChanged) return;

    state = { ...check, nextCheckMs: clock.getMonotonicMs() + MIN_CHECK_INTERVAL_MS };
    const { source, status } = check;
    store.set(tileSourceCheckAtom, { source: source && createOnlineSource(source, status !== "failed") });
  }

  function watchTileSource(getFocus: () => MapFocus): Unsubscribe {
    const startCheck = () => void checkIfDue(getFocus());
    startCheck();
    return clock.subscribeToTicks(startCheck);
  }

  return { watchTileSource };
}
