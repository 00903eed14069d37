import { directionsAtom } from "@/atoms/navigation-atoms";
import type { Directions } from "@/domain/navigation/directions";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

export const WALK_100_M_MS = 72_000;

export function getDirections({ runtime }: SimulatedApp): Directions | null {
  return runtime.store.get(directionsAtom);
}
