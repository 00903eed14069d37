import { createSummaryBuilder } from "@/domain/traces/summary";
import { getSeqRange, type SeqRange, type TracePoint } from "@/domain/traces/trace";
import { createTrimStatisticsBuilder, getTrimmedTotals } from "@/domain/traces/trim";
import type { ServiceContext } from "@/services/service-context";
import { findEndpoints } from "@/storage/trace-point-repository";
import { findCompleteTrace, updateCompleteTrace } from "@/storage/trace-repository";
import { saveTraceSummary } from "@/storage/trace-summary-repository";
import { savePendingTrim } from "@/storage/trace-trim-repository";
import { getWholePercent } from "@/utils/round";
import { scanPoints } from "./scan-points";

export interface TrimOptions {
  /** Aborting rejects the trim and leaves the trace as it was. */
  signal?: AbortSignal;
  onProgress?: (percent: number) => void;
}

/**
 * Only reads until one short transaction stores the new totals, the summary and the kept range. Process death therefore
 * leaves the trace either untouched or trimmed. The caller purges the points outside the range afterwards.
 */
export async function commitTrim(
  context: ServiceContext,
  traceId: string,
  keptRange: SeqRange,
  { signal, onProgress }: TrimOptions = {},
): Promise<void> {
  const { database } = context;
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
  let readPointCount = 0;

  function handleSlice(points: TracePoint[]): void {
    summary.addPoints(points);
    points.forEach(statistics.addPoint);
    readPointCount += points.length;
    onProgress?.(getWholePercent(readPointCount / (lastSeq - firstSeq + 1)));
  }

  await scanPoints(context, traceId, keptRange, handleSlice, signal);
  await database.runTransaction(async (transaction) => {
    await updateCompleteTrace(transaction, traceId, { ...totals, ...statistics.finishStatistics() });
    await saveTraceSummary(transaction, traceId, summary.getSummary());
    await savePendingTrim(transaction, traceId, { firstSeq, lastSeq });
  });
}
