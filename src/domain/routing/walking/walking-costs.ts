/**
 * A cost is in metres of level footpath. Except for the preference for paths and pavements, the values follow
 * Valhalla's pedestrian defaults, so that the device and a server choose alike.
 */
import { getBarrierAccess } from "./foot-access";
import { isRoad, type Tags, type Way, type WayKind } from "./way";

/** Indexed by SAC grade: the slower pace, multiplied by a reluctance to use the grade. */
const GRADE_FACTORS = [1, 1.39, 2.19, 3.47, 7.5, 14, 26.7];

const DRIVEWAY_FACTOR = 5;
/** A square is mapped as its outline, which nobody follows unless it is the only connection. */
const AREA_OUTLINE_FACTOR = 5;
const ALLEY_FACTOR = 2;
const ROUNDABOUT_FACTOR = 2;
const BESIDE_PAVEMENT_FACTOR = 1.3;
const MAJOR_ROAD_FACTOR = 1.12;
const STREET_FACTOR = 1.04;

const NAME_CHANGE_COST = 7;
const STAIRS_COST = 42;
const GATE_COST = 57;
const RESTRICTED_COST = 850;
/** The tiles hold no timetable, so a ferry is the last resort. */
const FERRY_COST = 30_000;

const PAVEMENT_SIDES = new Set<string | undefined>(["both", "left", "right", "yes"]);
const GATES = new Set<string | undefined>(["gate", "lift_gate", "swing_gate", "sliding_beam", "yes"]);

function getUseFactor(tags: Tags, kind: WayKind): number {
  if (tags.service === "driveway") return DRIVEWAY_FACTOR;
  if (tags.area === "yes") return AREA_OUTLINE_FACTOR;
  if (tags.service === "alley") return ALLEY_FACTOR;
  if (!isRoad({ kind })) return 1;

  if (PAVEMENT_SIDES.has(tags.sidewalk)) return 1;
  if (tags.junction === "roundabout") return ROUNDABOUT_FACTOR;
  if (tags.sidewalk === "separate" || tags.foot === "use_sidepath") return BESIDE_PAVEMENT_FACTOR;
  return kind === "majorRoad" ? MAJOR_ROAD_FACTOR : STREET_FACTOR;
}

/** Never below 1, which the search's estimate relies on. */
export function getCostPerMetre(tags: Tags, kind: WayKind, grade: number): number {
  return (GRADE_FACTORS[grade] ?? 1) * getUseFactor(tags, kind);
}

export function getTransitionCost(previous: Way, next: Way): number {
  if (next.kind === "ferry" && previous.kind !== "ferry") return FERRY_COST;

  const restrictionCost = next.isRestricted && !previous.isRestricted ? RESTRICTED_COST : 0;
  if (next.kind === "stairs" && next !== previous) return restrictionCost + STAIRS_COST;
  return next.name === previous.name ? restrictionCost : restrictionCost + NAME_CHANGE_COST;
}

export function getBarrierCost(tags: Tags): number {
  switch (getBarrierAccess(tags)) {
    case "forbidden":
      return Infinity;
    case "restricted":
      return RESTRICTED_COST;
    case "allowed":
      return 0;
    case null:
      return GATES.has(tags.barrier) ? GATE_COST : 0;
  }
}
