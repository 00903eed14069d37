type TextKind = "altitude" | "time" | "pointDetails" | "trackName" | "traceDetails" | "name" | "note" | "symbol";
type ParentKind = "container" | "track" | "segment" | "point" | "waypoint";

/** What the reader does with an element, and which of its children it reads. */
export interface ElementRule {
  kind: TextKind | ParentKind;
  hasText: boolean;
  children: Map<string, ElementRule>;
}

function defineText(kind: TextKind): ElementRule {
  return { kind, hasText: true, children: new Map() };
}

function defineParent(kind: ParentKind, children: Record<string, ElementRule>): ElementRule {
  return { kind, hasText: false, children: new Map(Object.entries(children)) };
}

const ALTITUDE_AND_TIME = { ele: defineText("altitude"), time: defineText("time") };

const POINT = defineParent("point", {
  ...ALTITUDE_AND_TIME,
  extensions: defineParent("container", { pointDetails: defineText("pointDetails") }),
});

/** Anything that is not listed under `GPX_ELEMENT` is skipped with all its descendants. */
export const SKIPPED_ELEMENT = defineParent("container", {});

/** GPX 1.0 and 1.1 agree on all of these. A route is read as a track with one segment. */
export const GPX_ELEMENT = defineParent("container", {
  wpt: defineParent("waypoint", {
    ...ALTITUDE_AND_TIME,
    name: defineText("name"),
    cmt: defineText("note"),
    desc: defineText("note"),
    sym: defineText("symbol"),
  }),
  rte: defineParent("track", { name: defineText("trackName"), rtept: POINT }),
  trk: defineParent("track", {
    name: defineText("trackName"),
    extensions: defineParent("container", { traceDetails: defineText("traceDetails") }),
    trkseg: defineParent("segment", { trkpt: POINT }),
    // Some loggers omit the segment.
    trkpt: POINT,
  }),
});

export function removePrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

export function findChildRule({ children }: ElementRule, name: string): ElementRule {
  // Few files prefix the GPX elements, so the name is first looked up as it is.
  return children.get(name) ?? children.get(removePrefix(name)) ?? SKIPPED_ELEMENT;
}
