import type { Endpoints, SeqRange, TracePoint } from "@/domain/traces/trace";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

const UNBOUNDED_RANGE: SeqRange = { firstSeq: 0, lastSeq: Number.MAX_SAFE_INTEGER };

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

/** The first and last points within `range`, from two index lookups. Null when it has no points. */
export async function findEndpoints(
  reader: SqlReader,
  traceId: string,
  range = UNBOUNDED_RANGE,
): Promise<Endpoints | null> {
  const keptRange = await findKeptSeqRange(reader, traceId);
  const sql = "SELECT * FROM tracePoints WHERE traceId = ? AND seq BETWEEN ? AND ? ORDER BY seq";
  const parameters = [
    traceId,
    Math.max(range.firstSeq, keptRange.firstSeq),
    Math.min(range.lastSeq, keptRange.lastSeq),
  ];
  const [firstPoint] = await reader.query<TracePoint>(`${sql} ASC LIMIT 1`, parameters);
  const [lastPoint] = await reader.query<TracePoint>(`${sql} DESC LIMIT 1`, parameters);
  return firstPoint && lastPoint ? { firstPoint, lastPoint } : null;
}
