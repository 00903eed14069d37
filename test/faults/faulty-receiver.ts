import { range } from "d3-array";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { STALE_FIX_MS } from "@/domain/location/fix-timeline";
import type { Simulator } from "@dev/simulation/simulator";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { createFix } from "@dev/trip/synthetic-fixes";
import type { AppProcess } from "./app-process";
import { MAX_MOVEMENT_FIX_COUNT, type Movement, type RepeatedBatch } from "./fault-events";

export const STEADY_WALK: Movement = {
  fixCount: 30,
  speedMps: 1.4,
  climbMps: 0,
  hAccM: 4,
  isSpeedReported: true,
  delivery: "single",
};

export interface FixHistory {
  measuredFixes: Fix[];
  /** Late fixes that a process had not seen before, and whose times looked current. Nothing shows their order. */
  unorderableFixes: Set<Fix>;
}

export type FaultyReceiver = ReturnType<typeof createFaultyReceiver>;

/** Travels north at 1 Hz, across processes. Noise makes each latitude unique, so a point's `lat` identifies its fix. */
export function createFaultyReceiver() {
  const addNoise = createReceiverNoise("open", 1);
  const measuredFixes: Fix[] = [];
  const unorderableFixes = new Set<Fix>();
  const recipientByFix = new Map<Fix, Simulator>();
  let fixesBeforeShortStepBack: Fix[] = [];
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

  /** A clock that was set back can make the time of an old fix look current. */
  function hasAmbiguousTime({ adapters: { clock } }: Simulator, fix: Fix): boolean {
    // A waiting fix is handled at the launch, which follows one more movement.
    const latestArrivalMs = clock.getTimeMs() + MAX_MOVEMENT_FIX_COUNT * 1000;
    const matchesDeviceClock = clockOffsetMs >= STALE_FIX_MS && fix.ts < latestArrivalMs + STALE_FIX_MS;
    return matchesDeviceClock || fixesBeforeShortStepBack.includes(fix);
  }

  function deliverFix(simulator: Simulator, fix: Fix): Promise<void> {
    const { locationProvider } = simulator.adapters;
    if (locationProvider.isDelivering()) recipientByFix.set(fix, simulator);
    return locationProvider.emitFix(fix);
  }

  async function deliverMovement(appProcess: AppProcess, movement: Movement): Promise<void> {
    const { fixCount, delivery } = movement;
    if (delivery === "batched") {
      const batch = range(fixCount).map(() => measureFix(appProcess, movement));
      await Promise.all(batch.map((fix) => deliverFix(appProcess, fix)));
      return;
    }
    const copyCount = { lost: 0, single: 1, duplicated: 2 }[delivery];
    for (let fixIndex = 0; fixIndex < fixCount && appProcess.isAlive(); fixIndex += 1) {
      const fix = measureFix(appProcess, movement);
      await Promise.all(range(copyCount).map(() => deliverFix(appProcess, fix)));
      appProcess.adapters.clock.emitTick();
    }
  }

  return {
    history: { measuredFixes, unorderableFixes },
    deliverMovement,
    async deliverLateFix(simulator: Simulator, newerFixCount: number): Promise<void> {
      const fix = measuredFixes.at(-1 - newerFixCount);
      if (!fix) return;
      if (recipientByFix.get(fix) !== simulator && hasAmbiguousTime(simulator, fix)) unorderableFixes.add(fix);
      await deliverFix(simulator, fix);
    },
    async deliverRepeatedBatch(simulator: Simulator, { fixCount, newerFixCount }: RepeatedBatch): Promise<void> {
      const deliveredFixes = [...recipientByFix.keys()];
      const endIndex = Math.max(deliveredFixes.length - newerFixCount, fixCount);
      const batch = deliveredFixes.slice(endIndex - fixCount, endIndex);
      // A process may have died before it committed them, and then they look like a step back.
      for (const fix of batch) if (recipientByFix.get(fix) !== simulator) unorderableFixes.add(fix);
      await Promise.all(batch.map((fix) => deliverFix(simulator, fix)));
    },
    deliverBadFix(simulator: Simulator, badValues: Partial<Fix>): Promise<void> {
      return simulator.adapters.locationProvider.emitFix({ ...measureFix(simulator, STEADY_WALK), ...badValues });
    },
    /** Some phones stamp fixes with the device's time, and others with the satellites'. */
    changeClock({ adapters }: Simulator, offsetMs: number, affectsFixes: boolean): void {
      adapters.clock.shiftWallClock(offsetMs);
      if (!affectsFixes) clockOffsetMs -= offsetMs;
      if (offsetMs < 0 && offsetMs > -STALE_FIX_MS) fixesBeforeShortStepBack = [...measuredFixes];
    },
  };
}
