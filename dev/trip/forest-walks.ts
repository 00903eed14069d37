import { quantile, range } from "d3-array";
import type { Trip } from "@/domain/trip/trip";
import { measureFixes } from "./measure-fixes";
import { createReceiverNoise } from "./receiver-noise";
import { createLeg, generateFixes, type Leg } from "./synthetic-fixes";

export const FOREST_WALKS = {
  straight: createLeg(1000, 5),
  slowClimb: createLeg(1000, 1.5, { climbM: 350 }),
  rest: { durationSec: 1800, speedMps: 0 },
} satisfies Record<string, Leg>;

/** The 95th percentiles of absolute error under forest reception, over the seeds 1 to `seedCount`. */
export function measureForestErrors(leg: Leg, seedCount: number): Pick<Trip, "distanceM" | "ascentM"> {
  const exactFixes = generateFixes([leg]);
  const errors = range(1, seedCount + 1).map((seed) => {
    const { distanceM, ascentM } = measureFixes(exactFixes.map(createReceiverNoise("forest", seed)));
    return { distanceM: distanceM - leg.speedMps * leg.durationSec, ascentM: ascentM - (leg.climbM ?? 0) };
  });
  return {
    distanceM: quantile(errors, 0.95, (error) => Math.abs(error.distanceM)) ?? NaN,
    ascentM: quantile(errors, 0.95, (error) => Math.abs(error.ascentM)) ?? NaN,
  };
}
