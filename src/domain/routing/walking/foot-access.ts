import type { Tags } from "./way";

type FootAccess = "allowed" | "restricted" | "forbidden";

const ACCESS_BY_VALUE = new Map<string | undefined, FootAccess>([
  ["yes", "allowed"],
  ["designated", "allowed"],
  ["official", "allowed"],
  ["permissive", "allowed"],
  ["public", "allowed"],
  ["use_sidepath", "allowed"],
  ["customers", "restricted"],
  ["delivery", "restricted"],
  ["destination", "restricted"],
  ["permit", "restricted"],
  ["private", "restricted"],
  ["residents", "restricted"],
  ["no", "forbidden"],
  ["agricultural", "forbidden"],
  ["discouraged", "forbidden"],
  ["emergency", "forbidden"],
  ["forestry", "forbidden"],
  ["military", "forbidden"],
  ["psv", "forbidden"],
]);

/** Any other `highway` value, such as `cycleway` or `bridleway`, needs a `foot` or `sac_scale` tag. */
const WALKABLE_HIGHWAYS = new Set<string | undefined>([
  ...["trunk", "primary", "secondary", "tertiary"].flatMap((highway) => [highway, `${highway}_link`]),
  ...["unclassified", "residential", "living_street", "road", "service", "track"],
  ...["pedestrian", "footway", "path", "steps", "corridor", "elevator", "platform"],
]);

/** No tag opens these to walkers. A via ferrata needs climbing equipment, which no SAC grade implies. */
const EXCLUDED_HIGHWAYS = new Set<string | undefined>([
  "motorway",
  "motorway_link",
  "construction",
  "proposed",
  "via_ferrata",
]);

const SOLID_BARRIERS = new Set<string | undefined>(["wall", "fence", "debris", "jersey_barrier", "barrier_board"]);

/** The specific `foot` tag overrides the general `access` tag, which overrides the default of the way's type. */
export function getWayAccess(tags: Tags): FootAccess {
  if (EXCLUDED_HIGHWAYS.has(tags.highway)) return "forbidden";

  const footAccess = ACCESS_BY_VALUE.get(tags.foot);
  if (footAccess) return footAccess;

  const isWalkable = WALKABLE_HIGHWAYS.has(tags.highway) || tags.sac_scale !== undefined || tags.route === "ferry";
  if (!isWalkable || tags.motorroad === "yes") return "forbidden";
  return ACCESS_BY_VALUE.get(tags.access) ?? "allowed";
}

/** Null when the barrier's tags say nothing about access and it can be opened or walked round. */
export function getBarrierAccess(tags: Tags): FootAccess | null {
  const footAccess = ACCESS_BY_VALUE.get(tags.foot);
  if (footAccess) return footAccess;
  if (tags.locked === "yes" && tags.barrier === "gate") return "forbidden";
  return ACCESS_BY_VALUE.get(tags.access) ?? (SOLID_BARRIERS.has(tags.barrier) ? "forbidden" : null);
}
