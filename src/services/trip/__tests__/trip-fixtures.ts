import { tripAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { Trip } from "@/domain/trip/trip";
import { launchApp, type LaunchOptions, type SimulatedApp } from "@dev/simulation/simulated-app";

/** A trip that has run for 72 s and 100 m. With default settings it has logged 15 points, the last one 1 s ago. */
export async function startWalk(options?: LaunchOptions): Promise<SimulatedApp> {
  const app = await launchApp(options);
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(100);
  return app;
}

/** The process dies, and `fixes` are waiting for the next one, which launches at `timeMs`. */
export function relaunchWithFixes(app: SimulatedApp, fixes: readonly Fix[], timeMs: number): Promise<SimulatedApp> {
  return launchApp({
    snapshot: { ...app.takeSnapshot(), timeMs },
    configure({ adapters: { locationProvider } }) {
      locationProvider.notification = { title: "From the previous process", body: "" };
      for (const fix of fixes) void locationProvider.emitFix(fix);
    },
  });
}

export function getTrip(app: SimulatedApp): Trip {
  return app.runtime.store.get(tripAtom);
}

export function readTraces(app: SimulatedApp): Promise<Trace[]> {
  return app.runtime.database.query<Trace>("SELECT * FROM traces ORDER BY rowid");
}

export function readPoints(app: SimulatedApp): Promise<TracePoint[]> {
  return app.runtime.database.query<TracePoint>("SELECT * FROM tracePoints ORDER BY traceId, seq");
}
