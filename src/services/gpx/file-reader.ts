import { ImportError } from "@/domain/gpx/import-error";
import type { ImportFile } from "@/ports/trace-file-store";

const BYTES_PER_NATIVE_READ = 256 * 1024;

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export function createUnreadableError(cause: unknown): ImportError {
  return new ImportError("unreadable", `the file cannot be read: ${String(cause)}`);
}

export async function forEachSlice(bytes: Uint8Array, sliceByteCount: number, sink: ByteSink): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += sliceByteCount) {
    await sink(bytes.subarray(offset, offset + sliceByteCount));
  }
}

export async function readRange(file: ImportFile, offset: number, length: number): Promise<Uint8Array> {
  try {
    return await file.readBytes(offset, length);
  } catch (error) {
    throw createUnreadableError(error);
  }
}

export async function streamRange(file: ImportFile, offset: number, length: number, sink: ByteSink): Promise<void> {
  const endOffset = Math.min(offset + length, file.byteCount);
  for (let readOffset = offset; readOffset < endOffset; readOffset += BYTES_PER_NATIVE_READ) {
    await sink(await readRange(file, readOffset, Math.min(BYTES_PER_NATIVE_READ, endOffset - readOffset)));
  }
}
