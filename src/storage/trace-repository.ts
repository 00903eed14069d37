import type { Trace } from "@/domain/traces/trace";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

const TRACE_COLUMNS = [
  "id",
  "name",
  "status",
  "createdAt",
  "endedAt",
  "distanceM",
  "durationMs",
  "ascentM",
  "descentM",
  "maxSpeedMps",
  "altMaxM",
  "altMinM",
  "pointCount",
] as const satisfies (keyof Trace)[];

// INSERT OR REPLACE would delete the row first, and its points with it.
const UPSERT_TRACE = `
  INSERT INTO traces (${TRACE_COLUMNS.join()}) VALUES (${TRACE_COLUMNS.map(() => "?").join()})
  ON CONFLICT (id) DO UPDATE SET ${TRACE_COLUMNS.filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`)
    .join()}`;

export async function saveTrace(transaction: SqlWriter, trace: Trace): Promise<void> {
  await transaction.run(
    UPSERT_TRACE,
    TRACE_COLUMNS.map((column) => trace[column]),
  );
}

export async function findTrace(reader: SqlReader, traceId: string): Promise<Trace | null> {
  const [trace] = await reader.query<Trace>(`SELECT ${TRACE_COLUMNS.join()} FROM traces WHERE id = ?`, [traceId]);
  return trace ?? null;
}

/** Also deletes the trace's points. */
export async function deleteTrace(transaction: SqlWriter, traceId: string): Promise<void> {
  await transaction.run("DELETE FROM traces WHERE id = ?", [traceId]);
}
