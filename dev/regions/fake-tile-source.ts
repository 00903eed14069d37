import { strToU8 } from "fflate";
import type { Bounds } from "@/domain/geo/bounds";
import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";
import type { RequestHandler } from "@dev/simulation/fake-network";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Simulator } from "@dev/simulation/simulator";
import { TILE_JSON_PATH } from "./tile-server";

const ORIGIN = "https://world-tiles.test";
export const FAKE_TILE_SOURCE_URL = `${ORIGIN}${TILE_JSON_PATH}`;

/** A worldwide tile source that answers every tile request with the same bytes. Change a field to change its replies. */
export interface FakeTileSource {
  /** Null for status 404. */
  tileJson: Record<string, unknown> | null;
  /** After this many more tiles, `onFault` answers instead. */
  remainingTileCount: number;
  onFault: RequestHandler;
  servedTileUrls: string[];
  /** Puts the source on a simulated network. */
  connect: (simulator: Simulator) => void;
}

export const stallRequest: RequestHandler = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("request was aborted"))));

export function replyWithStatus(status: number, text = ""): RequestHandler {
  return async () => ({ status, body: strToU8(text) });
}

/** Answers with status 404, and makes the TileJSON of `source` describe a raster map from then on. */
export function replyAsChangedSource(source: FakeTileSource): RequestHandler {
  return (request) => {
    source.tileJson = { ...source.tileJson, format: "png" };
    return replyWithStatus(404)(request);
  };
}

export function createFakeTileSource(tileData: Uint8Array): FakeTileSource {
  const handleRequest: RequestHandler = async (request) => {
    if (request.url === FAKE_TILE_SOURCE_URL) {
      return { status: source.tileJson ? 200 : 404, body: strToU8(JSON.stringify(source.tileJson)) };
    }
    if (source.remainingTileCount <= 0) return source.onFault(request);
    source.remainingTileCount -= 1;
    source.servedTileUrls.push(request.url);
    return { status: 200, body: tileData };
  };

  const source: FakeTileSource = {
    tileJson: {
      tiles: [`${ORIGIN}/{z}/{x}/{y}`],
      format: "pbf",
      maxzoom: ROUTING_PROFILE.zoom,
      [ROUTING_PROFILE.metadataKey]: ROUTING_PROFILE.version,
    },
    remainingTileCount: Infinity,
    onFault: stallRequest,
    servedTileUrls: [],
    connect: ({ adapters }) => void adapters.network.servers.set(ORIGIN, handleRequest),
  };
  return source;
}

/** Starts to download `bounds` from the configured tile source, and resolves to the region's id. */
export async function startAreaDownload({ runtime }: SimulatedApp, bounds: Bounds, name: string): Promise<string> {
  const estimate = await runtime.regions.estimateDownload(bounds, new AbortController().signal);
  if (estimate.status !== "ready") throw new Error(`estimate must be ready, received ${JSON.stringify(estimate)}`);
  return runtime.regions.startDownload(estimate.plan, name);
}
