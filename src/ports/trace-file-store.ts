export interface ImportFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. Calls must not overlap. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  /** Also deletes any copy that was made for the import. */
  close: () => void;
}

export interface ExportFile {
  /** Calls must not overlap. */
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  /** Closes the file and opens the share sheet. Resolves when the sheet closes, whatever the user chose. */
  share: () => Promise<void>;
  discard: () => void;
}

export type ExportFileType = "gpx" | "zip";

/** The files through which traces enter and leave the app. */
export interface TraceFileStore {
  /** The URLs of the files that the user picks. Empty when they cancel. */
  pickFiles: () => Promise<string[]>;
  /** Reads no content, whereas `openFile` may have to copy the file. */
  getByteCount: (url: string) => number;
  openFile: (url: string) => Promise<ImportFile>;
  /** Deletes the copy that the system made for the app, if there is one. Closing an opened file does the same. */
  discardUnopenedFile: (url: string) => void;
  createExportFile: (fileName: string, type: ExportFileType) => ExportFile;
  /** For the next launch: an app may read an export long after the share sheet has closed. */
  deleteTemporaryFiles: () => void;
}
