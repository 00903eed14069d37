import { isZip } from "@/domain/gpx/zip-directory";
import type { ImportFile } from "@/ports/trace-file-store";
import { type ByteSink, forEachSlice, readRange, streamRange } from "./file-reader";
import type { Transfer } from "./transfer";
import { listGpxEntries, streamZipEntry } from "./zip-reader";

/** What is parsed and measured between two yields. */
const SLICE_BYTES = 8 * 1024;

export interface GpxDocument {
  path: string;
  /** Passes the document to `sink` in short slices. It can be called again. */
  streamBytes: (sink: ByteSink) => Promise<void>;
}

export type WaypointLimit = "waypointCount" | "zipWaypointCount";

interface FileContent {
  documents: GpxDocument[];
  /** Of all the documents, uncompressed. */
  byteCount: number;
  waypointLimit: WaypointLimit;
}

/** The GPX entries of a zip, or else the file itself. */
export async function listDocuments(file: ImportFile, transfer: Transfer): Promise<FileContent> {
  if (!isZip(await readRange(file, 0, 2))) {
    const document: GpxDocument = {
      path: file.name,
      streamBytes: (sink) => streamRange(file, 0, file.byteCount, (bytes) => forEachSlice(bytes, SLICE_BYTES, sink)),
    };
    return { documents: [document], byteCount: file.byteCount, waypointLimit: "waypointCount" };
  }

  const { entries, unzippedByteCount } = await listGpxEntries(file, transfer);
  const documents = entries.map((entry): GpxDocument => ({
    path: entry.path,
    streamBytes: (sink) => streamZipEntry(file, entry, SLICE_BYTES, sink),
  }));
  return { documents, byteCount: unzippedByteCount, waypointLimit: "zipWaypointCount" };
}
