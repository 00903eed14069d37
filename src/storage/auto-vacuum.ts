import type { SqlDatabase } from "@/ports/sql-database";

/** 20 MB, which is rebuilt in memory without delaying the launch much. */
const MAX_REBUILT_PAGE_COUNT = 5000;

/**
 * Makes deletions shrink the file, for which it has to be rebuilt once.
 * A large database from before version 1.4.0 reuses its free pages instead, until it holds little enough data.
 */
export async function enableAutoVacuum(connection: SqlDatabase): Promise<void> {
  const [row] = await connection.query<{ mode: number; usedPageCount: number }>(
    `SELECT auto_vacuum AS mode, page_count - freelist_count AS usedPageCount
     FROM pragma_auto_vacuum, pragma_page_count, pragma_freelist_count`,
  );
  if (row?.mode !== 0 || row.usedPageCount > MAX_REBUILT_PAGE_COUNT) return;
  await connection.runScript("PRAGMA auto_vacuum = FULL; VACUUM;");
}
