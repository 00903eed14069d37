import { WORLD_BOUNDS } from "@/domain/geo/bounds";
import { getTileUrl, parseTileJson } from "../tile-source";

function parseFields(fields: Record<string, unknown>) {
  const tileJson = { tiles: ["https://tiles.test/{z}/{x}/{y}"], ...fields };
  return parseTileJson(JSON.stringify(tileJson), "https://tiles.test/maps/alps.json");
}

it.each([
  [{ format: "pbf" }, "vector"],
  [{ vector_layers: [{ id: "transportation" }] }, "vector"],
  [{ tiles: ["https://tiles.test/{z}/{x}/{y}.mvt?key=1"] }, "vector"],
  [{ tiles: ["https://tiles.test/{z}/{x}/{y}.png"] }, "raster"],
])("recognises %j as %s", (fields, expectedFormat) => {
  expect(parseFields(fields).format).toBe(expectedFormat);
});

it.each([
  ["no tile URL", { tiles: [] }],
  ["a tile URL without placeholders", { tiles: ["https://tiles.test/map.png"] }],
  ["a tile URL that names a local file", { tiles: ["file:///tiles/{z}/{x}/{y}"] }],
  ["an empty zoom range", { minzoom: 9, maxzoom: 8 }],
  ["layers of another schema", { vector_layers: [{ id: "roads" }, { id: "water" }] }],
])("rejects TileJSON with %s", (_description, fields) => {
  expect(() => parseFields(fields)).toThrow();
});

it("treats invalid optional values as absent", () => {
  expect(parseFields({ bounds: "everywhere", minzoom: -1 })).toMatchObject({ bounds: WORLD_BOUNDS, minZoom: 0 });
});

it("unwraps bounds that cross the antimeridian", () => {
  expect(parseFields({ bounds: [176, -20, -178, -15] }).bounds).toEqual([176, -20, 182, -15]);
});

it("resolves a relative tile URL against the TileJSON's address", () => {
  expect(parseFields({ tiles: ["/alps/{z}/{x}/{y}.pbf"] }).urlTemplate).toBe("https://tiles.test/alps/{z}/{x}/{y}.pbf");
});

it("reduces an HTML attribution to its text", () => {
  const attribution = '<a href="https://tiles.test">&copy; Alps &amp; Co</a><img src="https://tiles.test/pixel">';

  expect(parseFields({ attribution }).attribution).toBe("© Alps & Co");
});

it("decodes the character references in an attribution", () => {
  expect(parseFields({ attribution: "&#xA9; Institut G&#233;ographique" }).attribution).toBe("© Institut Géographique");
});

it.each([
  [{ taival_profile: "1" }, true],
  [{}, false],
  [{ taival_profile: "2" }, false],
  [{ taival_profile: "1", maxzoom: 13 }, false],
])("gives a vector source with %j isRoutable %s", (fields, expectedIsRoutable) => {
  expect(parseFields({ format: "pbf", ...fields }).isRoutable).toBe(expectedIsRoutable);
});

it.each([
  ["xyz", "https://tiles.test/3/4/1"],
  ["tms", "https://tiles.test/3/4/6"],
])("numbers the rows of tile URLs in the %s scheme", (scheme, expectedUrl) => {
  expect(getTileUrl(parseFields({ scheme }), { zoom: 3, x: 4, y: 1 })).toBe(expectedUrl);
});
