import { ImportError } from "@/domain/gpx/import-error";
import type { ImportFile } from "@/ports/trace-file-store";

/** Bytes per native call. */
const READ_SIZE = 256 * 1024;

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export function createUnreadableError(cause: unknown): ImportError {
  return new ImportError("unreadable", `the file cannot be read: ${String(cause)}`);
}

export async function forEachSlice(bytes: Uint8Array, sliceSize: number, sink: ByteSink): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += sliceSize) {
    await sink(bytes.subarray(offset, offset + sliceSize));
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
  for (let readOffset = offset; readOffset < endOffset; readOffset += READ_SIZE) {
    await sink(await readRange(file, readOffset, Math.min(READ_SIZE, endOffset - readOffset)));
  }
}
