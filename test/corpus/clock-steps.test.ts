import { readdirSync, readFileSync } from "node:fs";
import { createBacklogSplitter } from "@/domain/location/backlog-splitter";
import { parseFixLog } from "@dev/trip/fix-log";
import { getCorpusPath } from "./corpus-path";

const fileNames = readdirSync(getCorpusPath("fixes")).filter((fileName) => fileName.endsWith(".csv"));

it.each(fileNames)("takes no gap in %s for a clock step", (fileName) => {
  const fixes = parseFixLog(readFileSync(getCorpusPath("fixes", fileName), "utf8"));
  const splitter = createBacklogSplitter();

  fixes.forEach(splitter.addFix);

  expect(splitter.finishRuns({ timeMs: fixes.at(-1)?.ts ?? NaN, monotonicMs: 0 })).toHaveLength(1);
});
