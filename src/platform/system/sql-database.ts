import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDatabase, SqlValue } from "@/ports/sql-database";

/** Returns at once. A failure to open the file rejects each call. */
export function openSqlDatabase(fileName: string, directory?: string): SqlDatabase {
  const connection = openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection).getAllAsync<Row>(sql, parameters),
    run: async (sql, parameters = []) => void (await (await connection).runAsync(sql, parameters)),
    runScript: async (sql) => (await connection).execAsync(sql),
    close: async () => (await connection).closeAsync(),
  };
}
