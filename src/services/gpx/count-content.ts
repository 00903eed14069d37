import { createGpxReader } from "@/domain/gpx/gpx-reader";
import { assertWithinLimit } from "@/domain/gpx/import-error";
import { createTextDecoder } from "@/domain/gpx/text-decoder";
import { MIN_TRACE_POINT_COUNT } from "@/domain/traces/trace";
import type { GpxDocument, WaypointLimit } from "./gpx-documents";

/** Below this share of a limit, what has been read says too little about the rest of the file. */
const MIN_LIMIT_FRACTION = 0.05;
/** Less than 1, because the elements of a file differ in size. */
const MAX_PROJECTED_LIMIT_FRACTION = 0.8;

/** The first `readFraction` of the file's bytes has used `limitFraction` of a limit on traces or waypoints. */
export function mayExceedLimit(limitFraction: number, readFraction: number): boolean {
  return limitFraction >= MIN_LIMIT_FRACTION && limitFraction / readFraction > MAX_PROJECTED_LIMIT_FRACTION;
}

/** Rejects when `documents` have too many traces or waypoints. It stores nothing, so it is quicker than an import. */
export async function assertCountsWithinLimits(documents: GpxDocument[], waypointLimit: WaypointLimit): Promise<void> {
  let traceCount = 0;
  let waypointCount = 0;
  let trackPointCount = 0;

  for (const { streamBytes } of documents) {
    const decodeText = createTextDecoder();
    const reader = createGpxReader({
      onPoint() {
        trackPointCount += 1;
      },
      onTrackEnd() {
        if (trackPointCount >= MIN_TRACE_POINT_COUNT) traceCount += 1;
        trackPointCount = 0;
        assertWithinLimit("traceCount", traceCount);
      },
      onWaypoint() {
        waypointCount += 1;
        assertWithinLimit(waypointLimit, waypointCount);
      },
    });
    await streamBytes(async (bytes) => reader.write(decodeText(bytes)));
    reader.end();
  }
}
