import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { median } from "d3-array";
import { z } from "zod/v3";
import { getRelativeError } from "../relative-error";
import { getCorpusPath } from "./corpus-path";

const truthSchema = z.object({ kind: z.string(), distanceM: z.number().nullable(), ascentM: z.number().nullable() });
const resultSchema = z.strictObject({
  file: z.string(),
  distanceM: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  movingMs: z.number().int(),
  maxSpeedMps: z.number(),
  pointCount: z.number().int(),
});

const truthText = readFileSync(getCorpusPath("fixes", "truth.json"), "utf8");
const logs = Object.entries(z.record(z.string(), truthSchema).parse(JSON.parse(truthText))).map(
  ([fileName, truth]) => ({ fileName, ...truth }),
);
let results: z.infer<typeof resultSchema>[];

function getResult(fileName: string) {
  return resultSchema.parse(results.find((result) => path.basename(result.file) === fileName));
}

beforeAll(() => {
  const files = logs.map((log) => getCorpusPath("fixes", log.fileName));
  const output = execFileSync("npm", ["run", "-s", "replay", "--", ...files], { encoding: "utf8" });
  results = output
    .trim()
    .split("\n")
    .map((line) => resultSchema.parse(JSON.parse(line)));
});

it("measures real walks with a median error of at most 3.5 percent", () => {
  const walks = logs.filter((log) => log.kind.startsWith("walk"));

  const errors = walks.map((log) => getRelativeError(getResult(log.fileName).distanceM, log.distanceM));

  expect(median(errors)).toBeLessThanOrEqual(0.035);
});

it.each(logs.filter((log) => log.kind.startsWith("static")))(
  "adds at most 10 m, and 3 m of ascent, in $fileName",
  (log) => {
    expect(getResult(log.fileName).distanceM).toBeLessThanOrEqual(10);
    expect(getResult(log.fileName).ascentM).toBeLessThanOrEqual(3);
  },
);

it.each(logs.filter((log) => log.kind.startsWith("drive")))("measures $fileName within 0.2 percent", (log) => {
  expect(getRelativeError(getResult(log.fileName).distanceM, log.distanceM)).toBeLessThanOrEqual(0.002);
});

it.each(logs.filter((log) => (log.ascentM ?? 0) > 400))("measures the ascent of $fileName within 20 percent", (log) => {
  expect(getRelativeError(getResult(log.fileName).ascentM, log.ascentM)).toBeLessThanOrEqual(0.2);
});
