import { tripAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import type { Trip } from "@/domain/trip/trip";
import { findTrace } from "@/storage/trace-repository";
import { launchApp } from "@dev/simulation/simulated-app";
import { getStartTimeMs, scheduleFixes } from "./fix-schedule";

type ReplayResult = Pick<Trip, "distanceM" | "ascentM" | "descentM" | "movingMs" | "maxSpeedMps" | "pointCount">;

/** Records `fixes` as one trip, through the real runtime with default settings, from the first fix's time on. */
export async function replayFixes(fixes: readonly Fix[]): Promise<ReplayResult> {
  const startTimeMs = getStartTimeMs(fixes);
  const { runtime, adapters } = await launchApp({ snapshot: { timeMs: startTimeMs } });
  const { clock, locationProvider } = adapters;

  await runtime.trip.runCommand("start");
  const { activeTraceId } = runtime.store.get(tripAtom);
  for (const { fix, offsetMs, clockShiftMs } of scheduleFixes(fixes, startTimeMs)) {
    clock.advanceTime(offsetMs - clock.getMonotonicMs());
    clock.shiftWallClock(clockShiftMs);
    await locationProvider.emitFix(fix);
  }
  await runtime.trip.runCommand("stop");

  const { distanceM, ascentM, descentM, movingMs, maxSpeedMps } = runtime.store.get(tripAtom);
  const trace = activeTraceId ? await findTrace(runtime.database, activeTraceId) : null;
  return { distanceM, ascentM, descentM, movingMs, maxSpeedMps, pointCount: trace?.pointCount ?? 0 };
}
