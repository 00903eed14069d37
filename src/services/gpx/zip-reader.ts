import { buf as updateCrc } from "crc-32";
import { Inflate } from "fflate";
import { isGpxPath } from "@/domain/gpx/file-names";
import { assertWithinLimit, BYTES_PER_GB, ImportError } from "@/domain/gpx/import-error";
import {
  createDamagedZipError,
  getDataOffset,
  LOCAL_HEADER_SIZE,
  locateDirectory,
  MAX_TAIL_SIZE,
  parseDirectoryEntry,
  type ZipEntry,
} from "@/domain/gpx/zip-directory";
import type { ImportFile } from "@/ports/trace-file-store";
import { type ByteSink, forEachSlice, readRange, streamRange } from "./file-reader";
import type { Transfer } from "./transfer";

/** Deflate expands at most 1,032-fold, so this also bounds the time and memory that one slice can take. */
const INFLATE_SLICE_BYTES = 1024;
const ENTRIES_PER_SLICE = 200;

/** Reads only the zip's directory, so a zip that exceeds a limit is refused before anything is decompressed. */
export async function listGpxEntries(
  file: ImportFile,
  transfer: Transfer,
): Promise<{ entries: ZipEntry[]; unzippedByteCount: number }> {
  const tail = await readRange(file, Math.max(file.byteCount - MAX_TAIL_SIZE, 0), MAX_TAIL_SIZE);
  const location = locateDirectory(tail);
  const directory = await readRange(file, location.offset, location.byteCount);

  const entries: ZipEntry[] = [];
  let unzippedByteCount = 0;
  let offset = 0;
  for (let index = 0; index < location.entryCount; index += 1) {
    if (index % ENTRIES_PER_SLICE === 0) await transfer.yieldOrAbort();
    const { entry, nextOffset } = parseDirectoryEntry(directory, offset);
    offset = nextOffset;
    if (!isGpxPath(entry.path)) continue;
    if (!entry.isSupported) throw new ImportError("unsupportedZip", `${entry.path} is encrypted or not deflated`);
    unzippedByteCount += entry.byteCount;
    entries.push(entry);
  }
  assertWithinLimit("unzippedSizeGB", unzippedByteCount / BYTES_PER_GB);
  if (entries.length === 0) throw new ImportError("zipWithoutGpx", "the zip has no .gpx entry");
  return { entries, unzippedByteCount };
}

function createInflatingSink(sink: ByteSink): ByteSink {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => inflatedChunks.push(bytes));

  async function inflateSlice(slice: Uint8Array): Promise<void> {
    try {
      inflater.push(slice);
    } catch (error) {
      throw createDamagedZipError(`inflating failed: ${String(error)}`);
    }
    for (const bytes of inflatedChunks.splice(0)) await sink(bytes);
  }

  return (bytes) => forEachSlice(bytes, INFLATE_SLICE_BYTES, inflateSlice);
}

/** Passes the entry's content to `sink` in slices, and rejects if its size or checksum is not the declared one. */
export async function streamZipEntry(
  file: ImportFile,
  entry: ZipEntry,
  sliceByteCount: number,
  sink: ByteSink,
): Promise<void> {
  let crc = 0;
  let byteCount = 0;

  async function handleSlice(slice: Uint8Array): Promise<void> {
    crc = updateCrc(slice, crc) >>> 0;
    byteCount += slice.length;
    if (byteCount > entry.byteCount) throw createDamagedZipError(`${entry.path} exceeds ${entry.byteCount} bytes`);
    await sink(slice);
  }

  const dataOffset = getDataOffset(entry, await readRange(file, entry.headerOffset, LOCAL_HEADER_SIZE));
  const contentSink: ByteSink = (bytes) => forEachSlice(bytes, sliceByteCount, handleSlice);
  const dataSink = entry.isDeflated ? createInflatingSink(contentSink) : contentSink;
  await streamRange(file, dataOffset, entry.compressedByteCount, dataSink);

  if (crc !== entry.crc)
    throw createDamagedZipError(`the CRC-32 of ${entry.path} must be ${entry.crc}, received ${crc}`);
}
