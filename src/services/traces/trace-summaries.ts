import { createSummaryBuilder, type TraceSummary } from "@/domain/traces/summary";
import { getSeqRange } from "@/domain/traces/trace";
import type { ServiceContext } from "@/services/service-context";
import { findEndpoints } from "@/storage/trace-point-repository";
import { findCompleteTrace } from "@/storage/trace-repository";
import { findTraceSummary, saveTraceSummary } from "@/storage/trace-summary-repository";
import { logError } from "@/utils/log-error";
import { scanPoints } from "./scan-points";

/** The stored summary, which is first built from the points if there is none. Null when the trace is not complete. */
export async function ensureSummary(context: ServiceContext, traceId: string): Promise<TraceSummary | null> {
  const { database } = context;
  const storedSummary = await findTraceSummary(database, traceId);
  if (storedSummary) return storedSummary;

  const trace = await findCompleteTrace(database, traceId);
  const endpoints = await findEndpoints(database, traceId);
  if (!trace || !endpoints) return null;

  const builder = createSummaryBuilder(trace, endpoints);
  await scanPoints(context, traceId, getSeqRange(endpoints), builder.addPoints);
  const summary = builder.getSummary();
  // On a full disk the trace must still open, so that it can be exported or deleted.
  await database.runTransaction((transaction) => saveTraceSummary(transaction, traceId, summary)).catch(logError);
  return summary;
}
