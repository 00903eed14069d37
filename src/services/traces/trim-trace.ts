import { createSummaryBuilder } from "@/domain/traces/summary";
import type { SeqRange } from "@/domain/traces/trace";
import { createTrimStatisticsBuilder, getTrimmedTotals } from "@/domain/traces/trim";
import type { ServiceContext } from "@/services/service-context";
import { readTracePoints } from "@/storage/trace-point-repository";
import { findCompleteTrace, updateCompleteTrace } from "@/storage/trace-repository";
import { saveTraceSummary } from "@/storage/trace-summary-repository";
import { findEndpoints, savePendingTrim } from "@/storage/trace-trim-repository";

/**
 * Only reads until one short transaction stores the new totals, the summary and the kept range. Process death therefore
 * leaves the trace either untouched or trimmed. The caller purges the points outside the range afterwards.
 */
export async function commitTrim(
  { database, clock }: ServiceContext,
  traceId: string,
  keptRange: SeqRange,
): Promise<void> {
  const trace = await findCompleteTrace(database, traceId);
  if (!trace) throw new Error(`traceId must name a complete trace, received ${traceId}`);
  const endpoints = await findEndpoints(database, traceId, keptRange);
  if (!endpoints || endpoints.firstPoint.seq === endpoints.lastPoint.seq) {
    throw new RangeError(`keptRange must contain at least 2 points, received ${JSON.stringify(keptRange)}`);
  }

  const [firstSeq, lastSeq] = [endpoints.firstPoint.seq, endpoints.lastPoint.seq];
  const totals = getTrimmedTotals(trace, endpoints);
  const summary = createSummaryBuilder({ ...trace, ...totals }, endpoints);
  const statistics = createTrimStatisticsBuilder(trace);
  await readTracePoints(
    database,
    traceId,
    (points) => {
      summary.addPoints(points);
      statistics.addPoints(points);
      return clock.yieldToEventLoop();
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
