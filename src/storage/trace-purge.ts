import type { SeqRange } from "@/domain/traces/trace";
import type { SqlWriter } from "@/ports/sql-database";
import type { Database } from "./database";
import { deleteTrace } from "./trace-repository";

/** Recording waits for each transaction, so one must not delete a long trace's points all at once. */
export const PURGE_BATCH_SIZE = 2000;

/** Deletes a batch of the points with `fromSeq` <= seq < `untilSeq`. False when there were none. */
async function deletePointBatch(
  transaction: SqlWriter,
  traceId: string,
  fromSeq = 0,
  untilSeq = Number.MAX_SAFE_INTEGER,
): Promise<boolean> {
  const [firstRow] = await transaction.query<{ seq: number }>(
    "SELECT seq FROM tracePoints WHERE traceId = ? AND seq >= ? AND seq < ? ORDER BY seq LIMIT 1",
    [traceId, fromSeq, untilSeq],
  );
  if (!firstRow) return false;
  await transaction.run("DELETE FROM tracePoints WHERE traceId = ? AND seq >= ? AND seq < ?", [
    traceId,
    firstRow.seq,
    Math.min(firstRow.seq + PURGE_BATCH_SIZE, untilSeq),
  ]);
  return true;
}

async function purgeDeletedTraceBatch(transaction: SqlWriter, traceId: string): Promise<void> {
  const hadPoints = await deletePointBatch(transaction, traceId);
  if (!hadPoints) await deleteTrace(transaction, traceId);
}

async function purgeTrimmedTraceBatch(transaction: SqlWriter, traceId: string, keptRange: SeqRange): Promise<void> {
  const hadPoints =
    (await deletePointBatch(transaction, traceId, 0, keptRange.firstSeq)) ||
    (await deletePointBatch(transaction, traceId, keptRange.lastSeq + 1));
  if (!hadPoints) await transaction.run("DELETE FROM pendingTrims WHERE traceId = ?", [traceId]);
}

/** Frees a batch of the points that deletions and trims have hidden. False when nothing was left to purge. */
export async function purgeNextBatch(database: Database): Promise<boolean> {
  const [deletedTrace] = await database.query<{ id: string }>(
    "SELECT id FROM traces WHERE status = 'deleting' LIMIT 1",
  );
  if (deletedTrace) {
    await database.runTransaction((transaction) => purgeDeletedTraceBatch(transaction, deletedTrace.id));
    return true;
  }
  const [trim] = await database.query<SeqRange & { traceId: string }>("SELECT * FROM pendingTrims LIMIT 1");
  if (trim) await database.runTransaction((transaction) => purgeTrimmedTraceBatch(transaction, trim.traceId, trim));
  return trim !== undefined;
}
