import { MIN_TRACE_POINT_COUNT } from "@/domain/traces/trace";
import { type ElementRule, findChildRule, GPX_ELEMENT } from "./gpx-elements";
import { createTagScanner } from "./tag-scanner";

export interface ContentCounts {
  traceCount: number;
  waypointCount: number;
  /** Of the longest track or route. */
  maxPointCount: number;
}

/**
 * Returns a function to call with each consecutive chunk of one GPX document. It adds the document's content to `counts`,
 * and never more than `createGpxReader` finds in well-formed XML.
 */
export function createGpxCounter(counts: ContentCounts): (text: string) => void {
  /** A stack of `depth` rules. */
  const openRules: ElementRule[] = [];
  let depth = 0;
  let pointCount = 0;

  function openElement(name: string): boolean {
    const parentRule = openRules[depth - 1];
    const rule = parentRule ? findChildRule(parentRule, name) : GPX_ELEMENT;
    openRules[depth] = rule;
    depth += 1;
    if (rule.kind === "point") {
      pointCount += 1;
      if (pointCount === MIN_TRACE_POINT_COUNT) counts.traceCount += 1;
      if (pointCount > counts.maxPointCount) counts.maxPointCount = pointCount;
    } else if (rule.kind === "waypoint") {
      counts.waypointCount += 1;
    } else if (rule.kind === "track") {
      pointCount = 0;
    }
    return rule === GPX_ELEMENT || rule.kind === "track" || rule.kind === "segment";
  }

  function closeElement(): void {
    depth -= 1;
  }

  return createTagScanner({ openElement, closeElement });
}
