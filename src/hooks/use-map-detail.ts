import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { isTileSourceAllowedInRegionsAtom, tileSourceCheckAtom } from "@/atoms/map-atoms";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { Bounds } from "@/domain/geo/bounds";
import {
  createRegionSource,
  type DetailSource,
  getMissingDetailCause,
  isTileSourceNeeded,
  type MapFocus,
  type MissingDetailCause,
  selectDrawnRegions,
} from "@/domain/map/detail-sources";
import { useCoveringRegions } from "./use-covering-regions";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";
import { useStablePoint } from "./use-stable-point";
import { useStableValue } from "./use-stable-value";

/** The regions and the tile source to draw at `exactFocus`, and the reason when they have nothing to show there. */
export function useMapDetail(
  exactFocus: MapFocus,
  fittedBounds: Bounds | null,
): { sources: DetailSource[]; missingCause: MissingDetailCause | null } {
  const { map, regions } = useRuntime();
  const center = useStablePoint(exactFocus.center);
  const focus = { ...exactFocus, center };
  const coveringRegions = useCoveringRegions(center, fittedBounds);
  const installedRegions = useAtomValue(installedRegionsAtom);
  const { tileSourceUrl } = useAtomValue(settingsAtom);
  const tileSourceCheck = useAtomValue(tileSourceCheckAtom);
  const isAllowedInRegions = useAtomValue(isTileSourceAllowedInRegionsAtom);
  const needsTileSource = tileSourceUrl !== "" && isTileSourceNeeded(coveringRegions, focus);
  // A blank part of a region can be either foreign ground or a wilderness, so only the user can choose a request.
  const usesTileSource = needsTileSource && (isAllowedInRegions || isTileSourceNeeded(installedRegions, focus));
  const shouldWatch = useIsScreenVisible() && usesTileSource;

  const getFocus = useEffectEvent(() => focus);
  useEffect(() => (shouldWatch ? map.watchTileSource(() => getFocus()) : undefined), [map, shouldWatch, tileSourceUrl]);

  const tileSource = usesTileSource ? tileSourceCheck?.source : null;
  const regionSources = selectDrawnRegions(installedRegions, focus.center).map((region) =>
    createRegionSource(region, regions.getFilePath(region)),
  );
  const sources = useStableValue(tileSource ? [tileSource, ...regionSources] : regionSources);

  if (needsTileSource && !usesTileSource) return { sources, missingCause: "tileSourceNotAllowed" };
  const isCheckPending = usesTileSource && !tileSourceCheck;
  if (isCheckPending) return { sources, missingCause: null };
  const tilesets = tileSource?.isAvailable ? [tileSource, ...coveringRegions] : coveringRegions;
  return { sources, missingCause: getMissingDetailCause(tilesets, focus, usesTileSource && !tileSource?.isAvailable) };
}
