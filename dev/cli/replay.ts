import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseFixLog } from "@dev/trip/fix-log";
import { replayFixes } from "@dev/trip/replay-fixes";

/** Prints one JSON line per file. A file that fails is reported, and the others are still replayed. */
async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error("Usage: npm run -s replay -- FILE.csv...");
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      // npm runs scripts in the project's root. INIT_CWD is the directory that it was called from.
      const text = await readFile(path.resolve(process.env.INIT_CWD ?? "", file), "utf8");
      console.log(JSON.stringify({ file, ...(await replayFixes(parseFixLog(text))) }));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
