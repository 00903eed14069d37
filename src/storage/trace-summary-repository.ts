import type { TraceSummary } from "@/domain/traces/summary";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { decodeSummary, encodeSummary } from "./trace-summary-codec";

export async function saveTraceSummary(transaction: SqlWriter, traceId: string, summary: TraceSummary): Promise<void> {
  const { thumbnailPath, summaryJson } = encodeSummary(summary);
  await transaction.run(
    "INSERT OR REPLACE INTO traceSummaries (traceId, thumbnailPath, summaryJson) VALUES (?, ?, ?)",
    [traceId, thumbnailPath, summaryJson],
  );
}

/** Null when the summary is missing or unreadable. It can always be built again from the points. */
export async function findTraceSummary(reader: SqlReader, traceId: string): Promise<TraceSummary | null> {
  const [row] = await reader.query<{ summaryJson: string }>(
    "SELECT summaryJson FROM traceSummaries WHERE traceId = ?",
    [traceId],
  );
  return decodeSummary(row?.summaryJson);
}

/** Newest first, which is the order in which the list shows them. */
export async function listTraceIdsWithoutSummary(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM traces WHERE status = 'complete' AND id NOT IN (SELECT traceId FROM traceSummaries)
     ORDER BY createdAt DESC`,
  );
  return rows.map(({ id }) => id);
}
