import type { SqlDatabase } from "@/ports/sql-database";
import { logError } from "@/utils/log-error";
import { enableAutoVacuum } from "./auto-vacuum";
import { createDatabase, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
`;

export class UnsupportedSchemaError extends Error {}

/** Configures `connection` and applies the migrations that it lacks, each in a transaction of its own. */
export async function openAppDatabase(connection: SqlDatabase, migrations = MIGRATIONS): Promise<Database> {
  await connection.runScript(CONNECTION_PRAGMAS);
  // A full disk must not prevent the launch.
  await enableAutoVacuum(connection).catch(logError);
  // The write-ahead log can hold copies of deleted rows.
  await connection.runScript("PRAGMA wal_checkpoint(TRUNCATE)").catch(logError);
  const database = createDatabase(connection);

  const [row] = await database.query<{ user_version: number }>("PRAGMA user_version");
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new UnsupportedSchemaError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  for (const migration of migrations.slice(version)) {
    version += 1;
    await database.runTransaction((transaction) =>
      transaction.runScript(`${migration}; PRAGMA user_version = ${version}`),
    );
  }
  return database;
}
