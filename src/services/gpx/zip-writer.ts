import { type DeflateOptions, Zip, ZipDeflate } from "fflate";
import { type ByteSink, forEachSlice } from "./file-reader";
import type { Transfer } from "./transfer";

const DEFLATE_SLICE_SIZE = 8 * 1024;
/**
 * The fastest level, with a 128 KB hash table in place of the default 2 MB for each entry. Without a dictionary, even an
 * empty one, fflate buffers an entry's first 96 KB and compresses them in one call.
 */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4, dictionary: new Uint8Array() };

interface ZipWriter {
  addEntry: (path: string, writeContent: (sink: ByteSink) => Promise<void>) => Promise<void>;
  end: () => Promise<void>;
}

export function createZipWriter(sink: ByteSink, transfer: Transfer): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) pendingChunks.push(bytes);
  });

  async function flushChunks(): Promise<void> {
    for (const bytes of pendingChunks.splice(0)) await sink(bytes);
  }

  return {
    async addEntry(path, writeContent) {
      const entry = new ZipDeflate(path, DEFLATE_OPTIONS);

      async function deflateSlice(slice: Uint8Array): Promise<void> {
        await transfer.yieldOrAbort();
        entry.push(slice);
        await flushChunks();
      }

      zip.add(entry);
      await writeContent((bytes) => forEachSlice(bytes, DEFLATE_SLICE_SIZE, deflateSlice));
      entry.push(new Uint8Array(), true);
    },
    async end() {
      zip.end();
      await flushChunks();
    },
  };
}
