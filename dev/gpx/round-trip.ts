import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { sum } from "d3-array";
import { launchApp } from "@dev/simulation/simulated-app";
import { exportTrace, importFiles } from "./transfer-files";

interface RoundTripCounts {
  traceCount: number;
  pointCount: number;
  waypointCount: number;
  distanceM: number;
}

/**
 * Imports `inputPath` into an empty database and exports its traces to `outputDirectory` as `<name>-<index>.gpx`,
 * counting from 0. Rejects with the message that the app would show.
 */
export async function runRoundTrip(inputPath: string, outputDirectory: string): Promise<RoundTripCounts> {
  const { base, name } = path.parse(inputPath);
  const bytes = await readFile(inputPath);
  const app = await launchApp();
  const { traces, waypointCount, failures } = await importFiles(app, { [base]: bytes });
  if (failures[0]) throw new Error(failures[0].message);

  for (const [index, trace] of traces.entries()) {
    const exportedFile = await exportTrace(app, trace.id);
    await writeFile(path.join(outputDirectory, `${name}-${index}.gpx`), exportedFile.bytes);
  }
  return {
    traceCount: traces.length,
    pointCount: sum(traces, (trace) => trace.pointCount),
    waypointCount,
    distanceM: sum(traces, (trace) => trace.distanceM),
  };
}
