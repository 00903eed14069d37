import { ungzip } from "pako";
import { isGzip } from "@/utils/gzip";

export function decompressTile(data: Uint8Array): Uint8Array {
  return isGzip(data) ? ungzip(data) : data;
}
