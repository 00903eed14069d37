import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { directionsAtom, guidancePlanAtom } from "@/atoms/navigation-atoms";
import { getLineBounds } from "@/domain/geo/bounds";
import { NO_INSETS } from "@/domain/map/camera";
import { getGuidanceTarget, getInitialCourseDeg } from "@/domain/map/guidance-camera";
import { needsCompass } from "@/domain/navigation/directions";
import { getReliableCourseDeg } from "@/domain/navigation/motion";
import { useCompassHeading } from "@/hooks/use-compass-heading";
import { useLiveOverlays } from "@/hooks/use-live-overlays";
import { useLiveValue } from "@/hooks/use-live-value";
import { FollowingMap } from "./following-map";
import type { MapCanvasProps } from "./map-canvas";
import { MAP_CAPTIONS_INSET, MAP_CONTROLS_INSET, MAP_PIN_INSET } from "./map-layout";

interface Props extends Pick<MapCanvasProps, "controls" | "detailNotice"> {
  camera: "courseUp" | "overview";
  insets: { top: number; right: number; bottom: number };
}

/** A map that fills its parent, with the route, destination and position. `insets` are covered by other views. */
export function GuidanceMap({ camera, insets, ...canvasProps }: Props) {
  const { overlays, fix, routeLine } = useLiveOverlays();
  const plan = useAtomValue(guidancePlanAtom);
  const directions = useLiveValue(directionsAtom);
  const compassHeadingDeg = useCompassHeading(directions !== null && needsCompass(directions));

  // While the user stands still, the map turns with a compass arrow, or else keeps its direction.
  const [lastCourseDeg, setLastCourseDeg] = useState<number | null>(null);
  const courseDeg = getReliableCourseDeg(fix) ?? lastCourseDeg;
  if (courseDeg !== lastCourseDeg) setLastCourseDeg(courseDeg);

  const routeBounds = useMemo(() => routeLine && getLineBounds(routeLine), [routeLine]);
  const target = getGuidanceTarget(camera, {
    position: fix,
    // Without a course or a compass, a bearing arrow has north up, and the map must agree.
    courseDeg: compassHeadingDeg ?? courseDeg ?? (plan?.kind === "route" ? getInitialCourseDeg(routeLine) : 0),
    routeBounds,
    distanceToRouteM: directions?.kind === "offRoute" ? directions.distanceM : 0,
    travelMode: plan?.travelMode ?? "walk",
  });
  const mapInsets = { ...NO_INSETS, ...insets };
  const overviewPadding = {
    ...mapInsets,
    top: insets.top + MAP_PIN_INSET,
    right: insets.right + MAP_CONTROLS_INSET,
    bottom: insets.bottom + MAP_CAPTIONS_INSET,
  };
  return (
    <FollowingMap
      {...canvasProps}
      target={target}
      overlays={overlays}
      insets={mapInsets}
      cameraPadding={target?.kind === "bounds" ? overviewPadding : mapInsets}
    />
  );
}
