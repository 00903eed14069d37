import "maplibre-gl/dist/maplibre-gl.css";
import { type GeoJSONSource, Map as MapLibreMap, type MapMouseEvent, type StyleSpecification } from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { toCameraOptions, WORLD_CAMERA, ZOOM_RANGE } from "@/domain/map/camera";
import { NO_FEATURES } from "@/domain/map/overlay-features";
import type { MapStyle } from "@/domain/map/style/map-style";
import { getAnchorId, OVERLAY_IDS, type OverlayFeatures } from "@/domain/map/style/overlay-layers";
import type { MapViewProps } from "@/ports/map-renderer";
import { useThrottledValue } from "./use-throttled-value";

/** The element that has `data-map-state`. Browser tests query rendered features through `map`. */
export type MapContainer = HTMLDivElement & { map: MapLibreMap };

/** maplibre-gl calls a protocol handler only for a scheme other than HTTP. */
export const NETWORK_URL_PREFIX = "network://";

/** Fast-forwarded time would otherwise wait for one frame per fix. */
const MIN_UPDATE_INTERVAL_MS = 150;

function composeStyle({ specification, overlayLayers }: MapStyle, overlays: OverlayFeatures): StyleSpecification {
  const overlaySources = OVERLAY_IDS.map((id) => [id, { type: "geojson", data: overlays[id] ?? NO_FEATURES }] as const);
  return {
    ...specification,
    sources: { ...specification.sources, ...Object.fromEntries(overlaySources) },
    layers: specification.layers.map(
      (layer) => overlayLayers.find((overlayLayer) => getAnchorId(overlayLayer) === layer.id) ?? layer,
    ),
  } as StyleSpecification;
}

function setMapState(map: MapLibreMap, state: "loading" | "idle"): void {
  map.getContainer().dataset.mapState = state;
}

/** Unlike the `idle` event, this ignores overlays, which on a slow machine are always loading the next fix. */
function areTilesLoaded(map: MapLibreMap, { specification }: MapStyle): boolean {
  return Object.keys(specification.sources).every((id) => map.getSource(id) && map.isSourceLoaded(id));
}

function OverlaySource({ map, id, features }: { map: MapLibreMap; id: string; features: GeoJSON.FeatureCollection }) {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(features), [map, id, features]);
  return null;
}

/** Nothing is animated, because browser tests draw every frame in software. */
export function BrowserMapView(props: MapViewProps) {
  const { mapStyle, isInteractive } = props;
  const { overlays, camera } = useThrottledValue(props, MIN_UPDATE_INTERVAL_MS);
  const containerRef = useRef<MapContainer>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    const map = new MapLibreMap({
      container,
      style: composeStyle(getProps().mapStyle, getProps().overlays),
      interactive: isInteractive,
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      reduceMotion: true,
      transformRequest: (url) => ({ url: url.startsWith("http") ? NETWORK_URL_PREFIX + url : url }),
    });
    container.map = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();

    function reportViewport(): void {
      const { lat, lng } = map.getCenter().wrap();
      const [[west, south], [east, north]] = map.getBounds().toArray();
      getProps().onViewportChange({
        center: { lat, lon: lng },
        zoom: map.getZoom(),
        bounds: [west, south, east, north],
      });
    }

    function reportPress({ lngLat }: MapMouseEvent): void {
      getProps().onPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng });
    }

    map.on("style.load", () => setLoadedMap(map));
    map.on("load", () => (map.getCanvas().dataset.testid = "loaded-map"));
    map.on("render", () => setMapState(map, areTilesLoaded(map, getProps().mapStyle) ? "idle" : "loading"));
    map.on("movestart", (event) => event.originalEvent && getProps().onGestureStart?.());
    map.on("wheel", () => getProps().onGestureStart?.());
    map.on("moveend", reportViewport);
    map.on("contextmenu", reportPress);
    map.on("click", (event) => {
      const [waypoint] = map.queryRenderedFeatures(event.point, { layers: ["waypoints"] });
      if (waypoint) getProps().onWaypointPress?.(String(waypoint.properties.id));
      else reportPress(event);
    });
    map.jumpTo(toCameraOptions(getProps().camera ?? WORLD_CAMERA));
    return () => map.remove();
  }, [isInteractive]);

  useEffect(() => {
    if (!loadedMap) return;
    setMapState(loadedMap, "loading");
    loadedMap.setStyle(composeStyle(mapStyle, getProps().overlays));
    // The state is updated after a frame, and an unchanged style causes none.
    loadedMap.triggerRepaint();
  }, [loadedMap, mapStyle]);

  useEffect(() => {
    // A jump cancels a drag that is beginning, and the throttled `camera` outlasts the start of a gesture.
    const isUserMoving = containerRef.current?.matches(":active") || !getProps().camera;
    if (camera && !isUserMoving) loadedMap?.jumpTo(toCameraOptions(camera));
  }, [loadedMap, camera]);

  return (
    <div ref={containerRef} data-map-state="loading" style={{ position: "absolute", inset: 0 }}>
      {loadedMap &&
        OVERLAY_IDS.map((id) => (
          <OverlaySource key={id} map={loadedMap} id={id} features={overlays[id] ?? NO_FEATURES} />
        ))}
    </div>
  );
}
