import { strFromU8 } from "fflate";
import pLimit from "p-limit";
import type { TileAddress } from "@/domain/regions/region";
import { getRegionFailure, RegionError, type RegionFailure } from "@/domain/regions/region-error";
import { getTileUrl, parseTileJson, type TileSource } from "@/domain/regions/tile-source";
import { verifyTile } from "@/domain/regions/verify-tile";
import { getStatusFailure } from "@/domain/settings/server-url";
import type { HttpResponse } from "@/ports/network";
import { createYielder } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";
import type { StoredTile } from "@/storage/mbtiles-repository";
import { subscribeToAbort } from "@/utils/abort";

/** `retryDelaysMs` has one entry for each further attempt. */
interface RequestPolicy {
  timeoutMs: number;
  retryDelaysMs: number[];
}

/** For requests that the user is waiting on. */
export const INTERACTIVE_POLICY: RequestPolicy = { timeoutMs: 10_000, retryDelaysMs: [] };
export const DOWNLOAD_POLICY: RequestPolicy = { timeoutMs: 30_000, retryDelaysMs: [2000, 8000] };

const MAX_CONCURRENT_REQUESTS = 4;
/** Servers use either status for a tile that has no content. */
const EMPTY_TILE_STATUSES = [204, 404];
const TRANSIENT_FAILURES: RegionFailure[] = ["unreachable", "serverError"];

function rejectAsUnexpected(error: unknown): never {
  throw new RegionError("unexpectedReply", String(error));
}

export type TileClient = ReturnType<typeof createTileClient>;

export function createTileClient({ network, scheduler, clock }: ServiceContext) {
  /** Resolves early when `signal` aborts. */
  function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const cancelTask = scheduler.scheduleTask(delayMs, endDelay);
      const unsubscribe = subscribeToAbort(signal, endDelay);

      function endDelay(): void {
        cancelTask();
        unsubscribe();
        resolve();
      }
    });
  }

  async function sendRequest(url: string, timeoutMs: number, parentSignal: AbortSignal): Promise<HttpResponse> {
    try {
      return await scheduler.runWithTimeout(timeoutMs, (signal) => network.sendRequest({ url, signal }), parentSignal);
    } catch (error) {
      throw new RegionError("unreachable", String(error));
    }
  }

  /** Null when the server has no content for `url`. */
  async function fetchBody(url: string, policy: RequestPolicy, signal: AbortSignal): Promise<Uint8Array | null> {
    try {
      const { status, body } = await sendRequest(url, policy.timeoutMs, signal);
      if (EMPTY_TILE_STATUSES.includes(status)) return null;
      if (status !== 200) throw new RegionError(getStatusFailure(status), `status must be 200, received ${status}`);
      return body.length > 0 ? body : null;
    } catch (error) {
      const [delayMs, ...retryDelaysMs] = policy.retryDelaysMs;
      if (signal.aborted || delayMs === undefined || !TRANSIENT_FAILURES.includes(getRegionFailure(error))) throw error;
      await waitForDelay(delayMs, signal);
      return fetchBody(url, { ...policy, retryDelaysMs }, signal);
    }
  }

  async function fetchTileSource(url: string, policy: RequestPolicy, signal: AbortSignal): Promise<TileSource> {
    const body = await fetchBody(url, policy, signal);
    try {
      return parseTileJson(body ? strFromU8(body) : "", url);
    } catch (error) {
      return rejectAsUnexpected(error);
    }
  }

  /** The verified tiles, without the empty ones. The first failure aborts the remaining requests. */
  async function fetchTiles<Address extends TileAddress>(
    source: TileSource,
    addresses: Address[],
    policy: RequestPolicy,
    signal: AbortSignal,
  ): Promise<(Address & StoredTile)[]> {
    signal.throwIfAborted();
    const batch = new AbortController();
    const batchSignal = AbortSignal.any([signal, batch.signal]);

    async function fetchTile(address: Address): Promise<(Address & StoredTile) | null> {
      const data = await fetchBody(getTileUrl(source, address), policy, batchSignal);
      // A captive portal answers every request with status 200 and a login page.
      if (data) await verifyTile(data, source.format, createYielder(clock)).catch(rejectAsUnexpected);
      return data && { ...address, data };
    }

    try {
      const tiles = await pLimit(MAX_CONCURRENT_REQUESTS).map(addresses, fetchTile);
      return tiles.filter((tile) => tile !== null);
    } finally {
      batch.abort();
    }
  }

  return { fetchBody, fetchTileSource, fetchTiles };
}
