import type { ExportFileType, TraceFileStore } from "@/ports/trace-file-store";
import { concatenateBytes } from "@/utils/bytes";

export interface SharedFile {
  name: string;
  type: ExportFileType;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeTraceFileStore extends TraceFileStore {
  /** What the next `pickFiles` returns. */
  pickedUrls: string[];
  sharedFiles: SharedFile[];
  /** Files that have been neither closed, shared nor discarded. */
  openFileCount: number;
  /** A write that takes an export past this size fails. */
  freeByteCount: number;
  /** Awaited before each read and write, so that a test can act, fail or pause in the middle of a transfer. */
  beforeAccess: (offset: number) => void | Promise<void>;
  onShare: (file: SharedFile) => void | Promise<void>;
  /** Returns the file's URL. */
  addFile: (name: string, content: string | Uint8Array) => string;
}

export function createFakeTraceFileStore(): FakeTraceFileStore {
  const files = new Map<string, { name: string; bytes: Uint8Array }>();

  const store: FakeTraceFileStore = {
    pickedUrls: [],
    sharedFiles: [],
    openFileCount: 0,
    freeByteCount: Infinity,
    beforeAccess: () => undefined,
    onShare: () => undefined,
    addFile(name, content) {
      const url = `file:///${files.size}/${encodeURIComponent(name)}`;
      files.set(url, { name, bytes: typeof content === "string" ? new TextEncoder().encode(content) : content });
      return url;
    },
    pickFiles: async () => store.pickedUrls.splice(0),
    getByteCount: (url) => files.get(url)?.bytes.length ?? 0,
    discardUnopenedFile: (url) => void files.delete(url),
    async openFile(url) {
      const file = files.get(url);
      if (!file) throw new Error(`no file has url ${url}`);
      store.openFileCount += 1;
      return {
        name: file.name,
        byteCount: file.bytes.length,
        async readBytes(offset, length) {
          await store.beforeAccess(offset);
          return file.bytes.subarray(offset, offset + length);
        },
        close: () => void (store.openFileCount -= 1),
      };
    },
    createExportFile(name, type) {
      const chunks: Uint8Array[] = [];
      let byteCount = 0;
      store.openFileCount += 1;
      return {
        async appendBytes(bytes) {
          await store.beforeAccess(byteCount);
          byteCount += bytes.length;
          if (byteCount > store.freeByteCount) throw new Error("ENOSPC (No space left on device)");
          chunks.push(bytes.slice());
        },
        async share() {
          const sharedFile = {
            name,
            type,
            // A phone never joins the chunks, so a benchmark must not count that as part of the export.
            get bytes() {
              return concatenateBytes(chunks);
            },
          };
          store.openFileCount -= 1;
          await store.onShare(sharedFile);
          store.sharedFiles.push(sharedFile);
        },
        discard: () => void (store.openFileCount -= 1),
      };
    },
    deleteTemporaryFiles: () => void store.sharedFiles.splice(0),
  };
  return store;
}
