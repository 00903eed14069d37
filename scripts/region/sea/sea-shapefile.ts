import { open, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { write as encodeShapefile } from "@mapbox/shp-write";
import type { Bounds } from "@/domain/geo/bounds";
import { runOsmium } from "../run-osmium";
import type { Polygon } from "./fill-rings";
import type { Line } from "./line";
import { createSeaPolygons } from "./sea-polygons";

/** A node reference in OPL with way locations: `n42x24.95y60.17`. */
const NODE_LOCATION_PATTERN = /x([\d.-]+)y([\d.-]+)/g;

async function readCoastlineWays(extractPath: string, workDirectory: string): Promise<Line[]> {
  const pbfPath = path.join(workDirectory, "coastline.osm.pbf");
  const oplPath = path.join(workDirectory, "coastline.opl");
  await runOsmium("tags-filter", `--output=${pbfPath}`, extractPath, "w/natural=coastline");
  await runOsmium("add-locations-to-ways", "--output-format=opl,add_metadata=false", `--output=${oplPath}`, pbfPath);

  const ways: Line[] = [];
  for await (const record of (await open(oplPath)).readLines()) {
    if (!record.startsWith("w")) continue;
    const [, , nodeField = ""] = record.split(" ");
    ways.push(Array.from(nodeField.matchAll(NODE_LOCATION_PATTERN), ([, lon, lat]) => [Number(lon), Number(lat)]));
  }
  return ways;
}

async function writeShapefile(polygons: Polygon[], workDirectory: string): Promise<string> {
  const rows = polygons.map((_, id) => ({ id }));
  // A shapefile's rings run the opposite way to GeoJSON's.
  const geometries = polygons.map((rings) => rings.map((ring) => [...ring].reverse()));
  const files = await promisify(encodeShapefile)(rows, "POLYGON", geometries);
  for (const extension of ["shp", "shx", "dbf"] as const) {
    await writeFile(path.join(workDirectory, `sea.${extension}`), files[extension] as DataView);
  }
  return path.join(workDirectory, "sea.shp");
}

/** Derives the sea from the coastline of an extract whose ways are complete. Returns null when it has no sea. */
export async function createSeaShapefile(
  extractPath: string,
  bounds: Bounds,
  workDirectory: string,
): Promise<string | null> {
  const polygons = createSeaPolygons(await readCoastlineWays(extractPath, workDirectory), bounds);
  return polygons.length > 0 ? writeShapefile(polygons, workDirectory) : null;
}
