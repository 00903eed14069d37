import { useEffect, useState } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

/** Degrees from true north, or null when unavailable. The sensor runs only while `isEnabled` on a visible screen. */
export function useCompassHeading(isEnabled: boolean): number | null {
  const { compass } = useRuntime();
  const isActive = useIsScreenVisible() && isEnabled;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return undefined;
    const unsubscribe = compass.subscribeToHeading(setHeadingDeg);
    return () => {
      unsubscribe();
      setHeadingDeg(null);
    };
  }, [compass, isActive]);

  return headingDeg;
}
