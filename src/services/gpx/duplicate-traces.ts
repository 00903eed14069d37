import { createPointFormatter } from "@/domain/gpx/gpx-writer";
import type { Trace } from "@/domain/traces/trace";
import type { SqlReader } from "@/ports/sql-database";
import { listDuplicateCandidates } from "@/storage/import-repository";
import { openPointCursor } from "@/storage/trace-point-repository";
import type { Transfer } from "./transfer";

/** Compares the points as exported text, so that a trace equals its own export despite rounding. */
async function isPrefixOf(reader: SqlReader, traceId: string, otherId: string, transfer: Transfer): Promise<boolean> {
  const [readPage, formatPage] = [await openPointCursor(reader, traceId), createPointFormatter("standard")];
  const [readOtherPage, formatOtherPage] = [await openPointCursor(reader, otherId), createPointFormatter("standard")];
  for (let page = await readPage(); page.length > 0; page = await readPage()) {
    const text = formatPage(page);
    const otherPage = await readOtherPage();
    if (text !== formatOtherPage(otherPage.slice(0, page.length))) return false;
    await transfer.yieldOrAbort();
  }
  return true;
}

/**
 * Whether a stored trace has the same points and segments as the staged `trace`, whatever its name. Nothing is recorded
 * about past imports, so a trace that has been deleted or trimmed can be imported again.
 */
export async function isDuplicateTrace(
  reader: SqlReader,
  { trace, isUnfinished }: { trace: Trace; isUnfinished: boolean },
  transfer: Transfer,
): Promise<boolean> {
  for (const candidate of await listDuplicateCandidates(reader, trace, isUnfinished)) {
    if (await isPrefixOf(reader, trace.id, candidate.id, transfer)) return true;
  }
  return false;
}
