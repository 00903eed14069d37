import { useEffect } from "react";
import { lastKnownFixAtom, liveFixAtom } from "@/atoms/location-atoms";
import { activeTraceLineAtom } from "@/atoms/map-atoms";
import { guidancePlanAtom, markedDestinationAtom, routeLineAtom } from "@/atoms/navigation-atoms";
import { isLoggingAtom } from "@/atoms/trip-atoms";
import { extendTail } from "@/domain/map/active-trace-line";
import { createLineFeatures, createPointFeatures, createPositionFeatures } from "@/domain/map/overlay-features";
import type { OverlayFeatures } from "@/domain/map/style/overlay-layers";
import { listSections } from "@/domain/navigation/guidance-plan";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useLiveValue } from "./use-live-value";
import { useLocationUpdates } from "./use-location-updates";
import { useRuntime } from "./use-runtime";

/** What every map of the present shows. A fix changes the identity of `position` and `activeTraceTail` only. */
export function useLiveOverlays() {
  const { map } = useRuntime();
  const isVisible = useIsScreenVisible();
  useLocationUpdates();
  useEffect(() => (isVisible ? map.watchActiveTrace() : undefined), [map, isVisible]);

  const liveFix = useLiveValue(liveFixAtom);
  const lastKnownFix = useLiveValue(lastKnownFixAtom);
  const isLogging = useLiveValue(isLoggingAtom);
  const { history, tail, bounds } = useLiveValue(activeTraceLineAtom);
  const routeLine = useLiveValue(routeLineAtom);
  const plan = useLiveValue(guidancePlanAtom);
  const destination = useLiveValue(markedDestinationAtom);

  const fix = liveFix ?? lastKnownFix;
  const overlays: OverlayFeatures = {
    route: createLineFeatures(plan ? listSections(plan, { isOffPath: false }) : []),
    offPathRoute: createLineFeatures(plan ? listSections(plan, { isOffPath: true }) : []),
    activeTraceHistory: createLineFeatures(history),
    activeTraceTail: createLineFeatures(isLogging && liveFix ? extendTail(tail, liveFix) : tail),
    position: createPositionFeatures(fix, liveFix !== null),
    destination: createPointFeatures(destination),
  };
  return { overlays, fix, routeLine, activeTraceBounds: bounds };
}
