import { MIN_TRACE_POINT_COUNT, type Trace } from "@/domain/traces/trace";
import type { SqlReader } from "@/ports/sql-database";

/** Includes the trace being recorded: on the fourth day of a trek, that is the one most worth backing up. */
export function listBackupTraces(reader: SqlReader): Promise<Pick<Trace, "id" | "pointCount">[]> {
  return reader.query(
    `SELECT id, pointCount FROM traces WHERE status IN ('complete', 'recording') AND pointCount >= ${MIN_TRACE_POINT_COUNT}
     ORDER BY createdAt, rowid`,
  );
}
