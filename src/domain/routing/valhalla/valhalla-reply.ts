import { decode } from "@mapbox/polyline";
import { cumsum } from "d3-array";
import { z } from "zod/v3";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import type { RawManeuver, RawRoute } from "../raw-route";
import { type Maneuver, RoutingError, type RoutingFailure } from "../route";

const SHAPE_PRECISION = 6;
const ROUNDABOUT_EXIT_TYPE = 27;

/** Valhalla's maneuver types. Departure (1-3), arrival (4-6) and leaving a roundabout (27) are no step of their own. */
const MANEUVERS_BY_TYPE: Record<number, Maneuver> = {
  7: "continue", // name change
  8: "continue",
  9: "slightRight",
  10: "right",
  11: "sharpRight",
  12: "uTurn",
  13: "uTurn",
  14: "sharpLeft",
  15: "left",
  16: "slightLeft",
  17: "continue", // ramp
  18: "keepRight", // ramp
  19: "keepLeft", // ramp
  20: "exitRight",
  21: "exitLeft",
  22: "continue",
  23: "keepRight",
  24: "keepLeft",
  25: "merge",
  26: "roundabout",
  28: "ferry",
  29: "continue", // leave a ferry
  37: "merge",
  38: "merge",
  39: "continue", // lift
  40: "stairs",
  41: "stairs", // escalator
  42: "continue", // enter a building
  43: "continue", // leave a building
  44: "continue", // level change
};

const FAILURES_BY_ERROR_CODE: Record<number, RoutingFailure> = {
  154: "tooFar",
  170: "noRoute", // unconnected regions
  171: "noRoute", // no way near a location
  441: "noRoute", // unreachable location
  442: "noRoute",
};

const maneuverSchema = z.object({
  type: z.number().int(),
  begin_shape_index: z.number().int().nonnegative(),
  /** In seconds, up to the next maneuver. */
  time: z.number().finite().nonnegative(),
  street_names: z.array(z.string()).optional(),
  begin_street_names: z.array(z.string()).optional(),
  ferry: z.boolean().optional(),
  roundabout_exit_count: z.number().int().safe().nonnegative().optional(),
});

const routeReplySchema = z.object({
  trip: z.object({
    summary: z.object({ time: z.number().finite().nonnegative() }),
    legs: z.tuple([z.object({ shape: z.string(), maneuvers: z.array(maneuverSchema) })]),
  }),
});

const errorReplySchema = z.object({ error_code: z.number().int() });
const statusReplySchema = z.object({ version: z.string(), tileset_last_modified: z.number() });

type ValhallaManeuver = z.infer<typeof maneuverSchema>;

function getStreetName(maneuver: ValhallaManeuver | undefined): string | null {
  return maneuver?.begin_street_names?.[0] || maneuver?.street_names?.[0] || null;
}

function convertManeuvers(maneuvers: ValhallaManeuver[]): RawManeuver[] {
  const endTimesMs = cumsum(maneuvers, ({ time }) => time * 1000);
  return maneuvers.flatMap((current, index) => {
    const isDepartureByFerry = index === 0 && current.ferry === true;
    const maneuver = isDepartureByFerry ? "ferry" : MANEUVERS_BY_TYPE[current.type];
    if (!maneuver) return [];

    const next = maneuvers[index + 1];
    const completion = maneuver === "roundabout" && next?.type === ROUNDABOUT_EXIT_TYPE ? next : current;
    return {
      maneuver,
      startIndex: current.begin_shape_index,
      endIndex: completion.begin_shape_index,
      elapsedMs: endTimesMs[index - 1] ?? 0,
      name: getStreetName(completion),
      exitNumber: current.roundabout_exit_count || null,
    };
  });
}

function createReplyError(status: number, body: unknown): RoutingError {
  const errorCode = errorReplySchema.safeParse(body).data?.error_code;
  const isUnavailable = status === 429 || status >= 500;
  const failure = FAILURES_BY_ERROR_CODE[errorCode ?? 0] ?? (isUnavailable ? "noConnection" : "invalidReply");
  return new RoutingError(failure, `router replied with status ${status} and error_code ${errorCode}`);
}

/** Throws `RoutingError` for an error reply and for one that is not a valid route. */
export function parseRouteReply(status: number, body: unknown): RawRoute {
  if (status !== 200) throw createReplyError(status, body);

  const { data, error } = routeReplySchema.safeParse(body);
  if (!data) throw new RoutingError("invalidReply", `reply is not a route: ${error.message}`);

  const [{ shape, maneuvers }] = data.trip.legs;
  const polyline = decode(shape, SHAPE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
  if (polyline.length < 2 || !polyline.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RoutingError("invalidReply", "shape must have at least 2 points, all within coordinate range");
  }
  const shapeIndices = maneuvers.map((maneuver) => maneuver.begin_shape_index);
  if (shapeIndices.some((shapeIndex, index) => shapeIndex > (shapeIndices[index + 1] ?? polyline.length - 1))) {
    throw new RoutingError("invalidReply", `begin_shape_index must ascend and be below ${polyline.length}`);
  }

  return {
    polyline,
    startName: getStreetName(maneuvers[0]),
    maneuvers: convertManeuvers(maneuvers),
    durationMs: data.trip.summary.time * 1000,
    hardestGrade: null,
  };
}

/** A reply echoes the requested locations, so only its shape shows that a server ignored `search_cutoff`. */
export function assertSnapDistances({ polyline }: RawRoute, from: Coordinates, to: Coordinates, limitM: number): void {
  const [pathStart = from, pathEnd = to] = [polyline[0], polyline[polyline.length - 1]];
  const snapDistanceM = Math.max(getDistanceM(from, pathStart), getDistanceM(pathEnd, to));
  if (snapDistanceM > limitM) {
    throw new RoutingError("noRoute", `snapDistanceM ${Math.round(snapDistanceM)} exceeds limitM ${limitM}`);
  }
}

export function isStatusReply(status: number, body: unknown): boolean {
  return status === 200 && statusReplySchema.safeParse(body).success;
}
