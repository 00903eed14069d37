import type { SqlDatabase } from "./sql-database";

export interface RegionFileStore {
  /** The absolute path, without a URL scheme. */
  getPath: (fileName: string) => string;
  openDatabase: (fileName: string) => Promise<SqlDatabase>;
}
