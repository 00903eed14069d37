import { useEffect } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";
import { useRuntime } from "./use-runtime";

export function useKeepScreenAwake(): void {
  const { device } = useRuntime();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? device.keepScreenAwake() : undefined), [device, isVisible]);
}
