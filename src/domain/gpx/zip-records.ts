import { concatenateBytes } from "@/utils/bytes";
import { clamp } from "@/utils/clamp";
import type { DirectoryLocation, ZipEntry } from "./zip-directory";
import {
  DATA_DESCRIPTOR_FLAG,
  DATA_DESCRIPTOR_SIGNATURE,
  DEFLATE_METHOD,
  DIRECTORY_HEADER_SIGNATURE,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  STORED_METHOD,
  UTF8_PATH_FLAG,
} from "./zip-format";

// fflate's `Zip` encodes the whole directory in one call, which blocks Hermes for over 50 ms from about 2,000 entries.

/** 2.0, which introduced Deflate. */
const ZIP_VERSION = 20;
/** Info-ZIP's unzip ignores `UTF8_PATH_FLAG` in a zip whose host system is DOS. */
const UNIX_HOST = 0x0300;
const REGULAR_FILE_MODE = 0o100644;
const DOS_EPOCH_YEAR = 1980;
const MAX_DOS_YEAR_OFFSET = 127;

export type WrittenZipEntry = Omit<ZipEntry, "isSupported">;

/** Little-endian unsigned integers, in the order in which they are written. */
type Fields = Record<string, [size: 2 | 4, value: number]>;

/** Throws for a value that would need Zip64. */
function encodeFields(fields: Fields): Uint8Array {
  const bytes: number[] = [];
  for (const [name, [size, value]] of Object.entries(fields)) {
    const limit = 256 ** size - 1;
    if (value >= limit) throw new RangeError(`${name} must be less than ${limit}, received ${value}`);
    for (let index = 0; index < size; index += 1) bytes.push((value >>> (8 * index)) & 0xff);
  }
  return Uint8Array.from(bytes);
}

/** Local time, to two seconds. */
export function getDosTime(timeMs: number): number {
  const time = new Date(timeMs);
  const yearOffset = clamp(time.getFullYear() - DOS_EPOCH_YEAR, 0, MAX_DOS_YEAR_OFFSET);
  const dateBits = (yearOffset << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  const timeBits = (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1);
  return dateBits * 0x10000 + timeBits;
}

function getContentFields({ crc, compressedByteCount, byteCount }: WrittenZipEntry): Fields {
  return { crc: [4, crc], compressedByteCount: [4, compressedByteCount], byteCount: [4, byteCount] };
}

/** What the local header and the directory header have in common. */
function getHeaderFields(entry: WrittenZipEntry, dosTime: number, pathLength: number): Fields {
  return {
    requiredVersion: [2, ZIP_VERSION],
    flags: [2, UTF8_PATH_FLAG | (entry.isDeflated ? DATA_DESCRIPTOR_FLAG : 0)],
    method: [2, entry.isDeflated ? DEFLATE_METHOD : STORED_METHOD],
    modifiedAt: [4, dosTime],
    ...getContentFields(entry),
    pathLength: [2, pathLength],
    extraFieldLength: [2, 0],
  };
}

/** Precedes the entry's data, so a deflated entry's checksum and sizes are still 0. */
export function encodeLocalHeader(entry: WrittenZipEntry, dosTime: number): Uint8Array {
  const path = new TextEncoder().encode(entry.path);
  const fields: Fields = { signature: [4, LOCAL_HEADER_SIGNATURE], ...getHeaderFields(entry, dosTime, path.length) };
  return concatenateBytes([encodeFields(fields), path]);
}

/** Follows a deflated entry's data. */
export function encodeDataDescriptor(entry: WrittenZipEntry): Uint8Array {
  return encodeFields({ signature: [4, DATA_DESCRIPTOR_SIGNATURE], ...getContentFields(entry) });
}

export function encodeDirectoryHeader(entry: WrittenZipEntry, dosTime: number): Uint8Array {
  const path = new TextEncoder().encode(entry.path);
  const fields: Fields = {
    signature: [4, DIRECTORY_HEADER_SIGNATURE],
    writerVersion: [2, UNIX_HOST | ZIP_VERSION],
    ...getHeaderFields(entry, dosTime, path.length),
    commentLength: [2, 0],
    diskNumber: [2, 0],
    internalAttributes: [2, 0],
    externalAttributes: [4, REGULAR_FILE_MODE * 0x10000],
    headerOffset: [4, entry.headerOffset],
  };
  return concatenateBytes([encodeFields(fields), path]);
}

export function encodeEndRecord({ entryCount, byteCount, offset }: DirectoryLocation): Uint8Array {
  return encodeFields({
    signature: [4, END_RECORD_SIGNATURE],
    diskNumber: [2, 0],
    directoryDiskNumber: [2, 0],
    diskEntryCount: [2, entryCount],
    entryCount: [2, entryCount],
    directoryByteCount: [4, byteCount],
    directoryOffset: [4, offset],
    commentLength: [2, 0],
  });
}
