import { readFileSync } from "node:fs";
import type { Coordinates } from "@/domain/geo/coordinates";
import { getCorpusPath } from "./corpus-path";

interface ReferencePair {
  from: Coordinates;
  to: Coordinates;
  walkT3: { lengthM: number; timeS: number; snapM: number[] } | { errorCode: number };
}

const MAX_SNAP_M = 50;

/** Valhalla's walks of at most grade T3 whose ends are near a way. */
export function readReferenceWalks(area: string) {
  const json = readFileSync(getCorpusPath("routing", "reference", `${area}.json`), "utf8");
  return (JSON.parse(json) as { pairs: ReferencePair[] }).pairs.flatMap(({ from, to, walkT3 }) =>
    "snapM" in walkT3 && Math.max(...walkT3.snapM) <= MAX_SNAP_M ? { from, to, ...walkT3 } : [],
  );
}
