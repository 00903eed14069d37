import { least, sum } from "d3-array";
import { type Bounds, containsPoint, getBoundsCenter } from "@/domain/geo/bounds";
import { getDistanceM } from "@/domain/geo/coordinates";
import { extractPlaces } from "@/domain/places/extract-places";
import type { IndexedPlace } from "@/domain/places/place";
import { chooseTileSamples, getDownloadPyramid } from "@/domain/regions/download-area";
import type { DownloadEstimate } from "@/domain/regions/region-transfer";
import { MAX_DOWNLOAD_TILE_COUNT } from "@/domain/regions/region-limits";
import { countTiles, getOverviewZoom } from "@/domain/regions/tile-pyramid";
import { verifyTile } from "@/domain/regions/verify-tile";
import type { Clock } from "@/ports/clock";
import { createYielder } from "@/services/scheduler/yielder";
import type { StoredTile } from "@/storage/mbtiles-repository";
import { INTERACTIVE_POLICY, type TileClient } from "./tile-client";

interface EstimateOptions {
  clock: Clock;
  tileClient: TileClient;
  tileSourceUrl: string;
  availableBytes: number;
  signal: AbortSignal;
}

/** The most prominent place within `bounds`; of equally prominent ones, the most central. */
async function suggestName(vectorTiles: StoredTile[], bounds: Bounds, clock: Clock): Promise<string | null> {
  const yieldIfDue = createYielder(clock);
  let places: IndexedPlace[] = [];
  for (const { data, ...address } of vectorTiles) {
    const tile = await verifyTile(data, "vector", yieldIfDue);
    if (tile) places = places.concat(await extractPlaces(tile, address, yieldIfDue));
  }
  const center = getBoundsCenter(bounds);
  const bestPlace = least(
    places.filter((place) => containsPoint(bounds, place)),
    (a, b) => a.distanceFactor - b.distanceFactor || getDistanceM(a, center) - getDistanceM(b, center),
  );
  return bestPlace?.name ?? null;
}

/** Estimates the size of the visible area from a sample of its tiles. */
export async function estimateDownload(
  visibleBounds: Bounds,
  { clock, tileClient, tileSourceUrl, availableBytes, signal }: EstimateOptions,
): Promise<DownloadEstimate> {
  if (!tileSourceUrl) return { status: "failed", failure: "noTileSource" };
  const source = await tileClient.fetchTileSource(tileSourceUrl, INTERACTIVE_POLICY, signal);
  const pyramid = getDownloadPyramid(visibleBounds, source);
  if (!pyramid) return { status: "failed", failure: "outsideCoverage" };

  const tileCount = countTiles(pyramid);
  if (tileCount > MAX_DOWNLOAD_TILE_COUNT) return { status: "tooManyTiles", tileCount };

  const samples = await tileClient.fetchTiles(source, chooseTileSamples(pyramid), INTERACTIVE_POLICY, signal);
  if (samples.length === 0) return { status: "failed", failure: "outsideCoverage" };
  const estimatedBytes = sum(samples, (sample) => sample.data.length * sample.weight);
  if (estimatedBytes > availableBytes) return { status: "insufficientStorage", estimatedBytes, availableBytes };

  const { format, attribution, isRoutable } = source;
  const overviewZoom = getOverviewZoom(pyramid);
  const overviewTiles = samples.filter(({ zoom }) => Math.abs(zoom - overviewZoom) <= 1);
  const suggestedName = format === "vector" ? await suggestName(overviewTiles, pyramid.bounds, clock) : null;
  const region = { ...pyramid, format, attribution, isRoutable };
  return { status: "ready", plan: { region, tileSourceUrl, tileCount, estimatedBytes, suggestedName } };
}
