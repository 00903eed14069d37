import { buf as getChecksum } from "crc-32";
import type { Fix } from "./fix";

/** At 1 Hz, this spans a delivery lag of 10 s and a step back of 10 s. */
const MAX_RECENT_KEY_COUNT = 25;

/**
 * Equal for two deliveries of one fix. A time alone is not unique, because it recurs after the clock is set back.
 * The position is shortened to a checksum, because each commit of a trip stores the recent keys.
 */
export function getFixKey({ ts, receiverTs = ts, lat, lon }: Fix): string {
  const positionBytes = new Uint8Array(new Float64Array([lat, lon]).buffer);
  return `${receiverTs},${getChecksum(positionBytes)}`;
}

export function addRecentFixKey(recentKeys: readonly string[], key: string): string[] {
  return recentKeys.slice(1 - MAX_RECENT_KEY_COUNT).concat(key);
}
