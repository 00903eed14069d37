import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { median } from "d3-array";
import type { Route } from "@/domain/routing/route";
import { MIN_LEG_M } from "@/domain/routing/steps/condense-maneuvers";
import { HELSINKI_REGION_PATH, installRegionFile } from "@dev/regions/install-region-file";
import { launchApp } from "@dev/simulation/simulated-app";
import { buildRegion } from "../../scripts/region/region-builder";
import { getCorpusPath } from "./corpus-path";
import { readReferenceWalks } from "./routing-references";

const workDirectory = mkdtempSync(path.join(tmpdir(), "taival-routing-"));
afterAll(() => rmSync(workDirectory, { recursive: true }));

async function prepareRegionFile(area: string): Promise<string> {
  if (area === "helsinki") return HELSINKI_REGION_PATH;
  const outputPath = path.join(workDirectory, `${area}.mbtiles`);
  await buildRegion({ inputPath: getCorpusPath("osm", `${area}.osm.pbf`), outputPath });
  return outputPath;
}

describe.each(["helsinki", "monaco", "liechtenstein"])("walks routed on the device in %s", (area) => {
  const references = readReferenceWalks(area);
  const results: { route: Route; lengthRatio: number; durationRatio: number }[] = [];

  beforeAll(async () => {
    const app = await launchApp();
    await installRegionFile(app, await prepareRegionFile(area));
    for (const { from, to, lengthM, timeS } of references) {
      const route = await app.runtime.routing.route(from, to, "walk", "en").catch(() => null);
      if (!route) continue;
      results.push({ route, lengthRatio: route.totalM / lengthM, durationRatio: route.durationMs / 1000 / timeS });
    }
  });

  it("finds at least 98 % of Valhalla's routes", () => {
    expect(results.length / references.length).toBeGreaterThanOrEqual(0.98);
  });

  it("has a median length within 3 % of Valhalla's", () => {
    const medianRatio = median(results, ({ lengthRatio }) => lengthRatio);

    expect(medianRatio).toBeGreaterThanOrEqual(0.97);
    expect(medianRatio).toBeLessThanOrEqual(1.03);
  });

  it("is within 10 % of Valhalla's length on at least 85 % of routes", () => {
    const closeResults = results.filter(({ lengthRatio }) => Math.abs(lengthRatio - 1) <= 0.1);

    expect(closeResults.length / references.length).toBeGreaterThanOrEqual(0.85);
  });

  it("allows somewhat more time than Valhalla's 5.1 km/h", () => {
    const medianRatio = median(results, ({ durationRatio }) => durationRatio);

    expect(medianRatio).toBeGreaterThan(1);
    expect(medianRatio).toBeLessThan(1.25);
  });

  it("has no leg too short to show", () => {
    const steps = results.flatMap(({ route }) => route.steps);

    expect(steps.filter(({ distanceM }) => distanceM < MIN_LEG_M)).toEqual([]);
  });
});
