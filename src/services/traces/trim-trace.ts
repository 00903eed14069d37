import { createSummaryBuilder } from "@/domain/traces/summary";
import { getSeqRange, type SeqRange } from "@/domain/traces/trace";
import { createTrimStatisticsBuilder, getTrimmedTotals } from "@/domain/traces/trim";
import type { ServiceContext } from "@/services/service-context";
import { readTracePoints } from "@/storage/trace-point-repository";
import { findCompleteTrace, updateCompleteTrace } from "@/storage/trace-repository";
import { saveTraceSummary } from "@/storage/trace-summary-repository";
import { findEndpoints, savePendingTrim } from "@/storage/trace-trim-repository";

export interface TrimOptions {
  /** Aborting rejects the trim and leaves the trace as it was. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/**
 * Only reads until one short transaction stores the new totals, the summary and the kept range. Process death therefore
 * leaves the trace either untouched or trimmed. The caller purges the points outside the range afterwards.
 */
export async function commitTrim(
  { database, clock }: ServiceContext,
  traceId: string,
  keptRange: SeqRange,
  { signal, onProgress }: TrimOptions = {},
): Promise<void> {
  const trace = await findCompleteTrace(database, traceId);
  if (!trace) throw new Error(`traceId must name a complete trace, received ${traceId}`);
  const endpoints = await findEndpoints(database, traceId, keptRange);
  if (!endpoints || endpoints.firstPoint.seq === endpoints.lastPoint.seq) {
    throw new RangeError(`keptRange must contain at least 2 points, received ${JSON.stringify(keptRange)}`);
  }

  const { firstSeq, lastSeq } = getSeqRange(endpoints);
  const totals = getTrimmedTotals(trace, endpoints);
  const summary = createSummaryBuilder({ ...trace, ...totals }, endpoints);
  const statistics = createTrimStatisticsBuilder(trace);
  await readTracePoints(
    database,
    traceId,
    async (points) => {
      summary.addPoints(points);
      statistics.addPoints(points);
      onProgress?.(statistics.getStatistics().pointCount / (lastSeq - firstSeq + 1));
      await clock.yieldToEventLoop();
      if (signal?.aborted) throw new Error(`the trim of traceId ${traceId} was aborted`);
    },
    firstSeq - 1,
    lastSeq,
  );

  await database.runTransaction(async (transaction) => {
    await updateCompleteTrace(transaction, traceId, { ...totals, ...statistics.getStatistics() });
    await saveTraceSummary(transaction, traceId, summary.getSummary());
    await savePendingTrim(transaction, traceId, { firstSeq, lastSeq });
  });
}
