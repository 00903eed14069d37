import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { mapAssetsAtom } from "@/atoms/map-atoms";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { SPACING } from "@/constants/layout";
import { extendBounds } from "@/domain/geo/bounds";
import {
  type CameraTarget,
  type MapInsets,
  type MapViewport,
  NO_INSETS,
  resolveCamera,
  WORLD_CAMERA,
} from "@/domain/map/camera";
import { getCredit } from "@/domain/map/detail-sources";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useMapDetail } from "@/hooks/use-map-detail";
import { useRuntime } from "@/hooks/use-runtime";
import { useStableValue } from "@/hooks/use-stable-value";
import { useWaypointOverlay } from "@/hooks/use-waypoint-overlay";
import { useWindowLayout } from "@/hooks/use-window-layout";
import type { MapViewProps } from "@/ports/map-renderer";
import { DockedDetailNotice } from "./docked-detail-notice";
import { MapAssetsStatus } from "./map-assets-status";
import { MapCaption } from "./map-caption";
import { MAP_CARD_MAX_WIDTH } from "./map-layout";
import { MissingDetailNotice } from "./missing-detail-notice";
import { ScaleBar } from "./scale-bar";
import { StyledMapView } from "./styled-map-view";

/** A scrolling screen grows to keep this much of a map above a docked notice. */
const HEIGHT_ABOVE_NOTICE = 140;

export interface MapCanvasProps extends Pick<MapViewProps, "overlays" | "onPress" | "onWaypointPress"> {
  /** Null leaves the camera to the user. */
  target: CameraTarget | null;
  /** The scale bar, the credit and `children` stay inside these. */
  insets?: MapInsets;
  /** `target` stays inside these. The default is `insets`. */
  cameraPadding?: MapInsets;
  /** A floating notice gives every cause of missing detail. A docked one, below the map, only the tile source's. */
  detailNotice?: "floating" | "docked" | "none";
  hasWaypoints?: boolean;
  /** Keeps the snackbar above the scale bar, the credit and `children`. */
  hasSnackbarAnchor?: boolean;
  /** Without it, the map ignores touches. */
  onGestureStart?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
  /** Laid out in a column over the map, above the bottom inset or a docked notice. */
  controls?: ReactNode;
  /** Cards at the bottom of the map. */
  children?: ReactNode;
}

/** What every map shares: style, detail, camera, scale bar and credit. It fills its parent. */
export function MapCanvas({
  target,
  overlays,
  insets = NO_INSETS,
  cameraPadding,
  detailNotice = "docked",
  hasWaypoints = false,
  hasSnackbarAnchor = false,
  onViewportChange,
  controls,
  children,
  ...viewProps
}: MapCanvasProps) {
  const { map } = useRuntime();
  const assets = useAtomValue(mapAssetsAtom);
  useEffect(() => void map.loadAssets(), [map]);

  const layout = useLayoutSize();
  const windowLayout = useWindowLayout();
  const size = layout.width > 0 ? layout : windowLayout;
  const getCamera = (height: number) =>
    target && resolveCamera(target, { width: size.width, height }, cameraPadding ?? insets);

  const [viewport, setViewport] = useState<MapViewport | null>(null);
  // The focus ignores a docked notice, which could otherwise lower the zoom, lose its cause and so oscillate.
  const { center, zoom } = getCamera(size.height) ?? viewport ?? WORLD_CAMERA;
  const visibleBounds = viewport?.bounds ?? extendBounds(null, center);
  const focus = { center, zoom, browsedBounds: target ? null : visibleBounds };
  const { sources, missingCause } = useMapDetail(focus, target?.kind === "bounds" ? target.bounds : null);
  const waypoints = useWaypointOverlay(hasWaypoints ? visibleBounds : null);

  const isTileSourceCause = missingCause === "tileSourceNotAllowed" || missingCause === "tileSourceFailing";
  const dockedCause = detailNotice === "docked" && isTileSourceCause ? missingCause : null;
  const noticeLayout = useLayoutSize();
  const camera = useStableValue(getCamera(size.height - (dockedCause ? noticeLayout.height : 0)));

  function handleViewportChange(newViewport: MapViewport): void {
    setViewport(newViewport);
    onViewportChange?.(newViewport);
  }

  const bottomInset = dockedCause ? 0 : insets.bottom;
  // Not a margin: Yoga would subtract it from the footer's `maxWidth`.
  const footerOffsets = {
    left: insets.left + SPACING.screen,
    right: insets.right + SPACING.screen,
    bottom: bottomInset,
  };
  const isInteractive = viewProps.onGestureStart !== undefined;
  return (
    <View onLayout={layout.onLayout} style={styles.canvas} testID="map-canvas">
      <View style={[styles.canvas, { paddingBottom: bottomInset }, dockedCause && styles.aboveNotice]}>
        {typeof assets === "string" ? (
          <MapAssetsStatus status={assets} />
        ) : (
          <>
            <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
              <StyledMapView
                {...viewProps}
                overlays={{ ...overlays, waypoints }}
                assets={assets}
                detailSources={sources}
                camera={camera}
                isInteractive={isInteractive}
                onViewportChange={handleViewportChange}
              />
            </View>
            <SnackbarAnchor isEnabled={hasSnackbarAnchor} style={[styles.footer, footerOffsets]}>
              <View style={[styles.captions, styles.inert]}>
                <ScaleBar lat={center.lat} zoom={camera?.zoom ?? zoom} />
                <MapCaption testID="map-credit">{getCredit(sources, visibleBounds, zoom)}</MapCaption>
              </View>
              {detailNotice === "floating" && missingCause && <MissingDetailNotice cause={missingCause} />}
              {children}
            </SnackbarAnchor>
          </>
        )}
        {controls}
      </View>
      {dockedCause && <DockedDetailNotice cause={dockedCause} insets={insets} onLayout={noticeLayout.onLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, flexShrink: 1, overflow: "hidden" },
  aboveNotice: { height: HEIGHT_ABOVE_NOTICE },
  inert: { pointerEvents: "none" },
  footer: {
    position: "absolute",
    maxWidth: MAP_CARD_MAX_WIDTH,
    gap: SPACING.gap,
    paddingBottom: SPACING.gap,
    pointerEvents: "box-none",
  },
  captions: { alignItems: "flex-start", gap: SPACING.tight },
});
