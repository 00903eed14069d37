import { getEncoding } from "encoding-sniffer/sniffer";
import { ImportError } from "./import-error";

/** A decoder for the encoding that the byte order mark or the XML declaration in `firstBytes` names. */
export function createTextDecoder(firstBytes: Uint8Array): TextDecoder {
  const encoding = getEncoding(firstBytes, { defaultEncoding: "utf-8" });
  try {
    return new TextDecoder(encoding);
  } catch {
    // Hermes has no multi-byte Asian encodings.
    throw new ImportError("unsupportedEncoding", `TextDecoder does not support encoding ${encoding}`, encoding);
  }
}
