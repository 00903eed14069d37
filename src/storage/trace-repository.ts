import { normalizeSearchText } from "@/domain/text/search-text";
import type { Trace, TraceListItem, TraceListTotals } from "@/domain/traces/trace";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { createNameFilter } from "./name-filter";

const TRACE_TOTAL_COLUMNS = [
  "distanceM",
  "durationMs",
  "ascentM",
  "descentM",
  "maxSpeedMps",
  "altMaxM",
  "altMinM",
  "pointCount",
] as const satisfies (keyof Trace)[];

const TRACE_COLUMNS = [
  "id",
  "name",
  "status",
  "createdAt",
  "endedAt",
  ...TRACE_TOTAL_COLUMNS,
] as const satisfies (keyof Trace)[];

const WRITTEN_COLUMNS = [...TRACE_COLUMNS, "searchName"];

// INSERT OR REPLACE would delete the row first, and its points with it.
const UPSERT_TRACE = `
  INSERT INTO traces (${WRITTEN_COLUMNS.join()}) VALUES (${WRITTEN_COLUMNS.map(() => "?").join()})
  ON CONFLICT (id) DO UPDATE SET ${WRITTEN_COLUMNS.filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`)
    .join()}`;

const UPDATE_TRACE_TOTALS = `UPDATE traces SET ${TRACE_TOTAL_COLUMNS.map((column) => `${column} = ?`).join()} WHERE id = ?`;

export async function saveTrace(transaction: SqlWriter, trace: Trace): Promise<void> {
  await transaction.run(UPSERT_TRACE, [
    ...TRACE_COLUMNS.map((column) => trace[column]),
    normalizeSearchText(trace.name),
  ]);
}

/** For a row that exists. Unlike `saveTrace`, it does not normalise the name. */
export async function updateTraceTotals(transaction: SqlWriter, trace: Trace): Promise<void> {
  await transaction.run(UPDATE_TRACE_TOTALS, [...TRACE_TOTAL_COLUMNS.map((column) => trace[column]), trace.id]);
}

export async function findTrace(reader: SqlReader, traceId: string): Promise<Trace | null> {
  const [trace] = await reader.query<Trace>(`SELECT ${TRACE_COLUMNS.join()} FROM traces WHERE id = ?`, [traceId]);
  return trace ?? null;
}

export async function findCompleteTrace(reader: SqlReader, traceId: string): Promise<Trace | null> {
  const trace = await findTrace(reader, traceId);
  return trace?.status === "complete" ? trace : null;
}

/** Does nothing when the trace is being recorded or imported, or has been deleted. */
export async function updateCompleteTrace(
  transaction: SqlWriter,
  traceId: string,
  changes: Partial<Trace>,
): Promise<void> {
  const trace = await findCompleteTrace(transaction, traceId);
  if (trace) await saveTrace(transaction, { ...trace, ...changes });
}

/** Also deletes the trace's points. */
export async function deleteTrace(transaction: SqlWriter, traceId: string): Promise<void> {
  await transaction.run("DELETE FROM traces WHERE id = ?", [traceId]);
}

/** The newest `limit` complete traces whose names contain every word of `searchText`. */
export function searchTraces(reader: SqlReader, searchText: string, limit: number): Promise<TraceListItem[]> {
  const { condition, words } = createNameFilter(searchText, "searchName");
  return reader.query<TraceListItem>(
    `SELECT ${TRACE_COLUMNS.join()}, thumbnailPath FROM traces LEFT JOIN traceSummaries ON traceId = id
     WHERE status = 'complete' AND ${condition}
     ORDER BY createdAt DESC, traces.rowid DESC LIMIT ?`,
    [...words, limit],
  );
}

export async function readTraceTotals(reader: SqlReader): Promise<TraceListTotals> {
  // The triggers add an unknown value as 0. Each EXISTS stops at the first trace that has the value.
  const [totals] = await reader.query<TraceListTotals>(
    `SELECT traceCount, distanceM,
       CASE WHEN EXISTS (SELECT 1 FROM traces WHERE status = 'complete' AND traces.durationMs IS NOT NULL)
         THEN durationMs END AS durationMs,
       CASE WHEN EXISTS (SELECT 1 FROM traces WHERE status = 'complete' AND altMaxM IS NOT NULL)
         THEN ascentM END AS ascentM
     FROM traceTotals`,
  );
  if (!totals) throw new Error("traceTotals must have one row, found none");
  return totals;
}
