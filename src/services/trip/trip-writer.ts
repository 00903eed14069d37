import pLimit from "p-limit";
import { hasWriteFailedAtom } from "@/atoms/trip-atoms";
import { MAX_FIX_KEY_COUNT } from "@/domain/location/fix-key";
import { MIN_TRACE_POINT_COUNT, type Trace, type TracePoint } from "@/domain/traces/trace";
import type { TripSnapshot } from "@/domain/trip/trip-snapshot";
import type { SqlWriter } from "@/ports/sql-database";
import type { ServiceContext } from "@/services/service-context";
import { deleteFixKeys, MIN_BLOCK_KEY_COUNT, saveFixKeyBlock } from "@/storage/fix-key-repository";
import { insertTracePoints } from "@/storage/trace-point-repository";
import { deleteTrace, saveTrace, updateTraceTotals } from "@/storage/trace-repository";
import { saveTripSnapshot } from "@/storage/trip-repository";
import { logError } from "@/utils/log-error";

const RETRY_DELAY_MS = 5000;

interface TraceWrite {
  trace: Trace;
  points: TracePoint[];
}

interface TripWriter {
  /** Adds a trace's row and new points to the next commit. */
  stageTrace: (trace: Trace, points: readonly TracePoint[]) => void;
  /** Writes the current snapshot and all staged traces in one transaction. After a failure they stay staged. */
  commitChanges: () => Promise<void>;
}

interface TripWriterOptions {
  getSnapshot: () => TripSnapshot;
  /** The keys in the snapshot that the previous process stored. */
  snapshotFixKeys: string[];
  takeNewFixKeys: () => string[];
  onTraceCommitted: (trace: Trace) => void;
}

export function isTraceDiscarded(trace: Trace): boolean {
  return trace.status === "complete" && trace.pointCount < MIN_TRACE_POINT_COUNT;
}

async function writeTrace(transaction: SqlWriter, { trace, points }: TraceWrite): Promise<void> {
  if (isTraceDiscarded(trace)) return deleteTrace(transaction, trace.id);
  const hasStoredPoints = trace.pointCount > points.length;
  if (trace.status === "recording" && hasStoredPoints) await updateTraceTotals(transaction, trace);
  else await saveTrace(transaction, trace);
  await insertTracePoints(transaction, trace.id, points);
}

/** Returns the keys that the next snapshot has to hold again. */
async function writeSnapshot(transaction: SqlWriter, snapshot: TripSnapshot, fixKeys: string[]): Promise<string[]> {
  let recordedFixKeys: string[] = [];
  if (snapshot.status === "idle") await deleteFixKeys(transaction);
  else if (fixKeys.length >= MIN_BLOCK_KEY_COUNT) await saveFixKeyBlock(transaction, fixKeys);
  else recordedFixKeys = fixKeys;
  await saveTripSnapshot(transaction, { ...snapshot, recordedFixKeys });
  return recordedFixKeys;
}

export function createTripWriter(
  { store, database, scheduler }: ServiceContext,
  { getSnapshot, snapshotFixKeys, takeNewFixKeys, onTraceCommitted }: TripWriterOptions,
): TripWriter {
  const enqueue = pLimit(1);
  const retryTimer = scheduler.createTimer();
  /** In order. There are several when a trip ends and another starts while the disk is full. */
  let stagedWrites: TraceWrite[] = [];
  let stagedFixKeys = snapshotFixKeys;
  let hasChanges = false;

  function stageTrace(trace: Trace, points: readonly TracePoint[]): void {
    const lastWrite = stagedWrites.at(-1);
    if (lastWrite?.trace.id === trace.id) {
      lastWrite.trace = trace;
      lastWrite.points.push(...points);
    } else {
      stagedWrites.push({ trace, points: [...points] });
    }
  }

  async function writeChanges(): Promise<void> {
    // An earlier call in the queue has written them, so a batch of fixes needs few transactions.
    if (!hasChanges) return;
    const snapshot = getSnapshot();
    const writes = stagedWrites;
    stagedWrites = [];
    stagedFixKeys = [...stagedFixKeys, ...takeNewFixKeys()].slice(-MAX_FIX_KEY_COUNT);
    hasChanges = false;
    retryTimer.cancel();

    try {
      stagedFixKeys = await database.runTransaction(async (transaction) => {
        for (const write of writes) await writeTrace(transaction, write);
        return writeSnapshot(transaction, snapshot, stagedFixKeys);
      });
    } catch (error) {
      stagedWrites = [...writes, ...stagedWrites];
      retryTimer.restart(RETRY_DELAY_MS, () => void commitChanges());
      if (!store.get(hasWriteFailedAtom)) logError(error);
      store.set(hasWriteFailedAtom, true);
      return;
    }
    // Fixes that arrived during a retry have not requested a commit of their own.
    if (store.get(hasWriteFailedAtom)) void commitChanges();
    store.set(hasWriteFailedAtom, false);
    for (const { trace } of writes) onTraceCommitted(trace);
  }

  function commitChanges(): Promise<void> {
    hasChanges = true;
    return enqueue(writeChanges).catch(logError);
  }

  return { stageTrace, commitChanges };
}
