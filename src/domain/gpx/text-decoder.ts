// Hermes's own TextDecoder has no multi-byte Asian encodings.
import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { ImportError } from "./import-error";

/** The Encoding Standard's name for the encodings that it withdrew, such as ISO-2022-KR. */
const WITHDRAWN_ENCODING = "replacement";

/**
 * Returns a function to call with each consecutive slice of a file. It decodes the encoding that the byte order mark or
 * the XML declaration in `firstBytes` names.
 */
export function createTextDecoder(firstBytes: Uint8Array): (bytes: Uint8Array) => string {
  const encoding = getEncoding(firstBytes, { defaultEncoding: "utf-8" });
  if (encoding === WITHDRAWN_ENCODING) throw new ImportError("malformed", "the declared encoding has no decoder");
  const decoder = new TextDecoder(encoding);
  return (bytes) => decoder.decode(bytes, { stream: true });
}
