import { MIN_TRACE_POINT_COUNT } from "@/domain/traces/trace";
import type { SqlReader } from "@/ports/sql-database";

interface BackupTraces {
  /** The oldest comes first. */
  ids: string[];
  /** Of all the traces together. */
  pointCount: number;
  /** Of the longest trace. */
  maxPointCount: number;
}

/** Selects the traces with status `complete`, and the one with status `recording` once it has enough points. */
export async function listBackupTraces(reader: SqlReader): Promise<BackupTraces> {
  // One row, because converting a row for each of 20,000 traces would block the JS thread.
  const [row] = await reader.query<{ idsJson: string; pointCount: number | null; maxPointCount: number | null }>(
    `SELECT json_group_array(id ORDER BY createdAt, rowid) AS idsJson,
       sum(pointCount) AS pointCount, max(pointCount) AS maxPointCount
     FROM traces WHERE status IN ('complete', 'recording') AND pointCount >= ${MIN_TRACE_POINT_COUNT}`,
  );
  return {
    ids: JSON.parse(row?.idsJson ?? "[]") as string[],
    pointCount: row?.pointCount ?? 0,
    maxPointCount: row?.maxPointCount ?? 0,
  };
}
