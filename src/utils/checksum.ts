import { ZipPassThrough } from "fflate";

interface Checksum {
  addBytes: (bytes: Uint8Array) => void;
  getByteCount: () => number;
  /** The unsigned CRC-32 of all bytes added. */
  finishCrc: () => number;
}

/** The length and CRC-32 of a stream, which both zip and gzip store. */
export function createChecksum(): Checksum {
  // fflate offers its CRC-32 only through this class.
  const entry = new ZipPassThrough("");
  entry.ondata = () => undefined;

  return {
    addBytes: (bytes) => entry.push(bytes),
    getByteCount: () => entry.size,
    finishCrc() {
      entry.push(new Uint8Array(), true);
      return entry.crc >>> 0;
    },
  };
}
