import type { TracePoint } from "@/domain/traces/trace";
import type { SqlReader, SqlValue, SqlWriter } from "@/ports/sql-database";
import { PAGE_SIZE } from "./row-pages";
import { findKeptSeqRange } from "./trace-trim-repository";

const POINT_COLUMNS = [
  "seq",
  "segment",
  "lat",
  "lon",
  "altM",
  "ts",
  "speedMps",
  "hAccM",
  "vAccM",
  "distanceM",
  "movingMs",
  "ascentM",
  "descentM",
] as const satisfies (keyof TracePoint)[];

const ROW_PLACEHOLDERS = `(?1, ${POINT_COLUMNS.map(() => "?").join()})`;

export async function insertTracePoints(
  transaction: SqlWriter,
  traceId: string,
  points: readonly TracePoint[],
): Promise<void> {
  for (let offset = 0; offset < points.length; offset += PAGE_SIZE) {
    const page = points.slice(offset, offset + PAGE_SIZE);
    const parameters: SqlValue[] = [traceId];
    for (const point of page) parameters.push(...POINT_COLUMNS.map((column) => point[column]));
    await transaction.run(
      `INSERT INTO tracePoints (traceId, ${POINT_COLUMNS.join()}) VALUES ${page.map(() => ROW_PLACEHOLDERS).join()}`,
      parameters,
    );
  }
}

/**
 * Returns a function that reads the next page of the points whose `seq` exceeds `afterSeq` and is at most `untilSeq`.
 * An empty page means that there are no more.
 */
export async function openPointCursor(
  reader: SqlReader,
  traceId: string,
  afterSeq = -1,
  untilSeq = Infinity,
): Promise<() => Promise<TracePoint[]>> {
  const { firstSeq, lastSeq } = await findKeptSeqRange(reader, traceId);
  let lastReadSeq: number | undefined = Math.max(afterSeq, firstSeq - 1);
  return async () => {
    if (lastReadSeq === undefined) return [];
    const page = await reader.query<TracePoint>(
      `SELECT ${POINT_COLUMNS.join()} FROM tracePoints
       WHERE traceId = ? AND seq > ? AND seq <= ? ORDER BY seq LIMIT ${PAGE_SIZE}`,
      [traceId, lastReadSeq, Math.min(untilSeq, lastSeq)],
    );
    lastReadSeq = page[PAGE_SIZE - 1]?.seq;
    return page;
  };
}

/** Passes the points that `openPointCursor` selects to `handlePage`, in order, one bounded page at a time. */
export async function readTracePoints(
  reader: SqlReader,
  traceId: string,
  handlePage: (points: TracePoint[]) => void | Promise<void>,
  afterSeq = -1,
  untilSeq = Infinity,
): Promise<void> {
  const readPage = await openPointCursor(reader, traceId, afterSeq, untilSeq);
  for (let page = await readPage(); page.length > 0; page = await readPage()) await handlePage(page);
}
