import pLimit from "p-limit";
import { followStateAtom, isTileSourceAllowedInRegionsAtom, mapAssetsAtom, shownTraceAtom } from "@/atoms/map-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { MapFocus } from "@/domain/map/detail-sources";
import { i18n } from "@/i18n";
import type { MapRenderer } from "@/ports/map-renderer";
import type { Unsubscribe } from "@/ports/subscription";
import type { RegionService } from "@/services/regions/region-service";
import type { ServiceContext } from "@/services/service-context";
import type { TraceService } from "@/services/traces/trace-service";
import { logError } from "@/utils/log-error";
import { createActiveTraceReader } from "./active-trace-reader";
import { createTileSourceMonitor } from "./tile-source-monitor";

interface MapService extends Pick<MapRenderer, "MapView" | "isPressSupported"> {
  /** Both set what the Map tab shows. The caller opens the tab. A null `traceId` removes the stored trace. */
  showStoredTrace: (traceId: string | null) => void;
  showBounds: (bounds: Bounds) => void;
  /** Fills `mapAssetsAtom`. The first map calls it, so a launch in the background unpacks nothing. */
  loadAssets: () => Promise<void>;
  /** Keeps `activeTraceLineAtom` up to date. */
  watchActiveTrace: () => Unsubscribe;
  /** Keeps `tileSourceCheckAtom` up to date, which takes requests to the tile source. */
  watchTileSource: (getFocus: () => MapFocus) => Unsubscribe;
  allowTileSourceInRegions: () => void;
}

export function createMapService(
  context: ServiceContext,
  { mapRenderer, regions, traces }: { mapRenderer: MapRenderer; regions: RegionService; traces: TraceService },
): MapService {
  const { store } = context;
  const enqueueAssetLoad = pLimit(1);
  const enqueueTraceLoad = pLimit(1);

  async function loadAssets(): Promise<void> {
    if (typeof store.get(mapAssetsAtom) === "object") return;
    store.set(mapAssetsAtom, "pending");
    try {
      store.set(mapAssetsAtom, await mapRenderer.prepareAssets());
    } catch (error) {
      logError(error);
      store.set(mapAssetsAtom, "failed");
    }
  }

  async function loadShownTrace(traceId: string | null): Promise<void> {
    const detail = traceId === null ? null : await traces.loadDetail(traceId);
    store.set(shownTraceAtom, detail);
    if (!detail && store.get(followStateAtom).mode === "storedTrace") {
      store.set(followStateAtom, { type: "selectMode", mode: "position" });
    }
  }

  async function followStoredTrace(traceId: string | null): Promise<void> {
    try {
      await loadShownTrace(traceId);
      if (store.get(shownTraceAtom)) store.set(followStateAtom, { type: "selectMode", mode: "storedTrace" });
    } catch (error) {
      logError(error);
      store.set(noticeAtom, { message: i18n.t("map.storedTrace.loadFailed") });
    }
  }

  traces.subscribeToChanges(() => {
    enqueueTraceLoad(() => loadShownTrace(store.get(shownTraceAtom)?.trace.id ?? null)).catch(logError);
  });

  return {
    MapView: mapRenderer.MapView,
    isPressSupported: mapRenderer.isPressSupported,
    showStoredTrace: (traceId) => void enqueueTraceLoad(() => followStoredTrace(traceId)),
    showBounds: (bounds) => store.set(followStateAtom, { type: "showTarget", target: { kind: "bounds", bounds } }),
    loadAssets: () => enqueueAssetLoad(loadAssets),
    allowTileSourceInRegions: () => store.set(isTileSourceAllowedInRegionsAtom, true),
    ...createActiveTraceReader(context),
    ...createTileSourceMonitor(context, regions),
  };
}
