import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { installedRegionsAtom, tileCoveragesAtom } from "@/atoms/region-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { hasRegionData } from "@/domain/map/detail-sources";
import type { Region } from "@/domain/regions/region";
import { useRuntime } from "./use-runtime";

/** The installed regions that have data for a map around `center`. */
export function useCoveringRegions(center: Coordinates | null, fittedBounds: Bounds | null): Region[] {
  const { regions } = useRuntime();
  const installedRegions = useAtomValue(installedRegionsAtom);
  const coverages = useAtomValue(tileCoveragesAtom);
  useEffect(() => void regions.loadCoverages(), [regions, installedRegions]);
  if (!center) return [];
  return installedRegions.filter(({ id, bounds }) => hasRegionData(bounds, coverages.get(id), center, fittedBounds));
}
