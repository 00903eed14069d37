import { gunzipSync, gzipSync } from "node:zlib";
import { range } from "d3-array";
import { createVectorTiles, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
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

it("calls yieldIfDue while it decompresses a large tile", async () => {
  const points = range(3000).map((index) => ({
    layerName: "poi",
    lat: 1,
    lon: 1,
    properties: { name: `Hut ${index}` },
  }));
  const yieldIfDue = jest.fn(async () => {});

  for (const { data } of createVectorTiles(points)) await verifyVectorTile(gzipSync(data, { level: 0 }), yieldIfDue);

  expect(yieldIfDue.mock.calls.length).toBeGreaterThan(3);
});
