import type { SqlDatabase, SqlValue } from "@/ports/sql-database";

/** It outlives the process, so a fault can also occur during the next launch. */
export interface StorageFaults {
  isDiskFull: boolean;
  /** The number of writes that succeed before a single one fails. */
  writesUntilFailure: number;
  /** The number of statements that run before the process dies. */
  statementsUntilDeath: number;
}

export const NO_STORAGE_FAULTS: StorageFaults = {
  isDiskFull: false,
  writesUntilFailure: Infinity,
  statementsUntilDeath: Infinity,
};

export interface FaultyConnection extends SqlDatabase {
  /** Discards the open transaction, as SQLite does when it next opens the file. No later statement ever settles. */
  killProcess: () => Promise<void>;
}

export function injectFaults(connection: SqlDatabase, faults: StorageFaults, onDeath: () => void): FaultyConnection {
  let isAlive = true;

  const rollBackIfOpen = () => connection.runScript("ROLLBACK").catch(() => undefined);

  async function killProcess(): Promise<void> {
    if (!isAlive) return;
    isAlive = false;
    await rollBackIfOpen();
    onDeath();
  }

  function runStatement<Result>(execute: () => Promise<Result>): Promise<Result> {
    if (isAlive && faults.statementsUntilDeath-- === 0) void killProcess();
    return isAlive ? execute() : new Promise(() => undefined);
  }

  function runWrite(execute: () => Promise<void>): Promise<void> {
    return runStatement(async () => {
      if (faults.writesUntilFailure-- === 0) throw new Error("injected fault: disk I/O error");
      return execute();
    });
  }

  /** SQLite rolls back by itself when a COMMIT finds the disk full. */
  async function commitTransaction(): Promise<void> {
    if (!faults.isDiskFull) return connection.runScript("COMMIT");
    await rollBackIfOpen();
    throw new Error("injected fault: database or disk is full");
  }

  return {
    killProcess,
    close: connection.close,
    query: <Row>(sql: string, parameters?: SqlValue[]) => runStatement(() => connection.query<Row>(sql, parameters)),
    run: (sql, parameters) => runWrite(() => connection.run(sql, parameters)),
    runScript: (sql) =>
      sql === "COMMIT" ? runWrite(commitTransaction) : runStatement(() => connection.runScript(sql)),
  };
}
