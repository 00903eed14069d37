import { type ContentCounts, createGpxCounter } from "@/domain/gpx/gpx-counter";
import { assertWithinLimit, IMPORT_LIMITS } from "@/domain/gpx/import-error";
import { createTextDecoder } from "@/domain/gpx/text-decoder";
import type { FileContent } from "./gpx-documents";

/** Well under 1, because content can be uneven. It also bounds the share of a limit that is staged before a refusal. */
const MAX_PROJECTED_LIMIT_FRACTION = 0.5;

/** What the first `byteCount` bytes of a file's documents hold. */
interface ReadProgress extends ContentCounts {
  byteCount: number;
}

/** Each step adds one slice to `counted`, and rejects if that exceeds a limit. */
async function* countSlices({ documents, waypointLimit }: FileContent, counted: ReadProgress): AsyncGenerator<void> {
  for (const document of documents) {
    const decodeText = createTextDecoder();
    const countText = createGpxCounter(counted);
    for await (const slice of document.streamUnverifiedSlices()) {
      countText(decodeText(slice));
      counted.byteCount += slice.length;
      assertWithinLimit("traceCount", counted.traceCount);
      assertWithinLimit("pointsPerTrace", counted.maxPointCount);
      assertWithinLimit(waypointLimit, counted.waypointCount);
      yield;
    }
  }
}

/**
 * Returns a function to call after each imported slice. While a count, projected to the whole file, is near its limit,
 * it counts ahead of the import, which is far quicker than importing. It rejects when a count exceeds its limit.
 */
export function createLookahead(content: FileContent, onCountedSlice: () => Promise<void>) {
  const counted: ReadProgress = { traceCount: 0, waypointCount: 0, maxPointCount: 0, byteCount: 0 };
  const countingSteps = countSlices(content, counted);

  function mayExceedLimit({ traceCount, waypointCount, maxPointCount, byteCount }: ReadProgress): boolean {
    const limitFraction = Math.max(
      traceCount / IMPORT_LIMITS.traceCount,
      maxPointCount / IMPORT_LIMITS.pointsPerTrace,
      waypointCount / IMPORT_LIMITS[content.waypointLimit],
    );
    return limitFraction * (content.byteCount / byteCount) > MAX_PROJECTED_LIMIT_FRACTION;
  }

  return async (imported: ReadProgress): Promise<void> => {
    while (mayExceedLimit(counted.byteCount > imported.byteCount ? counted : imported)) {
      if ((await countingSteps.next()).done) return;
      await onCountedSlice();
    }
  };
}
