import { mkdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { runRoundTrip } from "@dev/gpx/round-trip";

const USAGE = "Usage: npm run -s gpx:roundtrip -- --output-directory DIR FILE.gpx...";

/** npm runs scripts in the project's root. INIT_CWD is the directory that it was called from. */
function resolveArgument(relativePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", relativePath);
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints one JSON line per file. A refused file is a result too, so it does not change the exit code. */
async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { "output-directory": { type: "string" } },
    allowPositionals: true,
  });
  if (!values["output-directory"]) throw new Error("--output-directory is required");
  if (positionals.length === 0) throw new Error("at least one file is required");
  const outputDirectory = resolveArgument(values["output-directory"]);
  await mkdir(outputDirectory, { recursive: true });

  for (const file of positionals) {
    try {
      console.log(JSON.stringify({ file, ...(await runRoundTrip(resolveArgument(file), outputDirectory)) }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
    }
  }
}

runCommand().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
