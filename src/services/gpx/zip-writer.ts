import { buf as updateCrc } from "crc-32";
import { Deflate, type DeflateOptions } from "fflate";
import { assertWithinBackupLimit } from "@/domain/gpx/backup-limits";
import { BYTES_PER_GB } from "@/domain/gpx/import-error";
import {
  encodeDataDescriptor,
  encodeDirectoryHeader,
  encodeEndRecord,
  encodeLocalHeader,
  getDosTime,
  type WrittenZipEntry,
} from "@/domain/gpx/zip-records";
import { concatenateBytes } from "@/utils/bytes";
import { type ByteSink, splitBytes } from "./file-reader";
import type { Transfer } from "./transfer";

/** Deflating costs 400 KB of tables for each entry, and would save less than a file system block in one this short. */
const MAX_STORED_BYTES = 4096;
const DIRECTORY_HEADERS_PER_WRITE = 100;
const DEFLATE_SLICE_BYTES = 8 * 1024;
/**
 * The fastest level, with a 128 KB hash table in place of the default 2 MB for each entry. Without a dictionary, even an
 * empty one, fflate buffers an entry's first 96 KB and compresses them in one call.
 */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4, dictionary: new Uint8Array() };

interface DeflatedEntryWriter {
  write: ByteSink;
  end: () => Promise<void>;
}

interface ZipWriter {
  addEntry: (path: string, writeContent: (sink: ByteSink) => Promise<void>) => Promise<void>;
  end: () => Promise<void>;
}

/** Its functions reject with `BackupLimitError` as soon as the zip exceeds a size limit. */
export function createZipWriter(sink: ByteSink, transfer: Transfer, timeMs: number): ZipWriter {
  const dosTime = getDosTime(timeMs);
  const entries: WrittenZipEntry[] = [];
  let writtenByteCount = 0;
  let unzippedByteCount = 0;

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    writtenByteCount += bytes.length;
    assertWithinBackupLimit("fileSizeGB", writtenByteCount / BYTES_PER_GB);
    if (bytes.length > 0) await sink(bytes);
  }

  function startEntry(path: string, isDeflated: boolean): WrittenZipEntry {
    const entry = { path, isDeflated, headerOffset: writtenByteCount, crc: 0, byteCount: 0, compressedByteCount: 0 };
    entries.push(entry);
    return entry;
  }

  function measureContent(entry: WrittenZipEntry, bytes: Uint8Array): void {
    entry.crc = updateCrc(bytes, entry.crc) >>> 0;
    entry.byteCount += bytes.length;
    unzippedByteCount += bytes.length;
    assertWithinBackupLimit("entrySizeGB", entry.byteCount / BYTES_PER_GB, entry.path);
    assertWithinBackupLimit("unzippedSizeGB", unzippedByteCount / BYTES_PER_GB);
  }

  function writeStoredEntry(path: string, bytes: Uint8Array): Promise<void> {
    const entry = startEntry(path, false);
    measureContent(entry, bytes);
    entry.compressedByteCount = bytes.length;
    return writeBytes(concatenateBytes([encodeLocalHeader(entry, dosTime), bytes]));
  }

  async function startDeflatedEntry(path: string): Promise<DeflatedEntryWriter> {
    const entry = startEntry(path, true);
    const deflatedChunks: Uint8Array[] = [];
    const deflater = new Deflate(DEFLATE_OPTIONS, (bytes) => deflatedChunks.push(bytes));

    async function deflateSlice(slice: Uint8Array, isLast = false): Promise<void> {
      await transfer.yieldOrAbort();
      measureContent(entry, slice);
      deflater.push(slice, isLast);
      for (const bytes of deflatedChunks.splice(0)) {
        entry.compressedByteCount += bytes.length;
        await writeBytes(bytes);
      }
    }

    await writeBytes(encodeLocalHeader(entry, dosTime));
    return {
      async write(bytes) {
        for (const slice of splitBytes(bytes, DEFLATE_SLICE_BYTES)) await deflateSlice(slice);
      },
      async end() {
        await deflateSlice(new Uint8Array(), true);
        await writeBytes(encodeDataDescriptor(entry));
      },
    };
  }

  return {
    async addEntry(path, writeContent) {
      const bufferedChunks: Uint8Array[] = [];
      let byteCount = 0;
      let deflatedEntry: DeflatedEntryWriter | undefined;
      await writeContent(async (bytes) => {
        bufferedChunks.push(bytes);
        byteCount += bytes.length;
        if (byteCount <= MAX_STORED_BYTES) return;
        deflatedEntry ??= await startDeflatedEntry(path);
        for (const chunk of bufferedChunks.splice(0)) await deflatedEntry.write(chunk);
      });
      if (deflatedEntry) await deflatedEntry.end();
      else await writeStoredEntry(path, concatenateBytes(bufferedChunks));
    },
    async end() {
      const offset = writtenByteCount;
      for (let index = 0; index < entries.length; index += DIRECTORY_HEADERS_PER_WRITE) {
        await transfer.yieldOrAbort();
        const batch = entries.slice(index, index + DIRECTORY_HEADERS_PER_WRITE);
        await writeBytes(concatenateBytes(batch.map((entry) => encodeDirectoryHeader(entry, dosTime))));
      }
      await writeBytes(encodeEndRecord({ entryCount: entries.length, byteCount: writtenByteCount - offset, offset }));
    },
  };
}
