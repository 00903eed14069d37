import { getWayAccess } from "./foot-access";
import { getCostPerMetre } from "./walking-costs";
import type { Tags, Way, WayKind } from "./way";

const SAC_SCALE = [
  "hiking",
  "mountain_hiking",
  "demanding_mountain_hiking",
  "alpine_hiking",
  "demanding_alpine_hiking",
  "difficult_alpine_hiking",
];

export const MAX_GRADE = SAC_SCALE.length;

const RESTRICTED_SERVICES = new Set<string | undefined>(["driveway", "parking_aisle", "drive-through"]);

function getKind(tags: Tags): WayKind {
  switch (tags.highway) {
    case "trunk":
    case "trunk_link":
    case "primary":
    case "primary_link":
    case "secondary":
    case "secondary_link":
      return "majorRoad";
    case "tertiary":
    case "tertiary_link":
    case "unclassified":
    case "residential":
    case "living_street":
    case "road":
      return "street";
    case "service":
      return "service";
    case "track":
      return "track";
    case "steps":
      return "stairs";
    case "footway":
    case "cycleway":
    case "pedestrian":
      return tags.footway === "crossing" ? "crossing" : "footway";
    default:
      return tags.route === "ferry" ? "ferry" : "path";
  }
}

/** The hardest of the listed grades, each by its name or as `T4`. */
function parseSacScale(sacScale: string): number {
  const grades = sacScale
    .split(/[\s;,-]+/)
    .map((value) => Number(/^T([1-6])/i.exec(value)?.[1] ?? SAC_SCALE.indexOf(value) + 1));
  return Math.max(...grades);
}

function getGrade({ sac_scale: sacScale, via_ferrata_scale: viaFerrataScale }: Tags): number {
  if (sacScale !== undefined) return parseSacScale(sacScale);
  // A cabled path without a grade must not pass for an easy one.
  return viaFerrataScale === undefined || viaFerrataScale === "0" ? 0 : MAX_GRADE;
}

function getLevel({ bridge, tunnel, layer }: Tags): number {
  if (bridge !== undefined && bridge !== "no") return Math.max(1, Number(layer) || 1);
  if (tunnel !== undefined && tunnel !== "no" && tunnel !== "building_passage")
    return Math.min(-1, Number(layer) || -1);
  return 0;
}

function getOnewayDirection(tags: Tags): number {
  if (tags["oneway:foot"] === "yes" || tags.conveying === "forward") return 1;
  return tags["oneway:foot"] === "-1" || tags.conveying === "backward" ? -1 : 0;
}

/** Null for a way that is closed to pedestrians. */
export function describeWay(tags: Tags): Way | null {
  const access = getWayAccess(tags);
  if (access === "forbidden") return null;

  const kind = getKind(tags);
  const grade = getGrade(tags);
  return {
    kind,
    name: tags.name ?? tags.ref ?? null,
    trailName: tags.trail_name ?? null,
    grade,
    level: getLevel(tags),
    onewayDirection: getOnewayDirection(tags),
    isRestricted: access === "restricted" || RESTRICTED_SERVICES.has(tags.service),
    costPerMetre: getCostPerMetre(tags, kind, grade),
  };
}
