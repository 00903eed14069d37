import type { Fix } from "@/domain/location/fix";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { Walker } from "@dev/simulation/walker";
import { getHelsinkiAltitudeM, HELSINKI_LOOP } from "@dev/traces/helsinki-paths";

export function addHelsinkiTerrain(fix: Fix): Fix {
  return { ...fix, altM: getHelsinkiAltitudeM(fix) };
}

export function startHelsinkiLoop(walker: Walker): void {
  walker.position = HELSINKI_LOOP[0] ?? walker.position;
  walker.path = HELSINKI_LOOP;
  walker.isLooping = true;
}

/** Starts a trip on the loop and lets `durationMin` pass. The walker then keeps going. */
export async function recordHelsinkiWalk(app: SimulatedApp, durationMin: number): Promise<void> {
  startHelsinkiLoop(app.walker);
  await app.runtime.trip.runCommand("start");
  await app.advanceTime(durationMin * 60_000);
}
