import { mkdir } from "node:fs/promises";
import { parseArgs } from "node:util";
import { runRoundTrip } from "@dev/gpx/round-trip";
import { getErrorMessage, resolveArgumentPath, runCommand } from "./command-line";

const USAGE = "Usage: npm run -s gpx:roundtrip -- --output-directory DIR FILE.gpx...";

/** Prints one JSON line per file. A refused file is a result too, so it does not change the exit code. */
async function printRoundTrips(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { "output-directory": { type: "string" } },
    allowPositionals: true,
  });
  if (!values["output-directory"]) throw new Error("--output-directory is required");
  if (positionals.length === 0) throw new Error("at least one file is required");
  const outputDirectory = resolveArgumentPath(values["output-directory"]);
  await mkdir(outputDirectory, { recursive: true });

  for (const file of positionals) {
    try {
      console.log(JSON.stringify({ file, ...(await runRoundTrip(resolveArgumentPath(file), outputDirectory)) }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
    }
  }
}

runCommand(printRoundTrips, USAGE);
