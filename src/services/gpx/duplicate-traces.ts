import { str as updateCrc } from "crc-32";
import { createPointFormatter } from "@/domain/gpx/gpx-writer";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { SqlReader } from "@/ports/sql-database";
import { readTraceStarts, type TraceStart } from "@/storage/import-repository";
import { PAGE_SIZE } from "@/storage/row-pages";
import { openPointCursor, readTracePoints } from "@/storage/trace-point-repository";
import type { Transfer } from "./transfer";

/** When more traces share a first point, as routes from one trailhead do, their checksums narrow the candidates. */
const MAX_COMPARED_TRACE_COUNT = 4;

function addToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Compares the points as exported text, so that a trace equals its own export despite rounding. */
async function isPrefixOf(reader: SqlReader, traceId: string, otherId: string, transfer: Transfer): Promise<boolean> {
  const readPage = await openPointCursor(reader, traceId);
  const readOtherPage = await openPointCursor(reader, otherId);
  const formatPage = createPointFormatter("standard");
  const formatOtherPage = createPointFormatter("standard");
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

/** The CRC-32 of the text that `isPrefixOf` compares. */
async function computeChecksum(reader: SqlReader, traceId: string, transfer: Transfer): Promise<number> {
  const formatPage = createPointFormatter("standard");
  let checksum = 0;
  await readTracePoints(reader, traceId, async (page) => {
    checksum = updateCrc(formatPage(page), checksum);
    await transfer.yieldOrAbort();
  });
  return checksum;
}

interface DuplicateChecker {
  /** Whether a stored or added trace has the same points and segments as `stagedTrace`, whatever its name. */
  isDuplicate: (stagedTrace: Trace, firstPoint: TracePoint, isUnfinished: boolean) => Promise<boolean>;
  /** Adds staged traces to those that `isDuplicate` compares with. */
  addStarts: (starts: TraceStart[]) => Promise<void>;
}

/** Nothing is recorded about past imports, so a trace that has been deleted or trimmed can be imported again. */
export function createDuplicateChecker(reader: SqlReader, transfer: Transfer): DuplicateChecker {
  /** By the first point's exported text, so that a file of many tracks does not compare each with every trace. */
  const startsByText = new Map<string, TraceStart[]>();
  /** By the text of a first point, and then by checksum. Filled when a staged trace starts at that point. */
  const checksumIndexes = new Map<string, Map<number, TraceStart[]>>();
  let hasStoredStarts = false;

  async function addStarts(starts: TraceStart[]): Promise<void> {
    for (const [index, start] of starts.entries()) {
      const startText = formatPoint(start);
      addToGroup(startsByText, startText, start);
      const checksumIndex = checksumIndexes.get(startText);
      if (checksumIndex) addToGroup(checksumIndex, await computeChecksum(reader, start.traceId, transfer), start);
      if ((index + 1) % PAGE_SIZE === 0) await transfer.yieldOrAbort();
    }
  }

  async function indexChecksums(starts: TraceStart[]): Promise<Map<number, TraceStart[]>> {
    const index = new Map<number, TraceStart[]>();
    for (const start of starts) addToGroup(index, await computeChecksum(reader, start.traceId, transfer), start);
    return index;
  }

  async function listCandidates(traceId: string, firstPoint: TracePoint, isUnfinished: boolean): Promise<TraceStart[]> {
    if (!hasStoredStarts) await readTraceStarts(reader, addStarts);
    hasStoredStarts = true;
    const startText = formatPoint(firstPoint);
    const starts = startsByText.get(startText) ?? [];
    // An unfinished trace also matches a longer one, whose checksum differs.
    if (isUnfinished || starts.length <= MAX_COMPARED_TRACE_COUNT) return starts;

    const index = checksumIndexes.get(startText) ?? (await indexChecksums(starts));
    checksumIndexes.set(startText, index);
    return index.get(await computeChecksum(reader, traceId, transfer)) ?? [];
  }

  return {
    addStarts,
    async isDuplicate({ id, pointCount }, firstPoint, isUnfinished) {
      for (const candidate of await listCandidates(id, firstPoint, isUnfinished)) {
        const hasMatchingLength = isUnfinished
          ? candidate.pointCount >= pointCount
          : candidate.pointCount === pointCount;
        if (hasMatchingLength && (await isPrefixOf(reader, id, candidate.traceId, transfer))) return true;
      }
      return false;
    },
  };
}
