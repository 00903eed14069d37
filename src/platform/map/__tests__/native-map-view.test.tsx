import { Camera, GeoJSONSource, Layer, Map as MapLibreMap } from "@maplibre/maplibre-react-native";
import { act, render } from "@testing-library/react-native";
import type * as React from "react";
import { type MapCamera, NO_INSETS } from "@/domain/map/camera";
import { createPointFeatures } from "@/domain/map/overlay-features";
import { createMapStyle } from "@/domain/map/style/map-style";
import type { MapViewProps } from "@/ports/map-renderer";
import { BASE_STYLE_OPTIONS } from "@dev/map/map-fixtures";
import { NativeMapView } from "../native-map-view";

const mockCameraRef = { jumpTo: jest.fn(), easeTo: jest.fn() };

jest.mock("@maplibre/maplibre-react-native", () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>("react");
  const renderChildren = ({ children }: React.PropsWithChildren) => children;
  return {
    Map: jest.fn(renderChildren),
    GeoJSONSource: jest.fn(renderChildren),
    Layer: jest.fn(() => null),
    Camera: jest.fn(function MockCamera({ ref }: React.RefAttributes<object>) {
      useImperativeHandle(ref, () => mockCameraRef);
      return null;
    }),
  };
});

const CAMERA: MapCamera = { center: { lat: 60, lon: 24 }, zoom: 15, bearingDeg: 0, pitchDeg: 0, padding: NO_INSETS };
const MOVED_CAMERA: MapCamera = { ...CAMERA, center: { lat: 61, lon: 25 } };
const PROPS: MapViewProps = {
  mapStyle: createMapStyle(BASE_STYLE_OPTIONS),
  overlays: {},
  camera: CAMERA,
  isInteractive: true,
  onGestureStart: jest.fn(),
  onViewportChange: jest.fn(),
  onPress: jest.fn(),
  onWaypointPress: jest.fn(),
};

function getMapProps() {
  return jest.mocked(MapLibreMap).mock.lastCall?.[0];
}

function listRenderedSources() {
  return jest.mocked(GeoJSONSource).mock.calls.map(([props]) => props);
}

function createEvent(nativeEvent: unknown, stopPropagation = jest.fn()): never {
  return { nativeEvent, stopPropagation } as never;
}

function finishLoadingStyle(): Promise<void> {
  return act(() => getMapProps()?.onDidFinishLoadingStyle?.(createEvent(null)));
}

/** Returns a function that renders the map again with changed props, after clearing the calls recorded so far. */
async function renderLoadedMap() {
  const { rerender } = await render(<NativeMapView {...PROPS} />);
  await finishLoadingStyle();
  return (changes: Partial<MapViewProps>) => {
    jest.clearAllMocks();
    return rerender(<NativeMapView {...PROPS} {...changes} />);
  };
}

it("passes the style as JSON text", async () => {
  await renderLoadedMap();

  expect(getMapProps()?.mapStyle).toBe(JSON.stringify(PROPS.mapStyle.specification));
});

it("turns every gesture off for a map that is not interactive", async () => {
  await render(<NativeMapView {...PROPS} isInteractive={false} />);

  expect(getMapProps()).toMatchObject({
    dragPan: false,
    touchZoom: false,
    doubleTapZoom: false,
    doubleTapHoldZoom: false,
    touchRotate: false,
    touchPitch: false,
  });
});

describe("the camera", () => {
  it("starts at the first camera, longitude first", async () => {
    await render(<NativeMapView {...PROPS} />);

    expect(jest.mocked(Camera).mock.lastCall?.[0].initialViewState).toMatchObject({ center: [24, 60], zoom: 15 });
  });

  it("gets only the latest move from before the style loaded", async () => {
    const { rerender } = await render(<NativeMapView {...PROPS} />);
    await rerender(<NativeMapView {...PROPS} camera={MOVED_CAMERA} />);

    await finishLoadingStyle();

    expect(mockCameraRef.jumpTo.mock.calls).toMatchObject([[{ center: [25, 61] }]]);
  });

  it("eases to a new position", async () => {
    const updateMap = await renderLoadedMap();

    await updateMap({ camera: MOVED_CAMERA });

    expect(mockCameraRef.easeTo.mock.calls).toMatchObject([[{ center: [25, 61] }]]);
    expect(mockCameraRef.jumpTo).not.toHaveBeenCalled();
  });

  it("jumps to a new pitch", async () => {
    const updateMap = await renderLoadedMap();

    await updateMap({ camera: { ...CAMERA, pitchDeg: 45 } });

    expect(mockCameraRef.jumpTo.mock.calls).toMatchObject([[{ pitch: 45 }]]);
  });

  it("is left alone when null", async () => {
    const updateMap = await renderLoadedMap();

    await updateMap({ camera: null });

    expect(mockCameraRef.easeTo).not.toHaveBeenCalled();
    expect(mockCameraRef.jumpTo).not.toHaveBeenCalled();
  });
});

describe("overlays", () => {
  it("are not mounted before the style has loaded", async () => {
    await render(<NativeMapView {...PROPS} />);

    expect(listRenderedSources()).toEqual([]);
  });

  it("are each inserted below their anchor", async () => {
    await renderLoadedMap();

    const layers = jest.mocked(Layer).mock.calls.map(([props]) => props);
    const expectedLayers = PROPS.mapStyle.overlayLayers.map((layer) => ({ ...layer, beforeId: `${layer.id}-anchor` }));
    expect(new Set(layers)).toEqual(new Set(expectedLayers));
  });

  it("render again only when their own features change", async () => {
    const updateMap = await renderLoadedMap();

    await updateMap({ overlays: { cursor: createPointFeatures(CAMERA.center) }, camera: MOVED_CAMERA });

    expect(listRenderedSources().map(({ id }) => id)).toEqual(["cursor"]);
  });
});

describe("events", () => {
  beforeEach(async () => void (await renderLoadedMap()));

  it.each(["onPress", "onLongPress"] as const)("report %s with a longitude within ±180", (handlerName) => {
    getMapProps()?.[handlerName]?.(createEvent({ lngLat: [190, 60] }));

    expect(PROPS.onPress).toHaveBeenCalledWith({ lat: 60, lon: -170 });
  });

  it("report a tapped waypoint instead of a map press", () => {
    const stopPropagation = jest.fn();
    const waypointSource = listRenderedSources().find(({ id }) => id === "waypoints");

    waypointSource?.onPress?.(createEvent({ features: [{ properties: { id: "camp" } }] }, stopPropagation));

    expect(PROPS.onWaypointPress).toHaveBeenCalledWith("camp");
    expect(stopPropagation).toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("with userInteraction %s report %i gestures", (userInteraction, expectedCount) => {
    getMapProps()?.onRegionWillChange?.(createEvent({ userInteraction }));

    expect(PROPS.onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it("report the viewport when the camera stops", () => {
    getMapProps()?.onRegionDidChange?.(createEvent({ center: [24, 60], zoom: 9, bounds: [23, 59, 25, 61] }));

    expect(PROPS.onViewportChange).toHaveBeenCalledWith({
      center: { lat: 60, lon: 24 },
      zoom: 9,
      bounds: [23, 59, 25, 61],
    });
  });

  it("report no viewport without bounds", () => {
    getMapProps()?.onRegionDidChange?.(createEvent({}));

    expect(PROPS.onViewportChange).not.toHaveBeenCalled();
  });
});
