import type { SqlReader } from "@/ports/sql-database";

/** Appends the SQL of each later query of `reader` to `statements`. */
export function recordQueries(reader: SqlReader, statements: string[]): void {
  const { query } = reader;
  reader.query = (sql, parameters) => {
    statements.push(sql);
    return query(sql, parameters);
  };
}
