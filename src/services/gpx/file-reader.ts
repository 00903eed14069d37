import { ImportError } from "@/domain/gpx/import-error";
import type { ImportFile } from "@/ports/trace-file-store";

const BYTES_PER_NATIVE_READ = 256 * 1024;

export type ByteSink = (bytes: Uint8Array) => Promise<void>;
export type ByteStream = AsyncIterable<Uint8Array>;

export function createUnreadableError(cause: unknown): ImportError {
  return new ImportError("unreadable", `the file cannot be read: ${String(cause)}`);
}

export function* splitBytes(bytes: Uint8Array, sliceByteCount: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += sliceByteCount) {
    yield bytes.subarray(offset, offset + sliceByteCount);
  }
}

export async function readRange(file: ImportFile, offset: number, length: number): Promise<Uint8Array> {
  try {
    return await file.readBytes(offset, length);
  } catch (error) {
    throw createUnreadableError(error);
  }
}

export async function* streamRange(file: ImportFile, offset: number, length: number): ByteStream {
  const endOffset = Math.min(offset + length, file.byteCount);
  for (let readOffset = offset; readOffset < endOffset; readOffset += BYTES_PER_NATIVE_READ) {
    yield await readRange(file, readOffset, Math.min(BYTES_PER_NATIVE_READ, endOffset - readOffset));
  }
}
