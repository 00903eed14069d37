import { useCallback, useSyncExternalStore } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

/** Unix milliseconds, rounded down to `resolutionMs`. It causes no render while the screen is hidden. */
export function useCurrentTime(resolutionMs: number): number {
  const { clock } = useRuntime();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? clock.subscribeToTicks(onChange) : () => undefined),
    [clock, isVisible],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getTimeMs() / resolutionMs) * resolutionMs);
}
