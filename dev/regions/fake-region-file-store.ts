import { sum } from "d3-array";
import type { PickedRegionFile, RegionFileStore } from "@/ports/region-file-store";
import type { SqlDatabase } from "@/ports/sql-database";
import { concatenateBytes } from "@/utils/bytes";
import { openSqlJsDatabase } from "@dev/simulation/sql-js-database";

const DEFAULT_CAPACITY_BYTES = 24_000_000_000;

interface FakeRegionFileStore extends RegionFileStore {
  /** The free storage when the directory is empty. */
  capacityBytes: number;
  /** While true, every write fails although storage appears to be free, as when another app has just filled it. */
  isDiskFull: boolean;
  /** What the user chooses the next time that the picker opens. Null cancels it. */
  nextPickedFile: PickedRegionFile | null;
  /** The committed content of every file, to carry across a simulated process death. */
  exportFiles: () => Record<string, Uint8Array>;
}

export function createFakeRegionFileStore(initialFiles: Record<string, Uint8Array> = {}): FakeRegionFileStore {
  const files = new Map(Object.entries(initialFiles));

  async function openDatabase(fileName: string): Promise<SqlDatabase> {
    const database = await openSqlJsDatabase(files.get(fileName));
    return {
      ...database,
      async runScript(sql) {
        database.setDiskFull(fileStore.isDiskFull);
        await database.runScript(sql);
        if (sql === "COMMIT") files.set(fileName, database.exportBytes());
      },
    };
  }

  const fileStore: FakeRegionFileStore = {
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    isDiskFull: false,
    nextPickedFile: null,
    openDatabase,
    getPath: (fileName) => `/regions/${fileName}`,
    listFiles: () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    deleteFile: (fileName) => void files.delete(fileName),
    getFreeBytes: () => fileStore.capacityBytes - sum(files.values(), (bytes) => bytes.length),
    exportFiles: () => Object.fromEntries(files),
    async appendBytes(fileName, bytes) {
      if (fileStore.isDiskFull) throw new Error("write failed: ENOSPC (No space left on device)");
      const previousBytes = files.get(fileName) ?? new Uint8Array();
      files.set(fileName, concatenateBytes([previousBytes, bytes]));
    },
    async pickFile() {
      const file = fileStore.nextPickedFile;
      fileStore.nextPickedFile = null;
      return file;
    },
  };
  return fileStore;
}
