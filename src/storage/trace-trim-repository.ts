import type { SeqRange } from "@/domain/traces/trace";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

export const UNBOUNDED_RANGE: SeqRange = { firstSeq: 0, lastSeq: Number.MAX_SAFE_INTEGER };

/** Every reader of points must stay inside this range: a trim commits before the points that it removes are purged. */
export async function findKeptSeqRange(reader: SqlReader, traceId: string): Promise<SeqRange> {
  const [range] = await reader.query<SeqRange>("SELECT firstSeq, lastSeq FROM pendingTrims WHERE traceId = ?", [
    traceId,
  ]);
  return range ?? UNBOUNDED_RANGE;
}

export async function savePendingTrim(transaction: SqlWriter, traceId: string, keptRange: SeqRange): Promise<void> {
  await transaction.run("INSERT OR REPLACE INTO pendingTrims (traceId, firstSeq, lastSeq) VALUES (?, ?, ?)", [
    traceId,
    keptRange.firstSeq,
    keptRange.lastSeq,
  ]);
}
