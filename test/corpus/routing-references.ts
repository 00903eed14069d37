import { readFileSync } from "node:fs";
import { decode } from "@mapbox/polyline";
import { z } from "zod/v3";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getCorpusPath } from "./corpus-path";

const MAX_SNAP_M = 50;

/** Along the route: the 20 m arrival radius, a last corner inside it, and the receiver's error. */
export const MAX_ARRIVAL_LEAD_M = 55;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });
const errorSchema = z.object({ errorCode: z.number() });
const lineSchema = z.object({ polyline6: z.string() });
const pairSchema = z.object({
  index: z.number(),
  from: coordinatesSchema,
  to: coordinatesSchema,
  walk: lineSchema,
  drive: lineSchema.or(errorSchema),
  walkT3: z.object({ lengthM: z.number(), timeS: z.number(), snapM: z.array(z.number()) }).or(errorSchema),
});
const referenceSchema = z.object({ pairs: z.array(pairSchema).length(100) });

export interface ReferenceLine {
  pairIndex: number;
  polyline: Coordinates[];
}

function readPairs(area: string) {
  const json = readFileSync(getCorpusPath("routing", "reference", `${area}.json`), "utf8");
  return referenceSchema.parse(JSON.parse(json)).pairs;
}

/** Valhalla's walks of at most grade T3 whose ends are near a way. */
export function readReferenceWalks(area: string) {
  return readPairs(area).flatMap(({ from, to, walkT3 }) =>
    "snapM" in walkT3 && Math.max(...walkT3.snapM) <= MAX_SNAP_M ? { from, to, ...walkT3 } : [],
  );
}

/** The line of each route that Valhalla found. */
export function readReferenceLines(area: string, mode: "walk" | "drive"): ReferenceLine[] {
  return readPairs(area).flatMap((pair) => {
    const route = pair[mode];
    if ("errorCode" in route) return [];
    return { pairIndex: pair.index, polyline: decode(route.polyline6, 6).map(([lat, lon]) => ({ lat, lon })) };
  });
}
