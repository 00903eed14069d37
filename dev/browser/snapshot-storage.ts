import { get, set } from "idb-keyval";
import type { Snapshot } from "@dev/simulation/simulator";

const SNAPSHOT_KEY = "snapshot";

interface StoredSnapshot {
  scenarioName: string;
  savedAtMs: number;
  snapshot: Snapshot;
}

export function saveSnapshot(scenarioName: string, snapshot: Snapshot): Promise<void> {
  return set(SNAPSHOT_KEY, { scenarioName, savedAtMs: Date.now(), snapshot } satisfies StoredSnapshot);
}

/** A reload acts as process death and continues from the stored data. Opening an address starts its scenario anew. */
export async function loadSnapshotAfterReload(scenarioName: string): Promise<Snapshot | null> {
  const [navigation] = performance.getEntriesByType("navigation") as PerformanceNavigationTiming[];
  const stored = await get<StoredSnapshot>(SNAPSHOT_KEY);
  if (navigation?.type !== "reload" || stored?.scenarioName !== scenarioName) return null;
  return { ...stored.snapshot, timeMs: stored.snapshot.timeMs + Date.now() - stored.savedAtMs };
}
