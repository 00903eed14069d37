import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { clamp } from "@/utils/clamp";
import type { RawManeuver, RawRoute } from "../raw-route";
import type { Maneuver } from "../route";
import { classifyTurn, DIRECTION_SAMPLE_M, MIN_FULL_TURN_DEG } from "./classify-turn";
import type { MeasuredLine } from "./measured-line";

/** Guidance advances 15 m before a turn and arrives 20 m before the end, so it could not show a shorter leg. */
export const MIN_LEG_M = 20;

/** Within a fix's error of a junction, the user may be on any of its ways, so left and right are unknown. */
const MIN_FIRST_TURN_OFFSET_M = 5;

const MIN_DIRECTION_SAMPLE_M = 3;

/** Maneuvers that a change of direction does not describe, most important first. */
export const LANDMARK_MANEUVERS: Maneuver[] = ["ferry", "roundabout", "exitLeft", "exitRight", "merge", "stairs"];
const LEFT_TURNS: Maneuver[] = ["slightLeft", "left", "sharpLeft"];
const RIGHT_TURNS: Maneuver[] = ["slightRight", "right", "sharpRight"];
const FORK_MANEUVERS: Maneuver[] = ["keepLeft", "keepRight"];

interface CondensedManeuver extends RawManeuver {
  turnDeg: number;
}

interface ManeuverGroup {
  first: RawManeuver;
  last: RawManeuver;
  members: RawManeuver[];
}

/** Going straight on is worth an instruction only where the name changes. */
function dropStraightManeuvers<Item extends RawManeuver>(maneuvers: Item[], startName: string | null): Item[] {
  let lastKnownName = startName;
  return maneuvers.filter(({ maneuver, name }) => {
    const hasNewName = name !== null && name !== lastKnownName;
    lastKnownName = name ?? lastKnownName;
    return maneuver !== "continue" || hasNewName;
  });
}

function isTurnAtStart({ maneuver, startIndex }: RawManeuver, line: MeasuredLine): boolean {
  return line.getOffsetM(startIndex) < MIN_FIRST_TURN_OFFSET_M && !LANDMARK_MANEUVERS.includes(maneuver);
}

function groupNearbyManeuvers(maneuvers: RawManeuver[], line: MeasuredLine): ManeuverGroup[] {
  const groups: ManeuverGroup[] = [];
  for (const maneuver of maneuvers) {
    const group = groups[groups.length - 1];
    if (group && line.getOffsetM(maneuver.startIndex) - line.getOffsetM(group.first.startIndex) < MIN_LEG_M) {
      // A change of name just before a turn must not move the instruction away from the turn.
      if (group.first.maneuver === "continue") group.first = maneuver;
      group.last = maneuver;
      group.members.push(maneuver);
    } else {
      groups.push({ first: maneuver, last: maneuver, members: [maneuver] });
    }
  }
  return groups;
}

function clampSampleM(availableM: number): number {
  return clamp(availableM, MIN_DIRECTION_SAMPLE_M, DIRECTION_SAMPLE_M);
}

/** The net change of direction across `group`, measured without reaching past its neighbours in `maneuvers`. */
function measureTurnDeg(line: MeasuredLine, { first, last }: ManeuverGroup, maneuvers: RawManeuver[]): number {
  const [previous, next] = [maneuvers[maneuvers.indexOf(first) - 1], maneuvers[maneuvers.indexOf(last) + 1]];
  const startM = line.getOffsetM(first.startIndex);
  const endM = line.getOffsetM(last.endIndex);
  const approachM = previous ? startM - line.getOffsetM(previous.endIndex) : Infinity;
  const departureM = next ? line.getOffsetM(next.startIndex) - endM : Infinity;
  const approachDeg = line.getDirectionDeg(startM - clampSampleM(approachM), startM);
  const departureDeg = line.getDirectionDeg(endM, endM + clampSampleM(departureM));
  return normalizeSignedAngleDeg(departureDeg - approachDeg);
}

function chooseDirection({ first, last }: ManeuverGroup, turnDeg: number): Maneuver {
  if (FORK_MANEUVERS.includes(last.maneuver) && Math.abs(turnDeg) < MIN_FULL_TURN_DEG) return last.maneuver;
  const direction = classifyTurn(turnDeg);
  if (direction !== "continue" || first !== last) return direction;

  // The line barely bends, but the router saw a choice of ways here, so the side is still worth telling.
  if (LEFT_TURNS.includes(first.maneuver)) return "keepLeft";
  return RIGHT_TURNS.includes(first.maneuver) ? "keepRight" : first.maneuver;
}

function mergeGroup(group: ManeuverGroup, turnDeg: number): CondensedManeuver {
  const [landmark] = LANDMARK_MANEUVERS.flatMap((kind) => group.members.filter(({ maneuver }) => maneuver === kind));
  return {
    maneuver: landmark?.maneuver ?? chooseDirection(group, turnDeg),
    startIndex: group.first.startIndex,
    endIndex: group.last.endIndex,
    elapsedMs: group.first.elapsedMs,
    name: group.last.name,
    exitNumber: landmark?.exitNumber ?? null,
    turnDeg,
  };
}

/** The street or trail on which the route begins, after any junction at its very start. */
export function findStartName({ maneuvers, startName }: RawRoute, line: MeasuredLine): string | null {
  const junction = maneuvers.findLast((maneuver) => isTurnAtStart(maneuver, line));
  return junction ? junction.name : startName;
}

/** The maneuvers worth an instruction, at least `MIN_LEG_M` from each other and from the last leg's end at `endM`. */
export function condenseManeuvers(rawRoute: RawRoute, line: MeasuredLine, endM: number): CondensedManeuver[] {
  const informativeManeuvers = dropStraightManeuvers(rawRoute.maneuvers, rawRoute.startName);
  const innerManeuvers = informativeManeuvers.filter(
    (maneuver) => !isTurnAtStart(maneuver, line) && endM - line.getOffsetM(maneuver.startIndex) >= MIN_LEG_M,
  );
  const mergedManeuvers = groupNearbyManeuvers(innerManeuvers, line).map((group) =>
    mergeGroup(group, measureTurnDeg(line, group, informativeManeuvers)),
  );
  // Opposite turns in one group cancel out, and going straight on from the start needs no instruction.
  return dropStraightManeuvers(mergedManeuvers, findStartName(rawRoute, line)).filter(
    ({ maneuver, startIndex }) => maneuver !== "continue" || line.getOffsetM(startIndex) >= MIN_LEG_M,
  );
}
