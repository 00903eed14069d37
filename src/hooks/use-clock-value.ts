import { useCallback, useSyncExternalStore } from "react";
import type { Clock } from "@/ports/clock";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

/** Renders again when a clock tick changes the result of `readValue`, but never while the screen is hidden. */
export function useClockValue(readValue: (clock: Clock) => number): number {
  const { clock } = useRuntime();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? clock.subscribeToTicks(onChange) : () => undefined),
    [clock, isVisible],
  );

  return useSyncExternalStore(subscribe, () => readValue(clock));
}
