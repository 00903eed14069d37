import type { SqlJsStatic } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { SqlDatabase, SqlValue } from "@/ports/sql-database";

export interface SqlJsDatabase extends SqlDatabase {
  /** The content as a file. It throws while a transaction is open. */
  exportBytes: () => Uint8Array;
  /** While true, every COMMIT fails. */
  setDiskFull: (isDiskFull: boolean) => void;
}

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite, in memory. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await (sqlJs ??= initSqlJs());
  const database = new Database(bytes && Uint8Array.from(bytes));
  let isDiskFull = false;

  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Record<string, unknown>[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row);
        }
        return rows as Row[];
      } finally {
        statement.free();
      }
    },
    async run(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async runScript(sql) {
      if (isDiskFull && sql === "COMMIT") throw new Error("database or disk is full");
      database.exec(sql);
    },
    close: async () => database.close(),
    exportBytes() {
      // sql.js reopens the connection to export it, which resets its pragmas.
      const foreignKeys = Number(database.exec("PRAGMA foreign_keys")[0]?.values[0]?.[0]);
      const exportedBytes = database.export();
      database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      return exportedBytes;
    },
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
