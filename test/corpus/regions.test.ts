import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pointToTileFraction } from "@mapbox/tilebelt";
import { range, sum } from "d3-array";
import { isPointInPolygon } from "geolib";
import type { Coordinates } from "@/domain/geo/coordinates";
import type { Region, TileAddress } from "@/domain/regions/region";
import { listTiles } from "@/domain/regions/tile-pyramid";
import { verifyTile } from "@/domain/regions/verify-tile";
import { decompressTile } from "@dev/regions/decompress-tile";
import { installRegionFile } from "@dev/regions/install-region-file";
import { createTileServer } from "@dev/regions/tile-server";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { buildRegion } from "../../scripts/region/region-builder";
import { getCorpusPath } from "./corpus-path";

const DETAIL_ZOOM = 14;
const TILE_EXTENT = 4096;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "taival-regions-"));
const outputPath = path.join(outputDirectory, "area.mbtiles");

let app: SimulatedApp;
let region: Region;

afterAll(() => rmSync(outputDirectory, { recursive: true }));

async function buildAndImport(inputPath: string, seaPolygonsPath?: string): Promise<void> {
  await buildRegion({ inputPath, outputPath, seaPolygonsPath });
  app = await launchApp({ settings: { tileSourceUrl: "https://tiles.test/tiles.json" } });
  region = await installRegionFile(app, outputPath);
}

async function readFeatures(layerName: string, address: TileAddress) {
  const data = await app.runtime.regions.readStoredTile(region, address);
  const layer = data ? (await verifyTile(data, "vector", async () => {}))?.layers[layerName] : null;
  return layer ? range(layer.length).map((index) => layer.feature(index)) : [];
}

/** The attributes of every feature of a layer at `DETAIL_ZOOM`. */
async function readLayer(layerName: string) {
  const features = listTiles({ ...region, minZoom: DETAIL_ZOOM }).map((address) => readFeatures(layerName, address));
  return (await Promise.all(features)).flat().map(({ properties }) => ({ ...properties }));
}

async function isSea({ lat, lon }: Coordinates): Promise<boolean> {
  const [x, y, zoom] = pointToTileFraction(lon, lat, DETAIL_ZOOM);
  const enclosingRings = (await readFeatures("water", { zoom, x: Math.floor(x), y: Math.floor(y) }))
    .filter(({ properties }) => properties.class === "ocean")
    .flatMap((feature) => feature.loadGeometry())
    .map((ring) => ring.map((vertex): [number, number] => [vertex.x / TILE_EXTENT, vertex.y / TILE_EXTENT]))
    .filter((ring) => isPointInPolygon([x % 1, y % 1], ring));
  return enclosingRings.length % 2 === 1;
}

async function findBestPlace(text: string) {
  return (await app.runtime.places.searchPlaces(text, null))[0];
}

describe("Liechtenstein", () => {
  beforeAll(() => buildAndImport(getCorpusPath("osm", "liechtenstein.osm.pbf")));

  it("is routable within the extract's bounds", () => {
    expect(region).toMatchObject({ isRoutable: true, bounds: [9.471078, 47.04774, 9.636217, 47.27128] });
  });

  it.each([
    ["landcover", { class: "wood" }],
    ["landcover", { class: "rock", subclass: "scree" }],
    ["landcover", { class: "wetland" }],
    ["waterway", { class: "stream" }],
    ["boundary", { admin_level: 2 }],
    ["mountain_peak", { class: "peak", name: "Vorder Grauspitz", ele: 2599 }],
    ["mountain_peak", { class: "saddle" }],
    ["mountain_peak", { class: "cliff" }],
    ["poi", { subclass: "alpine_hut" }],
    ["transportation", { class: "path", sac_scale: "alpine_hiking" }],
    ["routing", { highway: "path", sac_scale: "alpine_hiking" }],
    ["routing", { access: "private" }],
    ["routing", { bridge: "yes", layer: "1" }],
  ])("has a feature in %s with %j", async (layerName, attributes) => {
    expect(await readLayer(layerName)).toContainEqual(expect.objectContaining(attributes));
  });

  it("has no sea", async () => {
    expect(await readLayer("water")).not.toContainEqual({ class: "ocean" });
  });

  it.each([
    ["pfalzer", "Pfälzerhütte", "hut"],
    ["vorder grau", "Vorder Grauspitz", "peak"],
    ["vaduz", "Vaduz", "settlement"],
    ["rhein", "Rhein", "water"],
  ])("finds %j as %s, a %s", async (text, label, kind) => {
    expect(await findBestPlace(text)).toMatchObject({ label, kind });
  });

  it("has a download estimate within 30 % of the size of its tiles", async () => {
    app.adapters.network.servers.set("https://tiles.test", await createTileServer(readFileSync(outputPath)));
    const tiles = await Promise.all(
      listTiles(region).map((address) => app.runtime.regions.readStoredTile(region, address)),
    );

    const estimate = await app.runtime.regions.estimateDownload(region.bounds, new AbortController().signal);

    const estimatedBytes = estimate.status === "ready" ? estimate.plan.estimatedBytes : 0;
    expect(Math.abs(estimatedBytes / sum(tiles, (tile) => tile && decompressTile(tile).length) - 1)).toBeLessThan(0.3);
  });
});

