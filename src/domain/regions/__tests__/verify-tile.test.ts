import { gunzipSync, gzipSync } from "node:zlib";
import { range } from "d3-array";
import { VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import { fc } from "@test/seeded-properties";
import { MAX_TILE_BYTES } from "../region-limits";
import { verifyTile } from "../verify-tile";

const COMPRESSED_TILE_DATA = Uint8Array.from(gzipSync(VECTOR_TILE_DATA));

function verifyVectorTile(data: Uint8Array, yieldIfDue = async () => {}) {
  return verifyTile(data, "vector", yieldIfDue);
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
  const data = Buffer.concat([COMPRESSED_TILE_DATA, COMPRESSED_TILE_DATA]);

  await expect(verifyVectorTile(data)).rejects.toMatchObject({ failure: "damaged" });
});

it("calls yieldIfDue for each 64 kB that a small tile decompresses to", async () => {
  const bytes = Buffer.concat(Array<Uint8Array>(20_000).fill(VECTOR_TILE_DATA));
  const yieldIfDue = jest.fn(async () => {});

  await verifyVectorTile(gzipSync(bytes), yieldIfDue);

  expect(yieldIfDue.mock.calls.length).toBeGreaterThan(bytes.length / 65_536);
});

it("calls yieldIfDue for an uncompressed tile, as a download stores it", async () => {
  const yieldIfDue = jest.fn(async () => {});

  await verifyVectorTile(VECTOR_TILE_DATA, yieldIfDue);

  expect(yieldIfDue).toHaveBeenCalled();
});
