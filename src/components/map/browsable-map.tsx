import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { droppedPinAtom, followStateAtom, shownTraceAtom } from "@/atoms/map-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { MapViewport } from "@/domain/map/camera";
import { getFollowTarget } from "@/domain/map/follow";
import { createLineFeatures, createPointFeatures, createTraceEndFeatures } from "@/domain/map/overlay-features";
import { useLiveOverlays } from "@/hooks/use-live-overlays";
import { usePositionZoom } from "@/hooks/use-position-zoom";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { MapCanvas } from "./map-canvas";
import { MAP_CARD_MAX_WIDTH, MAP_CONTROLS_INSET } from "./map-layout";

/** Room for one card. It is constant, so that the map does not move when a card appears. */
const CARD_INSET = 112;
/** Room for a notice above the card. */
const STORED_TRACE_CARD_INSET = CARD_INSET + TOUCH_TARGET_SIZE;
const LARGE_TEXT_INSET_SCALE = 1.75;

interface Props {
  onViewportChange: (viewport: MapViewport) => void;
  children: ReactNode;
}

/** The part of the Map tab that renders with each fix. */
export function BrowsableMap({ onViewportChange, children }: Props) {
  const { map, waypoints } = useRuntime();
  const { top, left, right } = useSafeAreaInsets();
  const { isShort, hasTwoColumns, hasLargeText } = useWindowLayout();
  const [followState, dispatchFollowEvent] = useAtom(followStateAtom);
  const [pin, setPin] = useAtom(droppedPinAtom);
  const setNotice = useSetAtom(noticeAtom);
  const shownTrace = useAtomValue(shownTraceAtom);
  const { overlays, fix, routeLine, activeTraceBounds } = useLiveOverlays();
  const defaultZoom = usePositionZoom(fix, Boolean(activeTraceBounds ?? routeLine ?? shownTrace));

  const { storedTraceBounds, storedTrace, traceEnds } = useMemo(() => {
    const segments = shownTrace?.segments ?? [];
    return {
      storedTraceBounds: getLineBounds(segments.flat()),
      storedTrace: createLineFeatures(segments),
      traceEnds: createTraceEndFeatures(segments),
    };
  }, [shownTrace]);

  function dropPin(point: Coordinates): void {
    setPin(point);
    // The hint that asked for the pin would cover its card.
    setNotice((notice) => (notice?.isMapHint ? null : notice));
  }

  const target = getFollowTarget(followState, { position: fix, activeTraceBounds, storedTraceBounds, defaultZoom });
  // A position stays in the middle of the screen. A trace also has to stay clear of the buttons.
  const rightPadding = target?.kind === "bounds" ? right + MAP_CONTROLS_INSET : right;
  const insetScale = hasLargeText ? LARGE_TEXT_INSET_SCALE : 1;
  const cardInset = followState.mode === "storedTrace" ? STORED_TRACE_CARD_INSET : CARD_INSET;
  // A phone in landscape has more room beside the cards than between them.
  const cardPadding =
    hasTwoColumns && isShort
      ? { top, left: left + MAP_CARD_MAX_WIDTH, bottom: 0 }
      : { top: top + MAP_CONTROLS_INSET * insetScale, left, bottom: cardInset * insetScale };
  return (
    <MapCanvas
      target={target}
      overlays={{ ...overlays, storedTrace, traceEnds, droppedPin: createPointFeatures(pin) }}
      insets={{ top, left, right, bottom: 0 }}
      cameraPadding={{ ...cardPadding, right: rightPadding }}
      detailNotice={pin ? "none" : "floating"}
      hasWaypoints
      hasSnackbarAnchor
      onGestureStart={() => dispatchFollowEvent({ type: "gesture" })}
      onViewportChange={onViewportChange}
      onPress={map.isPressSupported ? dropPin : undefined}
      onWaypointPress={waypoints.openWaypoint}
    >
      {children}
    </MapCanvas>
  );
}
