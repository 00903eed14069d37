import { strFromU8 } from "fflate";
import { assertWithinLimit, ImportError } from "./import-error";
import {
  DEFLATE_METHOD,
  DIRECTORY_HEADER_SIGNATURE,
  ENCRYPTED_FLAG,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  STORED_METHOD,
  ZIP64_END_RECORD_SIGNATURE,
} from "./zip-format";

// fflate's `Unzip` ignores the central directory. It finds the end of an entry by searching the compressed bytes for
// a signature, which they contain by chance once in 1.4 GB, and it accepts a zip that is cut off between two entries.

export const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
/** With its locator, which lies between it and the end record. */
const ZIP64_END_RECORD_SIZE = 56 + 20;
const MAX_COMMENT_SIZE = 0xffff;
export const MAX_TAIL_SIZE = ZIP64_END_RECORD_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE;
const MAX_DIRECTORY_SIZE = 32e6;

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  path: string;
  /** False for an encrypted entry, and for compression methods other than Deflate. */
  isSupported: boolean;
  isDeflated: boolean;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

export interface DirectoryLocation {
  entryCount: number;
  byteCount: number;
  offset: number;
}

export function createDamagedZipError(message: string): ImportError {
  return new ImportError("damagedZip", message);
}

/** Returns a function that reads a little-endian unsigned integer of `size` bytes. */
function createFieldReader(bytes: Uint8Array, recordOffset: number) {
  return (fieldOffset: number, size: number): number => {
    let value = 0;
    for (let index = size - 1; index >= 0; index -= 1) {
      const byte = bytes[recordOffset + fieldOffset + index];
      if (byte === undefined) throw createDamagedZipError(`the record at offset ${recordOffset} is incomplete`);
      value = value * 256 + byte;
    }
    return value;
  };
}

/** Every zip record starts with "PK", which no XML document does. */
export function isZip(firstBytes: Uint8Array): boolean {
  return firstBytes[0] === 0x50 && firstBytes[1] === 0x4b;
}

function findEndRecord(tail: Uint8Array): number {
  const readField = createFieldReader(tail, 0);
  for (let offset = tail.length - END_RECORD_SIZE; offset >= 0; offset -= 1) {
    if (readField(offset, 4) === END_RECORD_SIGNATURE) return offset;
  }
  throw new ImportError("truncated", "the zip has no end of central directory record");
}

/** `tail` is the last `MAX_TAIL_SIZE` bytes of the zip. */
export function locateDirectory(tail: Uint8Array): DirectoryLocation {
  const endOffset = findEndRecord(tail);
  const readField = createFieldReader(tail, endOffset);
  const readZip64Field = createFieldReader(tail, endOffset - ZIP64_END_RECORD_SIZE);
  const isZip64 = endOffset >= ZIP64_END_RECORD_SIZE && readZip64Field(0, 4) === ZIP64_END_RECORD_SIGNATURE;
  const location = isZip64
    ? { entryCount: readZip64Field(32, 8), byteCount: readZip64Field(40, 8), offset: readZip64Field(48, 8) }
    : { entryCount: readField(10, 2), byteCount: readField(12, 4), offset: readField(16, 4) };

  assertWithinLimit("zipEntryCount", location.entryCount);
  if (location.byteCount > MAX_DIRECTORY_SIZE) {
    throw createDamagedZipError(`directory size must be at most ${MAX_DIRECTORY_SIZE}, received ${location.byteCount}`);
  }
  return location;
}

/** Returns a function that replaces each placeholder with the next value of the Zip64 field among `extraFields`. */
function createZip64Resolver(extraFields: Uint8Array): (value: number) => number {
  const readField = createFieldReader(extraFields, 0);
  let valueIndex = 0;
  return (value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    let offset = 0;
    while (readField(offset, 2) !== ZIP64_EXTRA_FIELD_ID) offset += 4 + readField(offset + 2, 2);
    return readField(offset + 4 + 8 * valueIndex++, 8);
  };
}

export function parseDirectoryEntry(directory: Uint8Array, offset: number): { entry: ZipEntry; nextOffset: number } {
  const readField = createFieldReader(directory, offset);
  if (readField(0, 4) !== DIRECTORY_HEADER_SIGNATURE) throw createDamagedZipError(`no entry at offset ${offset}`);

  const pathOffset = offset + DIRECTORY_HEADER_SIZE;
  const extraOffset = pathOffset + readField(28, 2);
  const commentOffset = extraOffset + readField(30, 2);
  const resolveZip64 = createZip64Resolver(directory.subarray(extraOffset, commentOffset));
  const method = readField(10, 2);
  const entry = {
    path: strFromU8(directory.subarray(pathOffset, extraOffset)),
    isSupported: (readField(8, 2) & ENCRYPTED_FLAG) === 0 && (method === STORED_METHOD || method === DEFLATE_METHOD),
    isDeflated: method === DEFLATE_METHOD,
    crc: readField(16, 4),
    byteCount: resolveZip64(readField(24, 4)),
    compressedByteCount: resolveZip64(readField(20, 4)),
    headerOffset: resolveZip64(readField(42, 4)),
  };
  return { entry, nextOffset: commentOffset + readField(32, 2) };
}

/** `header` is the `LOCAL_HEADER_SIZE` bytes at `entry.headerOffset`. */
export function getDataOffset(entry: ZipEntry, header: Uint8Array): number {
  const readField = createFieldReader(header, 0);
  if (readField(0, 4) !== LOCAL_HEADER_SIGNATURE) throw createDamagedZipError(`no local header for ${entry.path}`);
  return entry.headerOffset + LOCAL_HEADER_SIZE + readField(26, 2) + readField(28, 2);
}
