import { useMemo } from "react";

/** A copy of `value`, which must be plain JSON data, whose identity changes only when its content does. */
export function useStableValue<Value extends object | null>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}
