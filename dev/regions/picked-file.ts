import type { PickedRegionFile } from "@/ports/region-file-store";

export function createPickedFile(name: string, bytes: Uint8Array): PickedRegionFile {
  let offset = 0;
  return {
    name,
    sizeBytes: bytes.length,
    async readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
    close() {},
  };
}
