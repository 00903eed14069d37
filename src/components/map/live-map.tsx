import { useLiveOverlays } from "@/hooks/use-live-overlays";
import { usePositionZoom } from "@/hooks/use-position-zoom";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { FollowingMap } from "./following-map";

/** A map that fills its parent and follows the position, with the active trace. For the tablet Dashboard. */
export function LiveMap() {
  const { overlays, fix, routeLine, activeTraceBounds } = useLiveOverlays();
  const zoom = usePositionZoom(fix, Boolean(activeTraceBounds ?? routeLine));
  // On a phone in landscape, the notice would cover most of the map.
  const { isShort } = useWindowLayout();
  return (
    <FollowingMap target={fix && { kind: "point", point: fix, zoom }} overlays={overlays} hasDetailNotice={!isShort} />
  );
}
