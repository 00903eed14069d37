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
import { type ByteSink, splitBytes } from "./file-reader";
import type { Transfer } from "./transfer";

const DEFLATE_SLICE_BYTES = 8 * 1024;
/**
 * The fastest level, with a 128 KB hash table in place of the default 2 MB for each entry. Without a dictionary, even an
 * empty one, fflate buffers an entry's first 96 KB and compresses them in one call.
 */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4, dictionary: new Uint8Array() };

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

  return {
    async addEntry(path, writeContent) {
      const entry = { path, headerOffset: writtenByteCount, crc: 0, byteCount: 0, compressedByteCount: 0 };
      const deflatedChunks: Uint8Array[] = [];
      const deflater = new Deflate(DEFLATE_OPTIONS, (bytes) => deflatedChunks.push(bytes));

      async function deflateSlice(slice: Uint8Array, isLast = false): Promise<void> {
        await transfer.yieldOrAbort();
        entry.crc = updateCrc(slice, entry.crc) >>> 0;
        entry.byteCount += slice.length;
        unzippedByteCount += slice.length;
        assertWithinBackupLimit("entrySizeGB", entry.byteCount / BYTES_PER_GB, path);
        assertWithinBackupLimit("unzippedSizeGB", unzippedByteCount / BYTES_PER_GB);
        deflater.push(slice, isLast);
        for (const bytes of deflatedChunks.splice(0)) {
          entry.compressedByteCount += bytes.length;
          await writeBytes(bytes);
        }
      }

      await writeBytes(encodeLocalHeader(entry, dosTime));
      await writeContent(async (bytes) => {
        for (const slice of splitBytes(bytes, DEFLATE_SLICE_BYTES)) await deflateSlice(slice);
      });
      await deflateSlice(new Uint8Array(), true);
      await writeBytes(encodeDataDescriptor(entry));
      entries.push(entry);
    },
    async end() {
      const offset = writtenByteCount;
      for (const entry of entries) {
        await transfer.yieldOrAbort();
        await writeBytes(encodeDirectoryHeader(entry, dosTime));
      }
      await writeBytes(encodeEndRecord({ entryCount: entries.length, byteCount: writtenByteCount - offset, offset }));
    },
  };
}
