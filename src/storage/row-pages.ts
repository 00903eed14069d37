import type { SqlReader } from "@/ports/sql-database";

/** Rows per statement. It bounds memory use, and the time for which one page occupies the JS thread. */
export const PAGE_SIZE = 500;

/** Passes the rows of `sql` to `handlePage` one page at a time, ordered by their `rowid` column. */
export async function readRowPages<Row>(
  reader: SqlReader,
  sql: string,
  handlePage: (rows: Row[]) => Promise<void>,
): Promise<void> {
  let lastRowid: number | undefined = 0;
  while (lastRowid !== undefined) {
    const page: (Row & { rowid: number })[] = await reader.query(
      `SELECT * FROM (${sql}) WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [lastRowid],
    );
    await handlePage(page);
    lastRowid = page[PAGE_SIZE - 1]?.rowid;
  }
}
