import type { Scenario } from "./feature-preview";

/** One scenario for each key of `table`. The key `tooFar` with `prefix` "route" gives the name "route-too-far". */
export function createScenarios<Key extends string, Value>(
  prefix: string,
  table: Record<Key, Value>,
  createScenario: (key: Key, value: Value) => Scenario,
): Record<string, Scenario> {
  const entries = (Object.keys(table) as Key[]).map((key) => {
    const suffix = key.replace(/[A-Z]+/g, "-$&").toLowerCase();
    return [`${prefix}-${suffix}`, createScenario(key, table[key])] as const;
  });
  return Object.fromEntries(entries);
}
