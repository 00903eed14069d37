import { type NativeModule, requireNativeModule } from "expo";

/** The local module in modules/taival-gzip. */
declare class TaivalGzipModule extends NativeModule {
  decompressAsync(data: Uint8Array, maxByteCount: number): Promise<Uint8Array>;
}

/** Runs the system's zlib off the JS thread. In JavaScript, this would be most of the cost of an import. */
export function decompressGzip(data: Uint8Array, maxByteCount: number): Promise<Uint8Array> {
  return requireNativeModule<TaivalGzipModule>("TaivalGzip").decompressAsync(data, maxByteCount);
}
