import { buf as getChecksum } from "crc-32";
import type { Fix } from "./fix";

/** An hour at 1 Hz. The background task lags behind the watcher by minutes at most. */
export const MAX_FIX_KEY_COUNT = 3600;

const position = new Float64Array(2);
const positionBytes = new Uint8Array(position.buffer);

/**
 * Equal for two deliveries of one fix. A time alone is not unique, because it recurs after the clock is set back.
 * The position is shortened to a checksum, because a trip stores the keys.
 */
export function getFixKey({ ts, lat, lon }: Fix): string {
  position.set([lat, lon]);
  return `${Math.round(ts)},${getChecksum(positionBytes)}`;
}

/** Removes the oldest key once `fixKeys` has more than `MAX_FIX_KEY_COUNT`. */
export function addFixKey(fixKeys: Set<string>, fixKey: string): void {
  fixKeys.add(fixKey);
  if (fixKeys.size <= MAX_FIX_KEY_COUNT) return;
  const [oldestKey = ""] = fixKeys;
  fixKeys.delete(oldestKey);
}
