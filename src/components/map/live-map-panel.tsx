import { useLiveOverlays } from "@/hooks/use-live-overlays";
import { usePositionZoom } from "@/hooks/use-position-zoom";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { FollowingMap } from "./following-map";
import { MapPanel } from "./map-panel";

/** A map that follows the position, with the active trace. It stands beside a screen's column in a wide window. */
export function LiveMapPanel({ minHeight }: { minHeight?: number }) {
  const { overlays, fix, routeLine, activeTraceBounds } = useLiveOverlays();
  const zoom = usePositionZoom(fix, Boolean(activeTraceBounds ?? routeLine));
  // On a phone in landscape, a floating notice would cover the position.
  const { isShort } = useWindowLayout();
  return (
    <MapPanel minHeight={minHeight}>
      <FollowingMap
        target={fix && { kind: "point", point: fix, zoom }}
        overlays={overlays}
        detailNotice={isShort ? "docked" : "floating"}
      />
    </MapPanel>
  );
}
