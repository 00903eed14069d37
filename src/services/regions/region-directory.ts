import { sum } from "d3-array";
import { getRegionFileNames, isFileOfRegion } from "@/domain/regions/region";
import { RegionError } from "@/domain/regions/region-error";
import { RESERVED_STORAGE_BYTES } from "@/domain/regions/region-limits";
import type { RegionFileStore } from "@/ports/region-file-store";
import { createDatabase, type Database } from "@/storage/database";
import { logError } from "@/utils/log-error";

export type RegionDirectory = ReturnType<typeof createRegionDirectory>;

/** The files of each region, with one connection per file that stays open until the region is deleted. */
export function createRegionDirectory(regionFiles: RegionFileStore) {
  const databases = new Map<string, Promise<Database>>();

  async function openDatabase(fileName: string): Promise<Database> {
    const connection = await regionFiles.openDatabase(fileName);
    try {
      // MapLibre opens the file read-only, which a file in WAL mode does not always allow.
      await connection.runScript("PRAGMA journal_mode = DELETE; PRAGMA synchronous = NORMAL");
      return createDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  function getDatabase(fileName: string): Promise<Database> {
    let database = databases.get(fileName);
    if (!database) {
      database = openDatabase(fileName);
      databases.set(fileName, database);
      database.catch(() => databases.delete(fileName));
    }
    return database;
  }

  function listRegionFiles(regionId: string) {
    return regionFiles.listFiles().filter((file) => isFileOfRegion(file.name, regionId));
  }

  function getAvailableBytes(): number {
    return Math.max(regionFiles.getFreeBytes() - RESERVED_STORAGE_BYTES, 0);
  }

  return {
    getTileDatabase: (regionId: string) => getDatabase(getRegionFileNames(regionId).tiles),
    getPlaceIndex: (regionId: string) => getDatabase(getRegionFileNames(regionId).placeIndex),
    getSizeBytes: (regionId: string) => sum(listRegionFiles(regionId), (file) => file.sizeBytes),
    listFileNames: () => regionFiles.listFiles().map(({ name }) => name),
    getAvailableBytes,

    assertStorageAvailable(requiredBytes: number): void {
      const availableBytes = getAvailableBytes();
      if (requiredBytes >= availableBytes) {
        throw new RegionError(
          "storageFull",
          `requiredBytes must be below ${availableBytes}, received ${requiredBytes}`,
        );
      }
    },

    /** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
    async deleteFiles(regionId: string): Promise<void> {
      try {
        for (const fileName of Object.values(getRegionFileNames(regionId))) {
          await (await databases.get(fileName))?.close();
          databases.delete(fileName);
        }
        for (const file of listRegionFiles(regionId)) regionFiles.deleteFile(file.name);
      } catch (error) {
        logError(error);
      }
    },

    /** Removes what an import or a deletion left behind when the process died. */
    deleteOrphanedFiles(regionIds: string[]): void {
      for (const { name } of regionFiles.listFiles()) {
        if (!regionIds.some((regionId) => isFileOfRegion(name, regionId))) regionFiles.deleteFile(name);
      }
    },
  };
}
