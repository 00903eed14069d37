import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

// SKELETON. Keep the argument and exportFiles: they carry the files across a simulated process death.
export function createFakeRegionFileStore(initialFiles: Record<string, Uint8Array> = {}) {
  return {
    getPath: (fileName: string) => `/regions/${fileName}`,
    openDatabase: (fileName: string) => openSqlJsDatabase(initialFiles[fileName]),
    exportFiles: () => initialFiles,
  };
}
