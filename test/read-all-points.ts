import type { TracePoint } from "@/domain/traces/trace";
import { readTracePoints } from "@/storage/trace-point-repository";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

/** The points that the app's readers see, which excludes those that a trim has hidden. */
export async function readAllPoints({ runtime }: SimulatedApp, traceId: string): Promise<TracePoint[]> {
  const points: TracePoint[] = [];
  await readTracePoints(runtime.database, traceId, (page) => void points.push(...page));
  return points;
}
