export function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: readonly number[]): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
