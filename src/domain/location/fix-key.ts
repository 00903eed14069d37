import type { Fix } from "./fix";

/** At 1 Hz, this spans a delivery lag of 10 s and a step back of 10 s, and the stored trip still fits one database page. */
const MAX_RECENT_KEY_COUNT = 25;

/** Equal for two deliveries of one fix. A time alone is not unique, because it recurs after the clock is set back. */
export function getFixKey({ ts, receiverTs = ts, lat, lon }: Fix): string {
  return `${receiverTs},${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function addRecentFixKey(recentKeys: readonly string[], key: string): string[] {
  return recentKeys.slice(1 - MAX_RECENT_KEY_COUNT).concat(key);
}
