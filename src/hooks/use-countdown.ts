import { useCallback, useSyncExternalStore } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

/** Whole seconds until `deadlineMs` on the monotonic clock. It causes no render while the screen is hidden. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useRuntime();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? clock.subscribeToTicks(onChange) : () => undefined),
    [clock, isVisible],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((deadlineMs - clock.getMonotonicMs()) / 1000)));
}
