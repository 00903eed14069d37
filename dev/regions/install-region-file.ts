import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Region } from "@/domain/regions/region";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { installRegion } from "./install-region";

export const HELSINKI_REGION_PATH = path.join(__dirname, "helsinki.mbtiles");

/** For tests and command-line tools: it needs Node's file system. */
export async function installRegionFile(app: SimulatedApp, filePath = HELSINKI_REGION_PATH): Promise<Region> {
  return installRegion(app, path.basename(filePath), await readFile(filePath));
}
