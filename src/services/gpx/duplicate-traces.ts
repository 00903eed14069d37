import { createPointFormatter } from "@/domain/gpx/gpx-writer";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { SqlReader } from "@/ports/sql-database";
import { readTraceStarts, type TraceStart } from "@/storage/import-repository";
import { openPointCursor } from "@/storage/trace-point-repository";
import { findEndpoints } from "@/storage/trace-trim-repository";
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

function formatPoint(point: TracePoint): string {
  return createPointFormatter("standard")([point]);
}

/** Keyed by the first point's exported text, so that a file of many tracks does not compare each with every trace. */
async function indexTraceStarts(reader: SqlReader, transfer: Transfer): Promise<Map<string, TraceStart[]>> {
  const startsByText = new Map<string, TraceStart[]>();
  await readTraceStarts(reader, async (starts) => {
    for (const start of starts) {
      const text = formatPoint(start);
      const equalStarts = startsByText.get(text);
      if (equalStarts) equalStarts.push(start);
      else startsByText.set(text, [start]);
    }
    await transfer.yieldOrAbort();
  });
  return startsByText;
}

/**
 * Returns a function that says whether a stored trace has the same points and segments as a staged one, whatever its
 * name. Nothing is recorded about past imports, so a trace that has been deleted or trimmed can be imported again.
 */
export function createDuplicateChecker(
  reader: SqlReader,
  transfer: Transfer,
): (stagedTrace: Trace, isUnfinished: boolean) => Promise<boolean> {
  let startsByText: Map<string, TraceStart[]> | undefined;

  return async ({ id, pointCount }, isUnfinished) => {
    startsByText ??= await indexTraceStarts(reader, transfer);
    const endpoints = await findEndpoints(reader, id);
    const candidates = endpoints && startsByText.get(formatPoint(endpoints.firstPoint));
    for (const candidate of candidates ?? []) {
      const hasMatchingLength = isUnfinished ? candidate.pointCount >= pointCount : candidate.pointCount === pointCount;
      if (hasMatchingLength && (await isPrefixOf(reader, id, candidate.traceId, transfer))) return true;
    }
    return false;
  };
}
