import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { tileSourceCheckAtom } from "@/atoms/map-atoms";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import {
  createRegionSource,
  type DetailSource,
  isDetailMissing,
  isTileSourceNeeded,
  type MapFocus,
  selectDrawnRegions,
} from "@/domain/map/detail-sources";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";
import { useStableValue } from "./use-stable-value";

export type MissingDetailCause = "notCovered" | "tileSourceFailing";

/** The regions and the tile source to draw at `focus`, and the reason when they have nothing to show there. */
export function useMapDetail(focus: MapFocus): { sources: DetailSource[]; missingCause: MissingDetailCause | null } {
  const { map, regions } = useRuntime();
  const installedRegions = useAtomValue(installedRegionsAtom);
  const { tileSourceUrl } = useAtomValue(settingsAtom);
  const tileSourceCheck = useAtomValue(tileSourceCheckAtom);
  const usesTileSource = tileSourceUrl !== "" && isTileSourceNeeded(installedRegions, focus);
  const shouldWatch = useIsScreenVisible() && usesTileSource;

  const getFocus = useEffectEvent(() => focus);
  useEffect(() => (shouldWatch ? map.watchTileSource(() => getFocus()) : undefined), [map, shouldWatch, tileSourceUrl]);

  const tileSource = usesTileSource ? tileSourceCheck?.source : null;
  const regionSources = selectDrawnRegions(installedRegions, focus.center).map((region) =>
    createRegionSource(region, regions.getFilePath(region)),
  );
  const sources = useStableValue(tileSource ? [tileSource, ...regionSources] : regionSources);

  const isCheckPending = usesTileSource && !tileSourceCheck;
  if (isCheckPending || !isDetailMissing(sources, focus)) return { sources, missingCause: null };
  return { sources, missingCause: usesTileSource && !tileSource?.isAvailable ? "tileSourceFailing" : "notCovered" };
}
