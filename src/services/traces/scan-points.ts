import type { SeqRange, TracePoint } from "@/domain/traces/trace";
import type { ServiceContext } from "@/services/service-context";
import { readTracePoints } from "@/storage/trace-point-repository";

/** Points handled between two yields, so that touches and fixes are served while a long trace is read. */
export const POINTS_PER_SLICE = 250;

export function scanPoints(
  { database, clock }: ServiceContext,
  traceId: string,
  { firstSeq, lastSeq }: SeqRange,
  handleSlice: (points: TracePoint[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  async function handlePage(points: TracePoint[]): Promise<void> {
    for (let offset = 0; offset < points.length; offset += POINTS_PER_SLICE) {
      handleSlice(points.slice(offset, offset + POINTS_PER_SLICE));
      await clock.yieldToEventLoop();
      signal?.throwIfAborted();
    }
  }
  return readTracePoints(database, traceId, handlePage, firstSeq - 1, lastSeq);
}
