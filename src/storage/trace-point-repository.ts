import type { Endpoints, TracePoint } from "@/domain/traces/trace";
import type { SqlReader, SqlValue, SqlWriter } from "@/ports/sql-database";
import { PAGE_SIZE } from "./row-pages";
import { findKeptSeqRange, UNBOUNDED_RANGE } from "./trace-trim-repository";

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

/** The first and last points within `range`, from two index lookups. Null when it has no points. */
export async function findEndpoints(
  reader: SqlReader,
  traceId: string,
  range = UNBOUNDED_RANGE,
): Promise<Endpoints | null> {
  const keptRange = await findKeptSeqRange(reader, traceId);
  const sql = `SELECT ${POINT_COLUMNS.join()} FROM tracePoints WHERE traceId = ? AND seq BETWEEN ? AND ? ORDER BY seq`;
  const parameters = [
    traceId,
    Math.max(range.firstSeq, keptRange.firstSeq),
    Math.min(range.lastSeq, keptRange.lastSeq),
  ];
  const [firstPoint] = await reader.query<TracePoint>(`${sql} ASC LIMIT 1`, parameters);
  const [lastPoint] = await reader.query<TracePoint>(`${sql} DESC LIMIT 1`, parameters);
  return firstPoint && lastPoint ? { firstPoint, lastPoint } : null;
}
