import { spawn } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { z } from "zod/v3";
import type { Bounds } from "@/domain/geo/bounds";
import { repairWays } from "./repair-ways";
import { runOsmium } from "./run-osmium";
import { waitForExit } from "./wait-for-exit";

const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const fileInfoSchema = z.object({
  header: z.object({ boxes: z.array(boundsSchema) }),
  data: z.object({ bbox: boundsSchema.optional(), objects_ordered: z.boolean() }),
});

async function writeRepairedExtract(inputPath: string, outputPath: string): Promise<void> {
  const reader = spawn("osmium", [
    "add-locations-to-ways",
    "--ignore-missing-nodes",
    "--keep-untagged-nodes",
    "--output-format=opl,add_metadata=false",
    inputPath,
  ]);
  const writer = spawn("osmium", ["cat", "--input-format=opl", `--output=${outputPath}`]);
  await Promise.all([
    waitForExit(reader),
    waitForExit(writer),
    pipeline(repairWays(createInterface({ input: reader.stdout })), writer.stdin),
  ]);
}

/** Returns a sorted PBF file in which every way is complete, and the area that it covers. */
export async function prepareExtract(
  inputPath: string,
  workDirectory: string,
): Promise<{ extractPath: string; bounds: Bounds }> {
  const { header, data } = fileInfoSchema.parse(
    JSON.parse(await runOsmium("fileinfo", "--extended", "--no-crc", "--json", inputPath)),
  );
  if (!data.bbox) throw new Error(`--input must contain nodes, received ${inputPath}`);
  const bounds = header.boxes[0] ?? data.bbox;

  const sortedPath = path.join(workDirectory, "sorted.osm.pbf");
  await runOsmium(data.objects_ordered ? "cat" : "sort", `--output=${sortedPath}`, inputPath);

  const hasCompleteWays = await runOsmium("check-refs", sortedPath).then(
    () => true,
    () => false,
  );
  if (hasCompleteWays) return { extractPath: sortedPath, bounds };

  const repairedPath = path.join(workDirectory, "repaired.osm.pbf");
  await writeRepairedExtract(sortedPath, repairedPath);
  return { extractPath: repairedPath, bounds };
}
