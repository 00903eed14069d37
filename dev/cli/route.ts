import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { z } from "zod/v3";
import { RoutingError } from "@/domain/routing/route";
import type { OfflineRouter } from "@/services/routing/offline-router";
import { openRegionFile } from "@dev/routing/open-region-file";
import { createStandaloneRouter } from "@dev/routing/standalone-router";
import { createFakeClock } from "@dev/simulation/fake-clock";
import { resolveArgumentPath, runCommand } from "./command-line";

const USAGE = "Usage: npm run -s route -- --region AREA.mbtiles --pairs FILE.json";

const pairsFileSchema = z.object({ pairs: z.array(z.object({ index: z.number().finite() }).passthrough()) });
const coordinatesSchema = z.object({ lat: z.number().min(-85).max(85), lon: z.number().min(-180).max(180) });
const endsSchema = z.object({ from: coordinatesSchema, to: coordinatesSchema });

async function routePair(router: OfflineRouter, pair: unknown) {
  const ends = endsSchema.safeParse(pair).data;
  if (!ends) return { error: "invalidPair" };

  const startMs = performance.now();
  try {
    const { totalM, steps } = await router.findWalkingRoute(ends.from, ends.to, "en");
    const elapsedMs = Number((performance.now() - startMs).toFixed(2));
    return { totalM: Math.round(totalM), stepCount: steps.length, elapsedMs };
  } catch (error) {
    if (error instanceof RoutingError) return { error: error.failure };
    throw error;
  }
}

async function printRoutes(): Promise<void> {
  const { values } = parseArgs({ options: { region: { type: "string" }, pairs: { type: "string" } } });
  if (!values.region || !values.pairs) throw new Error("--region and --pairs are required");

  const { pairs } = pairsFileSchema.parse(JSON.parse(await readFile(resolveArgumentPath(values.pairs), "utf8")));
  const region = await openRegionFile(resolveArgumentPath(values.region));
  const router = createStandaloneRouter([region], createFakeClock(0));
  for (const pair of pairs) console.log(JSON.stringify({ index: pair.index, ...(await routePair(router, pair)) }));
}

runCommand(printRoutes, USAGE);
