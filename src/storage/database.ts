import pLimit from "p-limit";
import type { SqlDatabase, SqlReader, SqlValue, SqlWriter } from "@/ports/sql-database";

export interface Database extends SqlReader {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use only its `transaction` argument:
   * a call on this object would wait for the transaction to end. Recording waits too, so keep `work` short.
   */
  runTransaction: <Result>(work: (transaction: SqlWriter) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** Serialises all use of `connection`, so that no statement joins, or reads from, another caller's transaction. */
export function createDatabase(connection: SqlDatabase): Database {
  const enqueue = pLimit(1);

  async function runTransaction<Result>(work: (transaction: SqlWriter) => Promise<Result>): Promise<Result> {
    await connection.runScript("BEGIN IMMEDIATE");
    try {
      const result = await work(connection);
      await connection.runScript("COMMIT");
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite may already have rolled back, in which case ROLLBACK fails.
      await connection.runScript("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    query: <Row>(sql: string, parameters?: SqlValue[]) => enqueue(() => connection.query<Row>(sql, parameters)),
    runTransaction: (work) => enqueue(() => runTransaction(work)),
    close: () => enqueue(() => connection.close()),
  };
}
