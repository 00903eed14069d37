import { useAtomValue } from "jotai";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { Coordinates } from "@/domain/geo/coordinates";
import { POSITION_ZOOM } from "@/domain/map/camera";
import { DETAIL_MIN_ZOOM } from "@/domain/map/detail-sources";
import { useCoveringRegions } from "./use-covering-regions";
import { useStablePoint } from "./use-stable-point";

/** The zoom for following `position`. With neither detail nor a line to draw, a close view would be blank. */
export function usePositionZoom(position: Coordinates | null, hasLine: boolean): number {
  const { tileSourceUrl } = useAtomValue(settingsAtom);
  const isInRegion = useCoveringRegions(useStablePoint(position), null).length > 0;
  return hasLine || isInRegion || tileSourceUrl !== "" ? POSITION_ZOOM : DETAIL_MIN_ZOOM;
}
