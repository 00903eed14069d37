import { isZip } from "@/domain/gpx/zip-directory";
import type { ImportFile } from "@/ports/trace-file-store";
import { type ByteStream, readRange, splitBytes, streamRange } from "./file-reader";
import type { Transfer } from "./transfer";
import { listGpxEntries, streamZipEntry, verifyChecksum } from "./zip-reader";

/** What is parsed and measured between two yields. */
const SLICE_BYTES = 8 * 1024;

export interface GpxDocument {
  path: string;
  streamSlices: () => ByteStream;
  /** Quicker for a zip's entry, whose checksum it does not compute. */
  streamUnverifiedSlices: () => ByteStream;
}

export type WaypointLimit = "waypointCount" | "zipWaypointCount";

export interface FileContent {
  documents: GpxDocument[];
  /** Of all the documents, uncompressed. */
  byteCount: number;
  waypointLimit: WaypointLimit;
}

async function* splitStream(stream: ByteStream): ByteStream {
  for await (const bytes of stream) {
    for (const slice of splitBytes(bytes, SLICE_BYTES)) yield slice;
  }
}

/** The GPX entries of a zip, or else the file itself. */
export async function listDocuments(file: ImportFile, transfer: Transfer): Promise<FileContent> {
  if (!isZip(await readRange(file, 0, 2))) {
    const streamSlices = () => splitStream(streamRange(file, 0, file.byteCount));
    const document = { path: file.name, streamSlices, streamUnverifiedSlices: streamSlices };
    return { documents: [document], byteCount: file.byteCount, waypointLimit: "waypointCount" };
  }

  const { entries, unzippedByteCount } = await listGpxEntries(file, transfer);
  const documents = entries.map((entry): GpxDocument => ({
    path: entry.path,
    streamSlices: () => verifyChecksum(entry, splitStream(streamZipEntry(file, entry))),
    streamUnverifiedSlices: () => splitStream(streamZipEntry(file, entry)),
  }));
  return { documents, byteCount: unzippedByteCount, waypointLimit: "zipWaypointCount" };
}
