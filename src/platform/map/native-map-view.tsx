import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LayerSpecification,
  Map as MapLibreMap,
  type PressEvent,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from "@maplibre/maplibre-react-native";
import type { FeatureCollection } from "geojson";
import { useEffect, useMemo, useRef, useState } from "react";
import type { NativeSyntheticEvent } from "react-native";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";
import { type MapCamera, toCameraOptions, WORLD_CAMERA, ZOOM_RANGE } from "@/domain/map/camera";
import { NO_FEATURES } from "@/domain/map/overlay-features";
import { getAnchorId, OVERLAY_IDS, type OverlayId, type OverlayLayer } from "@/domain/map/style/overlay-layers";
import type { MapViewProps } from "@/ports/map-renderer";

/** Short enough to leave the GPU idle for most of the second between two fixes. */
const CAMERA_ANIMATION_MS = 400;

function toCoordinates([lon, lat]: [number, number]): Coordinates {
  return { lat, lon: normalizeSignedAngleDeg(lon) };
}

function FollowingCamera({ camera, isMapLoaded }: { camera: MapCamera | null; isMapLoaded: boolean }) {
  const cameraRef = useRef<CameraRef>(null);
  const appliedPitchDegRef = useRef<number>(null);
  const [initialViewState] = useState(() => toCameraOptions(camera ?? WORLD_CAMERA));

  useEffect(() => {
    // A command that is sent before the map has loaded is lost.
    if (!camera || !isMapLoaded) return;
    const options = toCameraOptions(camera);
    // iOS converts a zoom to an altitude with the previous pitch, so a new pitch is set first.
    if (camera.pitchDeg !== appliedPitchDegRef.current) cameraRef.current?.jumpTo(options);
    // Compass events restart the guidance camera's animation so often that one with a slow start would hardly move.
    const easing = camera.pitchDeg > 0 ? "linear" : "ease";
    cameraRef.current?.easeTo({ ...options, easing, duration: CAMERA_ANIMATION_MS });
    appliedPitchDegRef.current = camera.pitchDeg;
  }, [camera, isMapLoaded]);

  return (
    <Camera ref={cameraRef} initialViewState={initialViewState} minZoom={ZOOM_RANGE.min} maxZoom={ZOOM_RANGE.max} />
  );
}

interface OverlayProps {
  id: OverlayId;
  features: FeatureCollection;
  overlayLayers: OverlayLayer[];
  onFeaturePress?: (featureId: string) => void;
}

/** A component of its own, because `GeoJSONSource` serialises its data whenever it renders. */
function Overlay({ id, features, overlayLayers, onFeaturePress }: OverlayProps) {
  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    // The event would otherwise reach the map's `onPress` too.
    event.stopPropagation();
    onFeaturePress?.(String(event.nativeEvent.features[0]?.properties?.id));
  }

  const layers = overlayLayers.filter(({ source }) => source === id);
  return (
    <GeoJSONSource id={id} data={features} onPress={onFeaturePress && handlePress}>
      {layers.map((layer) => (
        // After a style change, Android adds sources back in hash order. Only `beforeId` keeps their layers in order.
        <Layer key={layer.id} {...(layer as LayerSpecification)} beforeId={getAnchorId(layer)} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView(props: MapViewProps) {
  const { mapStyle, overlays, camera, isInteractive, onGestureStart, onViewportChange, onPress, onWaypointPress } =
    props;
  const [isLoaded, setIsLoaded] = useState(false);
  // `Map` would serialise a style object at each render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle.specification), [mapStyle]);

  function handlePress({ nativeEvent }: NativeSyntheticEvent<PressEvent>): void {
    onPress?.(toCoordinates(nativeEvent.lngLat));
  }

  function handleRegionWillChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    if (nativeEvent.userInteraction) onGestureStart?.();
  }

  function handleRegionDidChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const { center, zoom, bounds } = nativeEvent;
    // Android leaves `bounds` out when it cannot compute them.
    if (bounds) onViewportChange({ center: toCoordinates(center), zoom, bounds });
  }

  return (
    <MapLibreMap
      mapStyle={styleJson}
      // A surface view ignores screen transitions and rounded corners.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      // The events for a loaded or fully rendered map wait for tiles, which may never arrive.
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={handleRegionWillChange}
      onRegionDidChange={handleRegionDidChange}
      onPress={handlePress}
      onLongPress={handlePress}
    >
      <FollowingCamera camera={camera} isMapLoaded={isLoaded} />
      {/* Android discards the layers of a source when the style changes before it has first loaded. */}
      {isLoaded &&
        OVERLAY_IDS.map((id) => (
          <Overlay
            key={id}
            id={id}
            features={overlays[id] ?? NO_FEATURES}
            overlayLayers={mapStyle.overlayLayers}
            onFeaturePress={id === "waypoints" ? onWaypointPress : undefined}
          />
        ))}
    </MapLibreMap>
  );
}
