import { readFile } from "node:fs/promises";
import { parseFixLog } from "@dev/trip/fix-log";
import { replayFixes } from "@dev/trip/replay-fixes";
import { getErrorMessage, resolveArgumentPath } from "./command-line";

/** Prints one JSON line per file. A file that fails is reported, and the others are still replayed. */
async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error("Usage: npm run -s replay -- FILE.csv...");
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const text = await readFile(resolveArgumentPath(file), "utf8");
      console.log(JSON.stringify({ file, ...(await replayFixes(parseFixLog(text))) }));
    } catch (error) {
      console.error(`${file}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
