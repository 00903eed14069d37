// Hermes's own TextDecoder has no multi-byte Asian encodings.
import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { ImportError } from "./import-error";

/** The Encoding Standard's name for the encodings that it withdrew, such as ISO-2022-KR. */
const WITHDRAWN_ENCODING = "replacement";
const TAG_END_BYTE = ">".charCodeAt(0);

function detectEncoding(firstBytes: Uint8Array): string {
  // Past the XML declaration, the sniffer would search for an HTML meta tag, which slows a zip of short entries.
  const tagEndIndex = firstBytes.indexOf(TAG_END_BYTE);
  const firstTagBytes = tagEndIndex === -1 ? firstBytes : firstBytes.subarray(0, tagEndIndex);
  const encoding = getEncoding(firstTagBytes, { defaultEncoding: "utf-8" });
  if (encoding === WITHDRAWN_ENCODING) throw new ImportError("malformed", "the declared encoding has no decoder");
  return encoding;
}

/**
 * Returns a function to call with each consecutive slice of a file. It decodes the encoding that the byte order mark or
 * the XML declaration in the first slice names.
 */
export function createTextDecoder(): (bytes: Uint8Array) => string {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return (bytes) => {
    decoder ??= new TextDecoder(detectEncoding(bytes));
    return decoder.decode(bytes, { stream: true });
  };
}
