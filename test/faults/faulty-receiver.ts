import { range } from "d3-array";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { STALE_FIX_MS } from "@/domain/location/fix-timeline";
import type { Simulator } from "@dev/simulation/simulator";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createFix } from "@dev/trip/synthetic-fixes";
import type { AppProcess } from "./app-process";
import type { Movement } from "./fault-events";

export const STEADY_WALK: Movement = {
  fixCount: 30,
  speedMps: 1.4,
  climbMps: 0,
  hAccM: 4,
  isSpeedReported: true,
  delivery: "single",
};

export type FaultyReceiver = ReturnType<typeof createFaultyReceiver>;

/** After a short step back, the time of a late fix can equal that of a new one, so no app could order it. */
function precedesShortStepBack({ ts }: Fix, newerFixes: Fix[]): boolean {
  return newerFixes.some((newerFix) => newerFix.ts < ts && ts - newerFix.ts < STALE_FIX_MS);
}

/** Travels north at 1 Hz, across processes. Noise makes each latitude unique, so a point's `lat` identifies its fix. */
export function createFaultyReceiver() {
  const addNoise = createReceiverNoise("open", 1);
  const measuredFixes: Fix[] = [];
  let exactFix = createFix();
  let clockOffsetMs = 0;

  function measureFix({ adapters: { clock } }: Simulator, movement: Movement): Fix {
    const { speedMps, climbMps, hAccM, isSpeedReported } = movement;
    clock.advanceTime(1000);
    const altM = (exactFix.altM ?? 0) + climbMps;
    exactFix = createFix({ ...offsetCoordinates(exactFix, speedMps, 0), altM, speedMps, ts: exactFix.ts + 1000 });
    const missingValues = isSpeedReported ? {} : { speedMps: null, courseDeg: null };
    const fix = { ...addNoise(exactFix), ...missingValues, hAccM, ts: clock.getTimeMs() + clockOffsetMs };
    measuredFixes.push(fix);
    return fix;
  }

  async function deliverMovement(appProcess: AppProcess, movement: Movement): Promise<void> {
    const { clock, locationProvider } = appProcess.adapters;
    const { fixCount, delivery } = movement;
    if (delivery === "batched") {
      const batch = range(fixCount).map(() => measureFix(appProcess, movement));
      await Promise.all(batch.map(locationProvider.emitFix));
      return;
    }
    const copyCount = { lost: 0, single: 1, duplicated: 2 }[delivery];
    for (let fixIndex = 0; fixIndex < fixCount && appProcess.isAlive(); fixIndex += 1) {
      const fix = measureFix(appProcess, movement);
      await Promise.all(range(copyCount).map(() => locationProvider.emitFix(fix)));
      clock.emitTick();
    }
  }

  return {
    measuredFixes,
    deliverMovement,
    async deliverLateFix({ adapters }: Simulator, newerFixCount: number): Promise<void> {
      const fix = measuredFixes.at(-1 - newerFixCount);
      const newerFixes = measuredFixes.slice(measuredFixes.length - newerFixCount);
      if (fix && !precedesShortStepBack(fix, newerFixes)) await adapters.locationProvider.emitFix(fix);
    },
    deliverBadFix(simulator: Simulator, badValues: Partial<Fix>): Promise<void> {
      return simulator.adapters.locationProvider.emitFix({ ...measureFix(simulator, STEADY_WALK), ...badValues });
    },
    /** Some phones stamp fixes with the device's time, and others with the satellites'. */
    changeClock({ adapters }: Simulator, offsetMs: number, affectsFixes: boolean): void {
      adapters.clock.shiftWallClock(offsetMs);
      if (!affectsFixes) clockOffsetMs -= offsetMs;
    },
  };
}
