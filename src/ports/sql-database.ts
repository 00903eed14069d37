export type SqlValue = string | number | Uint8Array | null;

export interface SqlReader {
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  /** Runs one statement with positional parameters. */
  run: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Runs any number of statements that have no parameters. */
  runScript: (sql: string) => Promise<void>;
}

/** One SQLite connection. */
export interface SqlDatabase extends SqlWriter {
  close: () => Promise<void>;
}
