import { readFileSync } from "node:fs";
import { requireNativeModule } from "expo";
import { decompressGzip } from "../decompress-gzip";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const decompressAsync = jest.fn(async () => Uint8Array.of(7));

beforeEach(() => jest.mocked(requireNativeModule).mockReturnValue({ decompressAsync }));

it("passes the data and the limit to the native module", async () => {
  await decompressGzip(Uint8Array.of(1, 2), 100);

  expect(decompressAsync).toHaveBeenCalledWith(Uint8Array.of(1, 2), 100);
});

it.each(["ios/TaivalGzipModule.swift", "android/src/main/java/app/taival/gzip/TaivalGzipModule.kt"])(
  "requires the module by the name that %s declares",
  async (filePath) => {
    const declaredName = /Name\("(\w+)"\)/.exec(readFileSync(`modules/taival-gzip/${filePath}`, "utf8"))?.[1];

    await decompressGzip(Uint8Array.of(1, 2), 100);

    expect(requireNativeModule).toHaveBeenCalledWith(declaredName);
  },
);
