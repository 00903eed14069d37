import pLimit from "p-limit";
import { parseName } from "@/domain/text/name";
import type { TraceDetail } from "@/domain/traces/summary";
import type { Endpoints, SeqRange, Trace, TraceListItem, TraceListTotals } from "@/domain/traces/trace";
import type { Unsubscribe } from "@/ports/subscription";
import type { ServiceContext } from "@/services/service-context";
import type { TripService } from "@/services/trip/trip-service";
import { findEndpoints } from "@/storage/trace-point-repository";
import { purgeNextBatch } from "@/storage/trace-purge";
import { findCompleteTrace, readTraceTotals, searchTraces, updateCompleteTrace } from "@/storage/trace-repository";
import { findTraceSummary, listTraceIdsWithoutSummary } from "@/storage/trace-summary-repository";
import { createEventEmitter } from "@/utils/event-emitter";
import { logError } from "@/utils/log-error";
import { ensureSummary } from "./trace-summaries";
import { commitTrim, type TrimOptions } from "./trim-trace";

/** Work that process death interrupted resumes this long after launch, once the first screen has been drawn. */
export const RECOVERY_DELAY_MS = 3000;

export interface TraceList {
  items: TraceListItem[];
  /** Of all traces, whatever the search. */
  totals: TraceListTotals;
}

export interface TraceService {
  /** Stores the summaries of traces that another service has just committed as complete, and lists them. Never rejects. */
  registerTraces: (traceIds: string[]) => Promise<void>;
  /** The newest `limit` traces whose names contain every word of `searchText`, ignoring case, diacritics and apostrophes. */
  listTraces: (searchText: string, limit: number) => Promise<TraceList>;
  /** Null when the trace does not exist. */
  loadDetail: (traceId: string) => Promise<TraceDetail | null>;
  /** The first and last points of the trace, or of `range` within it. */
  loadEndpoints: (traceId: string, range?: SeqRange) => Promise<Endpoints | null>;
  /** These three reject, and change nothing, when the argument is invalid or the write fails. */
  renameTrace: (traceId: string, name: string) => Promise<void>;
  trimTrace: (traceId: string, keptRange: SeqRange, options?: TrimOptions) => Promise<void>;
  deleteTrace: (traceId: string) => Promise<void>;
  /** Frees the points of `deleting` traces and those that trims removed, in short transactions. Never rejects. */
  purgeRemovedPoints: () => Promise<void>;
  /** Called after a trace has been added, renamed, trimmed or deleted. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}

export function createTraceService(
  context: ServiceContext,
  { trip }: { trip: Pick<TripService, "subscribeToSavedTraces"> },
): TraceService {
  const { database, clock, scheduler } = context;
  const changes = createEventEmitter();
  // Summaries, trims and purges span several statements, between which a trace's points must not change.
  const enqueue = pLimit(1);

  async function registerTraces(traceIds: string[]): Promise<void> {
    if (traceIds.length === 0) return;
    // The traces are listed at once, and again when they have thumbnails.
    changes.emit();
    for (const traceId of traceIds) await enqueue(() => ensureSummary(context, traceId)).catch(logError);
    changes.emit();
  }

  async function loadDetail(traceId: string): Promise<TraceDetail | null> {
    // Both queries are queued together, so that no trim can commit between them.
    const [trace, storedSummary] = await Promise.all([
      findCompleteTrace(database, traceId),
      findTraceSummary(database, traceId),
    ]);
    if (!trace) return null;
    const summary = storedSummary ?? (await enqueue(() => ensureSummary(context, traceId)));
    return summary && { trace, ...summary };
  }

  async function updateTrace(traceId: string, changedFields: Partial<Trace>): Promise<void> {
    await database.runTransaction((transaction) => updateCompleteTrace(transaction, traceId, changedFields));
    changes.emit();
  }

  async function purgeRemovedPoints(): Promise<void> {
    try {
      while (await enqueue(() => purgeNextBatch(database))) await clock.yieldToEventLoop();
    } catch (error) {
      // The points stay hidden, and the next purge continues with them.
      logError(error);
    }
  }

  async function resumeInterruptedWork(): Promise<void> {
    await purgeRemovedPoints();
    await registerTraces(await listTraceIdsWithoutSummary(database));
  }

  trip.subscribeToSavedTraces((traceId) => void registerTraces([traceId]));
  scheduler.scheduleTask(RECOVERY_DELAY_MS, () => void resumeInterruptedWork().catch(logError));

  return {
    registerTraces,
    loadDetail,
    purgeRemovedPoints,
    subscribeToChanges: changes.subscribe,
    loadEndpoints: (traceId, range) => findEndpoints(database, traceId, range),
    async listTraces(searchText, limit) {
      const [items, totals] = await Promise.all([searchTraces(database, searchText, limit), readTraceTotals(database)]);
      return { items, totals };
    },
    async renameTrace(traceId, name) {
      await updateTrace(traceId, { name: parseName(name) });
    },
    async trimTrace(traceId, keptRange, options) {
      await enqueue(() => commitTrim(context, traceId, keptRange, options));
      changes.emit();
      void purgeRemovedPoints();
    },
    async deleteTrace(traceId) {
      await updateTrace(traceId, { status: "deleting" });
      void purgeRemovedPoints();
    },
  };
}
