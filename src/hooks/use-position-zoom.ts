import { useAtomValue } from "jotai";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { containsPoint } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { POSITION_ZOOM } from "@/domain/map/camera";
import { DETAIL_MIN_ZOOM } from "@/domain/map/detail-sources";

/** The zoom for following `position`. With neither detail nor a line to draw, a close view would be blank. */
export function usePositionZoom(position: Coordinates | null, hasLine: boolean): number {
  const regions = useAtomValue(installedRegionsAtom);
  const { tileSourceUrl } = useAtomValue(settingsAtom);
  const isInRegion = position !== null && regions.some(({ bounds }) => containsPoint(bounds, position));
  return hasLine || isInRegion || tileSourceUrl !== "" ? POSITION_ZOOM : DETAIL_MIN_ZOOM;
}
