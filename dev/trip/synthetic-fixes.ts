import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { KMH_PER_MPS } from "@/domain/units/units";

/** Pallastunturi, in Lapland. */
export const ORIGIN: Coordinates = { lat: 68.07, lon: 24.08 };
export const START_TIME_MS = Date.UTC(2026, 8, 12, 9, 0, 0);

/** A straight line at a constant speed. A speed of 0 is a rest. */
export interface Leg {
  durationSec: number;
  speedMps: number;
  courseDeg?: number;
  climbM?: number;
}

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return { ...ORIGIN, altM: 400, speedMps: null, courseDeg: null, hAccM: 5, vAccM: 5, ts: START_TIME_MS, ...overrides };
}

/** The duration is rounded to a second, and the speed adjusted to keep `distanceM` exact. */
export function createLeg(distanceM: number, speedKmh: number, options: Partial<Leg> = {}): Leg {
  const durationSec = Math.round((distanceM / speedKmh) * KMH_PER_MPS);
  return { durationSec, speedMps: distanceM / durationSec, ...options };
}

/** Exact fixes at 1 Hz, the first of them at `ORIGIN` and `START_TIME_MS`. `overrides` applies to every fix. */
export function generateFixes(legs: readonly Leg[], overrides: Partial<Fix> = {}): Fix[] {
  let fix = createFix({ speedMps: legs[0]?.speedMps ?? 0, courseDeg: legs[0]?.courseDeg ?? 0 });
  const fixes = [fix];
  for (const { durationSec, speedMps, courseDeg = 0, climbM = 0 } of legs) {
    for (let second = 0; second < durationSec; second += 1) {
      fix = createFix({
        ...offsetCoordinates(fix, speedMps, courseDeg),
        altM: (fix.altM ?? 0) + climbM / durationSec,
        speedMps,
        courseDeg: speedMps > 0 ? courseDeg : null,
        ts: fix.ts + 1000,
      });
      fixes.push(fix);
    }
  }
  return fixes.map((exactFix) => ({ ...exactFix, ...overrides }));
}
