import { useEffect, useEffectEvent, useState } from "react";

/** The latest `value`, updated at most once per `intervalMs`. */
export function useThrottledValue<Value extends object>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const applyLatestValue = useEffectEvent(() => setThrottledValue(value));
  const isOutdated = throttledValue !== value;

  useEffect(() => {
    if (!isOutdated) return undefined;
    const timeoutId = setTimeout(() => applyLatestValue(), intervalMs);
    return () => clearTimeout(timeoutId);
  }, [isOutdated, throttledValue, intervalMs]);

  return throttledValue;
}
