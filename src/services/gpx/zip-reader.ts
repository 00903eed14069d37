import { buf as updateCrc } from "crc-32";
import { Inflate } from "pako";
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
import { type ByteStream, readRange, splitBytes, streamRange } from "./file-reader";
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

/** pako inflates almost twice as fast as fflate on Hermes. */
async function* inflateStream(deflatedStream: ByteStream): ByteStream {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate({ raw: true });
  inflater.onData = (chunk) => inflatedChunks.push(chunk);

  for await (const bytes of deflatedStream) {
    for (const slice of splitBytes(bytes, INFLATE_SLICE_BYTES)) {
      if (!inflater.push(slice)) throw createDamagedZipError(`inflating failed: ${inflater.msg}`);
      for (const chunk of inflatedChunks.splice(0)) yield chunk;
    }
  }
}

/** The entry's content. Rejects once that exceeds the declared size, but does not verify its checksum. */
export async function* streamZipEntry(file: ImportFile, entry: ZipEntry): ByteStream {
  const dataOffset = getDataOffset(entry, await readRange(file, entry.headerOffset, LOCAL_HEADER_SIZE));
  const dataStream = streamRange(file, dataOffset, entry.compressedByteCount);
  let byteCount = 0;
  for await (const bytes of entry.isDeflated ? inflateStream(dataStream) : dataStream) {
    byteCount += bytes.length;
    if (byteCount > entry.byteCount) throw createDamagedZipError(`${entry.path} exceeds ${entry.byteCount} bytes`);
    yield bytes;
  }
}

/** Passes `contentStream` through, and rejects at its end if its checksum is not the one that `entry` declares. */
export async function* verifyChecksum(entry: ZipEntry, contentStream: ByteStream): ByteStream {
  let crc = 0;
  for await (const bytes of contentStream) {
    crc = updateCrc(bytes, crc) >>> 0;
    yield bytes;
  }
  if (crc !== entry.crc) {
    throw createDamagedZipError(`the CRC-32 of ${entry.path} must be ${entry.crc}, received ${crc}`);
  }
}
