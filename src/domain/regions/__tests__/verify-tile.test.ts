import { gunzipSync, gzipSync } from "node:zlib";
import { range } from "d3-array";
import { decompressGzip } from "@dev/regions/fake-gzip";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { fc } from "@test/seeded-properties";
import { MAX_TILE_BYTES } from "../region-limits";
import { verifyTile } from "../verify-tile";

const COMPRESSED_TILE_DATA = Uint8Array.from(gzipSync(VECTOR_TILE_DATA));

function verifyVectorTile(data: Uint8Array) {
  return verifyTile(data, "vector", decompressGzip);
}

function isAcceptedByZlib(data: Uint8Array): boolean {
  try {
    gunzipSync(data);
    return true;
  } catch {
    return false;
  }
}

it.each([
  ["a compressed", COMPRESSED_TILE_DATA],
  ["an uncompressed", VECTOR_TILE_DATA],
])("decodes %s vector tile", async (_description, data) => {
  expect((await verifyVectorTile(data))?.layers).toHaveProperty("mountain_peak");
});

it("accepts the compressed empty tile that tilemaker writes", async () => {
  expect((await verifyVectorTile(gzipSync("")))?.layers).toEqual({});
});

it("rejects every single-bit error that zlib, which MapLibre uses, would throw on", async () => {
  const corruptTiles = range(COMPRESSED_TILE_DATA.length * 8)
    .map((bitIndex) =>
      COMPRESSED_TILE_DATA.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex % 8)) : byte)),
    )
    .filter((data) => !isAcceptedByZlib(data));

  const results = await Promise.allSettled(corruptTiles.map((data) => verifyVectorTile(data)));

  expect(new Set(results.map((result) => result.status))).toEqual(new Set(["rejected"]));
});

it.each([
  ["a compressed", COMPRESSED_TILE_DATA],
  ["an uncompressed", VECTOR_TILE_DATA],
])("rejects %s tile that is truncated", async (_description, data) => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: data.length - 1 }), async (length) => {
      await expect(verifyVectorTile(data.slice(0, length))).rejects.toMatchObject({ failure: "damaged" });
    }),
  );
});

it("rejects a small tile that decompresses beyond the size limit", async () => {
  await expect(verifyVectorTile(gzipSync(new Uint8Array(MAX_TILE_BYTES + 1)))).rejects.toMatchObject({
    failure: "tileTooLarge",
  });
});

it("rejects a tile in two gzip streams, of which MapLibre would read only the first", async () => {
  const data = Buffer.concat([gzipSync(VECTOR_TILE_DATA.subarray(0, 10)), gzipSync(VECTOR_TILE_DATA.subarray(10))]);
  const decompressAllStreams = async () => gunzipSync(data);

  await expect(verifyTile(data, "vector", decompressAllStreams)).rejects.toMatchObject({ failure: "damaged" });
});