describe("Monaco", () => {
  beforeAll(() => buildAndImport(getCorpusPath("osm", "monaco.osm.pbf")));

  it.each([
    ["the open sea", { lat: 43.735, lon: 7.445 }, true],
    ["Port Hercule", { lat: 43.735, lon: 7.426 }, true],
    ["the Prince's Palace", { lat: 43.7313, lon: 7.42 }, false],
    ["the hills beyond the border", { lat: 43.75, lon: 7.412 }, false],
  ])("derives from the coastline whether %s is sea", async (_description, point, expectedIsSea) => {
    expect(await isSea(point)).toBe(expectedIsSea);
  });

  it.each([
    { highway: "steps" },
    { footway: "crossing" },
    { tunnel: "yes" },
    { junction: "roundabout" },
    { route: "ferry" },
  ])("keeps ways with %j for routing", async (attributes) => {
    expect(await readLayer("routing")).toContainEqual(expect.objectContaining(attributes));
  });

  it("finds a name typed without its accents", async () => {
    expect((await findBestPlace("musee oceano"))?.label).toMatch(/^Musée Océanographique/i);
  });
});

describe("Monaco with sea polygons", () => {
  // One rectangle off the coast: 7.43 to 7.46° E, 43.71 to 43.73° N.
  const seaPolygonsPath = path.join(__dirname, "../fixtures/sea-polygon/sea.shp");

  beforeAll(() => buildAndImport(getCorpusPath("osm", "monaco.osm.pbf"), seaPolygonsPath));

  it("has the sea from the shapefile", async () => {
    expect(await isSea({ lat: 43.725, lon: 7.44 })).toBe(true);
  });

  it("has no sea from the coastline", async () => {
    expect(await isSea({ lat: 43.735, lon: 7.445 })).toBe(false);
  });
});

describe("an island in the western and southern hemispheres", () => {
  beforeAll(() => {
    const inputPath = path.join(outputDirectory, "island.opl");
    const boundingNodes = ["n1 x-70.03 y-55.03", "n2 x-70 y-55"];
    const shoreNodes = ["n3 x-70.02 y-55.02", "n4 x-70.01 y-55.02", "n5 x-70.015 y-55.01"];
    const shore = "w1 Tnatural=coastline,place=island,name=Isla Nn3,n4,n5,n3";
    writeFileSync(inputPath, [...boundingNodes, ...shoreNodes, shore, ""].join("\n"));
    return buildAndImport(inputPath);
  });

  it("is a hole in the sea", async () => {
    const [offshore, inland] = [
      { lat: -55.025, lon: -70.015 },
      { lat: -55.017, lon: -70.015 },
    ];

    expect([await isSea(offshore), await isSea(inland)]).toEqual([true, false]);
  });
});

describe("an unsorted extract with missing nodes and no bounding box", () => {
  beforeAll(() => {
    const inputPath = path.join(outputDirectory, "clipped.opl");
    const nodes = [1, 2, 4, 5].map((nodeId) => `n${nodeId} x24.00${nodeId} y68.00${nodeId}`);
    writeFileSync(inputPath, ["w1 Thighway=path Nn1,n2,n3,n4,n5", ...nodes, ""].join("\n"));
    return buildAndImport(inputPath);
  });

  it("gets the bounds of its nodes", () => {
    expect(region.bounds).toEqual([24.001, 68.001, 24.005, 68.005]);
  });

  it("keeps the parts of a way on both sides of the gap", async () => {
    expect(await readLayer("routing")).toEqual([{ highway: "path" }, { highway: "path" }]);
  });
});

it("leaves no file when the input is not an extract", async () => {
  const inputPath = path.join(outputDirectory, "invalid.osm.pbf");
  const emptyDirectory = path.join(outputDirectory, "failed");
  writeFileSync(inputPath, "not an extract");

  await expect(buildRegion({ inputPath, outputPath: path.join(emptyDirectory, "area.mbtiles") })).rejects.toThrow(
    "osmium",
  );

  expect(readdirSync(emptyDirectory)).toEqual([]);
});
