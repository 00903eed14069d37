import type { TracePoint } from "@/domain/traces/trace";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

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

/** Rows per statement. It bounds memory use and stays under SQLite's limit of 32,766 parameters. */
const PAGE_SIZE = 1000;
const ROW_PLACEHOLDERS = `(?1, ${POINT_COLUMNS.map(() => "?").join()})`;

export async function insertTracePoints(
  transaction: SqlWriter,
  traceId: string,
  points: readonly TracePoint[],
): Promise<void> {
  for (let offset = 0; offset < points.length; offset += PAGE_SIZE) {
    const page = points.slice(offset, offset + PAGE_SIZE);
    await transaction.run(
      `INSERT INTO tracePoints (traceId, ${POINT_COLUMNS.join()}) VALUES ${page.map(() => ROW_PLACEHOLDERS).join()}`,
      [traceId, ...page.flatMap((point) => POINT_COLUMNS.map((column) => point[column]))],
    );
  }
}

/** Passes the points whose `seq` exceeds `afterSeq` to `handlePage`, in order, one bounded page at a time. */
export async function readTracePoints(
  reader: SqlReader,
  traceId: string,
  handlePage: (points: TracePoint[]) => void | Promise<void>,
  afterSeq = -1,
): Promise<void> {
  let lastSeq: number | undefined = afterSeq;
  while (lastSeq !== undefined) {
    const page: TracePoint[] = await reader.query<TracePoint>(
      `SELECT ${POINT_COLUMNS.join()} FROM tracePoints WHERE traceId = ? AND seq > ? ORDER BY seq LIMIT ${PAGE_SIZE}`,
      [traceId, lastSeq],
    );
    if (page.length > 0) await handlePage(page);
    lastSeq = page[PAGE_SIZE - 1]?.seq;
  }
}
