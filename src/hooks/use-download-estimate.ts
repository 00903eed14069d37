import { useEffect, useState } from "react";
import type { Bounds } from "@/domain/geo/bounds";
import type { DownloadEstimate } from "@/domain/regions/region-transfer";
import { useRuntime } from "./use-runtime";

/** `estimate` is null while the tile source is being sampled. */
export function useDownloadEstimate(bounds: Bounds) {
  const { regions } = useRuntime();
  const [estimate, setEstimate] = useState<DownloadEstimate | null>(null);

  useEffect(() => {
    if (estimate) return;
    const controller = new AbortController();
    void regions.estimateDownload(bounds, controller.signal).then((result) => {
      if (!controller.signal.aborted) setEstimate(result);
    });
    return () => controller.abort();
  }, [regions, bounds, estimate]);

  return { estimate, retryEstimate: () => setEstimate(null) };
}
