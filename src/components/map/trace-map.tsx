import type { Coordinates } from "@/domain/geo/coordinates";

/** A map that fills its parent and fits a stored trace. `dimmedSegments` are the parts that a trim would remove. */
// SKELETON
export function TraceMap(_props: {
  segments: Coordinates[][];
  dimmedSegments?: Coordinates[][];
  cursor?: Coordinates | null;
}) {
  return null;
}
