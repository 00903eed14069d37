import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { mapAssetsAtom } from "@/atoms/map-atoms";
import { Button } from "@/components/common/button";
import { LoadingMessage } from "@/components/common/loading-message";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { StatusMessage } from "@/components/common/status-message";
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
import { MapCaption } from "./map-caption";
import { MAP_CARD_MAX_WIDTH } from "./map-layout";
import { MissingDetailNotice } from "./missing-detail-notice";
import { ScaleBar } from "./scale-bar";
import { StyledMapView } from "./styled-map-view";

interface Props extends Pick<MapViewProps, "overlays" | "onPress" | "onWaypointPress"> {
  /** Null leaves the camera to the user. */
  target: CameraTarget | null;
  /** The scale bar, the credit and `children` stay inside these. */
  insets?: MapInsets;
  /** `target` stays inside these. The default is `insets`. */
  cameraPadding?: MapInsets;
  hasDetailNotice?: boolean;
  hasWaypoints?: boolean;
  /** Keeps the snackbar above the scale bar, the credit and `children`. */
  hasSnackbarAnchor?: boolean;
  /** Without it, the map ignores touches. */
  onGestureStart?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
  /** Cards at the bottom of the map. */
  children?: ReactNode;
}

/** What every map shares: style, detail, camera, scale bar and credit. It fills its parent. */
export function MapCanvas({
  target,
  overlays,
  insets = NO_INSETS,
  cameraPadding,
  hasDetailNotice = false,
  hasWaypoints = false,
  hasSnackbarAnchor = false,
  onViewportChange,
  children,
  ...viewProps
}: Props) {
  const { t } = useTranslation();
  const { map } = useRuntime();
  const assets = useAtomValue(mapAssetsAtom);
  useEffect(() => void map.loadAssets(), [map]);

  const layout = useLayoutSize();
  const windowLayout = useWindowLayout();
  const size = layout.width > 0 ? layout : windowLayout;
  const camera = useStableValue(target && resolveCamera(target, size, cameraPadding ?? insets));

  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { center, zoom } = camera ?? viewport ?? WORLD_CAMERA;
  const visibleBounds = viewport?.bounds ?? extendBounds(null, center);
  const focus = { center, zoom, browsedBounds: camera ? null : visibleBounds };
  const { sources, missingCause } = useMapDetail(focus, target?.kind === "bounds" ? target.bounds : null);
  const waypoints = useWaypointOverlay(hasWaypoints ? visibleBounds : null);

  function handleViewportChange(newViewport: MapViewport): void {
    setViewport(newViewport);
    onViewportChange?.(newViewport);
  }

  const isInteractive = viewProps.onGestureStart !== undefined;
  return (
    <View onLayout={layout.onLayout} style={styles.canvas}>
      {assets === "pending" && (
        <View testID="map-loading" style={StyleSheet.absoluteFill}>
          <LoadingMessage />
        </View>
      )}
      {assets === "failed" && (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.failure}>
          <StatusMessage icon="map-outline" title={t("map.assetsFailed.title")} message={t("map.assetsFailed.message")}>
            <Button label={t("common.retry")} onPress={() => void map.loadAssets()} testID="map-retry" />
          </StatusMessage>
        </ScrollView>
      )}
      {typeof assets === "object" && (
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
          <SnackbarAnchor
            isEnabled={hasSnackbarAnchor}
            style={[styles.footer, { left: insets.left, right: insets.right, bottom: insets.bottom }]}
          >
            <View style={[styles.captions, styles.inert]}>
              <ScaleBar lat={center.lat} zoom={zoom} />
              <MapCaption testID="map-credit">{getCredit(sources, visibleBounds, zoom)}</MapCaption>
            </View>
            {hasDetailNotice && missingCause && <MissingDetailNotice cause={missingCause} />}
            {children}
          </SnackbarAnchor>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
  failure: { flexGrow: 1 },
  inert: { pointerEvents: "none" },
  footer: {
    position: "absolute",
    maxWidth: MAP_CARD_MAX_WIDTH,
    gap: SPACING.gap,
    marginHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
    pointerEvents: "box-none",
  },
  captions: { alignItems: "flex-start", gap: SPACING.tight },
});
