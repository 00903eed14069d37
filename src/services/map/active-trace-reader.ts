import pLimit from "p-limit";
import { activeTraceLineAtom } from "@/atoms/map-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { createActiveTraceLineBuilder, EMPTY_ACTIVE_TRACE_LINE } from "@/domain/map/active-trace-line";
import type { TracePoint } from "@/domain/traces/trace";
import type { Unsubscribe } from "@/ports/subscription";
import type { ServiceContext } from "@/services/service-context";
import { readTracePoints } from "@/storage/trace-point-repository";
import { logError } from "@/utils/log-error";

/** Keeps `activeTraceLineAtom` up to date while anyone watches it, reading each point from the database once. */
export function createActiveTraceReader({ store, database, clock }: ServiceContext) {
  const enqueue = pLimit(1);
  let traceId: string | null = null;
  let readPointCount = 0;
  let builder = createActiveTraceLineBuilder();

  async function addPage(points: TracePoint[]): Promise<void> {
    builder.addPoints(points);
    // A usual update has one point. Catching up can take hundreds of pages.
    if (points.length > 1) await clock.yieldToEventLoop();
  }

  async function readNewPoints(): Promise<void> {
    const { activeTraceId, pointCount } = store.get(tripAtom);
    if (activeTraceId !== traceId) {
      traceId = activeTraceId;
      readPointCount = 0;
      builder = createActiveTraceLineBuilder();
      store.set(activeTraceLineAtom, EMPTY_ACTIVE_TRACE_LINE);
    }
    if (traceId === null || pointCount === readPointCount) return;

    await readTracePoints(database, traceId, addPage, builder.getLastSeq());
    readPointCount = pointCount;
    store.set(activeTraceLineAtom, builder.getLine());
  }

  function requestRead(): void {
    if (enqueue.pendingCount === 0) enqueue(readNewPoints).catch(logError);
  }

  function watchActiveTrace(): Unsubscribe {
    requestRead();
    // The store keeps listeners in a set, so each watcher needs a function of its own.
    return store.sub(tripAtom, () => requestRead());
  }

  return { watchActiveTrace };
}
