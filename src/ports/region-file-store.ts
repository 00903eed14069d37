import type { SqlDatabase } from "./sql-database";

/** A file that the user chose. It may be far larger than memory. */
export interface PickedRegionFile {
  /** Empty when the platform does not reveal it. */
  name: string;
  sizeBytes: number;
  /** Continues from the previous read. The result is empty at the end of the file. */
  readBytes: (maxByteCount: number) => Promise<Uint8Array>;
  /** Present when the picker has already made a private copy, which needs no second one. */
  moveToStore?: (fileName: string) => Promise<void>;
  /** Also deletes the picker's private copy, unless it was moved. */
  close: () => void;
}

/** The directory that holds the files of regions, and nothing else. */
export interface RegionFileStore {
  /** The absolute path, without a URL scheme. */
  getPath: (fileName: string) => string;
  /** Creates the file when it does not exist. */
  openDatabase: (fileName: string) => Promise<SqlDatabase>;
  /** Creates the file when it does not exist. */
  appendBytes: (fileName: string, bytes: Uint8Array) => Promise<void>;
  listFiles: () => { name: string; sizeBytes: number }[];
  deleteFile: (fileName: string) => void;
  getFreeBytes: () => number;
  /** Null when the user cancels. */
  pickFile: () => Promise<PickedRegionFile | null>;
}
