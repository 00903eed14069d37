import { gunzipSync, gzipSync } from "node:zlib";
import { range } from "d3-array";
import { fromGeojsonVt } from "vt-pbf";
import { storeFirstLayer } from "../../../../../scripts/region/store-routing-layers";
import { readRoutingLayer } from "../read-routing-layer";

/** Enough for each layer to span several inflate chunks and stored blocks. */
const FEATURE_COUNT = 8000;

function createStoredTile(layerNames: string[]): Uint8Array {
  const features = range(FEATURE_COUNT).map((index) => ({ type: 1, geometry: [[index, index]], tags: {} }));
  const layers = Object.fromEntries(layerNames.map((name) => [name, { features }]));
  return gzipSync(fromGeojsonVt(layers));
}

const yieldOrAbort = async () => {};

it("finds the layer after other layers", async () => {
  const layer = await readRoutingLayer(createStoredTile(["water", "building", "routing"]), yieldOrAbort);

  expect(layer).toMatchObject({ name: "routing", length: FEATURE_COUNT });
});

it("does not need the bytes that follow the layer", async () => {
  const storedTile = createStoredTile(["routing", "water", "building"]);

  const layer = await readRoutingLayer(storedTile.subarray(0, storedTile.length / 2), yieldOrAbort);

  expect(layer).toHaveLength(FEATURE_COUNT);
});

it("returns null for a tile without the layer", async () => {
  expect(await readRoutingLayer(createStoredTile(["water"]), yieldOrAbort)).toBeNull();
});

describe("a tile whose first layer is stored uncompressed", () => {
  const tileBytes = gunzipSync(createStoredTile(["routing", "water"]));

  it("is still valid gzip for the map", () => {
    expect(gunzipSync(storeFirstLayer(tileBytes)).equals(tileBytes)).toBe(true);
  });

  it("is read without inflating or yielding", async () => {
    const yieldOrAbortSpy = jest.fn(yieldOrAbort);

    expect(await readRoutingLayer(storeFirstLayer(tileBytes), yieldOrAbortSpy)).toHaveLength(FEATURE_COUNT);
    expect(yieldOrAbortSpy).not.toHaveBeenCalled();
  });
});
