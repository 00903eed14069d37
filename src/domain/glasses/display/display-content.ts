import type { Fix } from "@/domain/location/fix";
import type { Directions } from "@/domain/navigation/directions";
import type { Maneuver } from "@/domain/routing/route";
import type { Trip } from "@/domain/trip/trip";
import { getCompassPoint } from "@/domain/units/units";
import { transliterateText } from "./display-text";
import { createReadoutFormatter, type Readout, type UnitFormatter } from "./readouts";
import type { DirectionSymbol } from "./symbols";

/** Translated texts, short enough for one line of the display. */
interface DisplayLabels extends Record<Exclude<Directions["kind"], "turn">, string> {
  altitude: string;
  course: string;
  paused: string;
  exit: string;
  maneuvers: Record<Maneuver, string>;
}

interface DisplayInput {
  /** Null when the newest fix is stale. */
  fix: Fix | null;
  trip: Trip;
  /** Null when not navigating, and in the data-only layout. */
  directions: Directions | null;
  /** Shown with directions. It also grows when no trip is running. */
  travelledDistanceM: number;
  formatter: UnitFormatter;
  labels: DisplayLabels;
}

export type Pair<Item> = [left: Item, right: Item];

type MainContent =
  | { kind: "data"; headerLabels: Pair<string>; header: Pair<Readout>; speed: Readout }
  | { kind: "arrow"; symbol: DirectionSymbol; distance: Readout }
  /** An arrow is relative to the course, so a compass point replaces it while the course is unknown. */
  | { kind: "compassPoint"; compassPoint: string; distance: Readout }
  | { kind: "noFix"; distance: Readout }
  | { kind: "arrived" };

/** What the display says, from top to bottom, before it has positions. */
export interface DisplayContent {
  main: MainContent;
  /** Wordings of one message, longest first. The first that fits is shown. */
  messageVariants: string[];
  tripStatus: string | null;
  footer: Pair<Readout>;
}

type Turn = Extract<Directions, { kind: "turn" }>;

/** At a fork the measured angle can be near zero or on the other side, so a maneuver that names a side decides. */
const MANEUVER_ANGLES_DEG: Partial<Record<Maneuver, number>> = {
  continue: 0,
  slightLeft: -45,
  keepLeft: -45,
  exitLeft: -45,
  left: -90,
  sharpLeft: -135,
  slightRight: 45,
  keepRight: 45,
  exitRight: 45,
  right: 90,
  sharpRight: 135,
};

function getTurnSymbol({ maneuver, arrowDeg }: Turn): DirectionSymbol {
  if (maneuver === "arrive") return { kind: "flag" };
  if (maneuver === "uTurn") return { kind: "turn", angleDeg: arrowDeg > 0 ? 180 : -180 };
  return { kind: "turn", angleDeg: MANEUVER_ANGLES_DEG[maneuver] ?? arrowDeg };
}

function getTurnMessageVariants({ maneuver, name, exitNumber }: Turn, labels: DisplayLabels): string[] {
  const action = maneuver === "roundabout" && exitNumber ? `${labels.exit} ${exitNumber}` : labels.maneuvers[maneuver];
  const asciiName = transliterateText(name ?? "");
  const isInOtherScript = !/[a-z]/i.test(asciiName) && /\p{L}/u.test(name ?? "");
  if (isInOtherScript || !/\w/.test(asciiName)) return [action];
  const isShownByArrow = maneuver in MANEUVER_ANGLES_DEG;
  return [`${action}: ${asciiName}`, isShownByArrow ? asciiName : action];
}

function getDirectionsContent(
  directions: Directions,
  formatDistance: (distanceM: number | null) => Readout,
  labels: DisplayLabels,
): Pick<DisplayContent, "main" | "messageVariants"> {
  switch (directions.kind) {
    case "turn":
      return {
        main: { kind: "arrow", symbol: getTurnSymbol(directions), distance: formatDistance(directions.distToStepM) },
        messageVariants: getTurnMessageVariants(directions, labels),
      };
    case "offRoute":
    case "wrongWay":
    case "alongLine":
    case "straightLine": {
      const { kind, arrowDeg, bearingDeg, distanceM } = directions;
      const distance = formatDistance(distanceM);
      return {
        main:
          arrowDeg === null
            ? { kind: "compassPoint", compassPoint: getCompassPoint(bearingDeg), distance }
            : { kind: "arrow", symbol: { kind: "pointer", angleDeg: arrowDeg }, distance },
        messageVariants: [labels[kind]],
      };
    }
    case "noFix":
      return { main: { kind: "noFix", distance: formatDistance(null) }, messageVariants: [labels.noFix] };
    case "arrived":
      return { main: { kind: "arrived" }, messageVariants: [labels.arrived] };
  }
}

export function getDisplayContent(input: DisplayInput): DisplayContent {
  const { fix, trip, directions, travelledDistanceM, formatter, labels } = input;
  const readouts = createReadoutFormatter(formatter);
  const speedMps = fix?.speedMps ?? null;
  const tripStatus = trip.state === "paused" ? labels.paused : null;

  if (!directions) {
    return {
      main: {
        kind: "data",
        headerLabels: [labels.altitude, labels.course],
        header: [readouts.formatAltitude(fix?.altM ?? null), readouts.formatCourse(fix?.courseDeg ?? null)],
        speed: readouts.formatSpeed(speedMps),
      },
      messageVariants: fix ? [] : [labels.noFix],
      tripStatus,
      footer: [readouts.formatTripDistance(trip.distanceM), readouts.formatDuration(trip.movingMs)],
    };
  }

  const liveDirections: Directions = fix || directions.kind === "arrived" ? directions : { kind: "noFix" };
  return {
    ...getDirectionsContent(liveDirections, readouts.formatStepDistance, labels),
    tripStatus,
    footer: [readouts.formatTripDistance(travelledDistanceM), readouts.formatCompactSpeed(speedMps)],
  };
}
