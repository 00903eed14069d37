import type { TracePoint } from "@/domain/traces/trace";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { readAllPoints } from "@test/read-all-points";

export const NO_ROWS = { traces: 0, tracePoints: 0, waypoints: 0, stagedWaypoints: 0 };

/** Counts hidden rows too, once the purge that runs in the background has ended. */
export async function countRowsAfterPurge({ runtime }: SimulatedApp): Promise<typeof NO_ROWS | undefined> {
  await runtime.traces.purgeRemovedPoints();
  const columns = Object.keys(NO_ROWS).map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  const [counts] = await runtime.database.query<typeof NO_ROWS>(`SELECT ${columns.join()}`);
  return counts;
}

export async function listTraces({ runtime }: SimulatedApp) {
  return (await runtime.traces.listTraces("", 100)).items;
}

export async function getOnlyTrace(app: SimulatedApp) {
  const [trace, ...otherTraces] = await listTraces(app);
  if (!trace || otherTraces.length > 0) throw new Error("the app must have exactly one trace");
  return trace;
}

export async function listPoints(app: SimulatedApp): Promise<TracePoint[]> {
  return readAllPoints(app, (await getOnlyTrace(app)).id);
}

/** Runs `action` once, before the first read or write past the start of a file. */
export function runBeforeSecondChunk({ adapters: { traceFiles } }: SimulatedApp, action: () => unknown): void {
  traceFiles.beforeAccess = async (offset) => {
    if (offset === 0) return;
    traceFiles.beforeAccess = () => undefined;
    await action();
  };
}
