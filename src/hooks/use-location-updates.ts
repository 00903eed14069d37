import { useEffect } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

/** Keeps the receiver on for as long as the calling screen is visible. */
export function useLocationUpdates(): void {
  const { location } = useRuntime();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? location.requestUpdates("foreground") : undefined), [location, isVisible]);
}
