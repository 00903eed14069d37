import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import type { Directions } from "@/domain/navigation/directions";
import { estimateRemainingMs } from "@/domain/navigation/travel-time";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

export const WALK_100_M_MS = 72_000;

export function getDirections({ runtime }: SimulatedApp): Directions | null {
  return runtime.store.get(directionsAtom);
}

export function getRemainingMs({ runtime }: SimulatedApp): number {
  const guidance = runtime.store.get(guidanceAtom);
  return guidance ? estimateRemainingMs(guidance) : NaN;
}
