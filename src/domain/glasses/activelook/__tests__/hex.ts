export function formatHex(bytes: number[] | Uint8Array): string {
  return Buffer.from(bytes).toString("hex").toUpperCase();
}

export function parseHex(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text, "hex"));
}
