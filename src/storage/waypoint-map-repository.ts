import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import type { Bounds } from "@/domain/geo/bounds";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader } from "@/ports/sql-database";
import { countWaypoints, WAYPOINT_COLUMNS } from "./waypoint-repository";

/** A map serialises its waypoints in one slice of the JS thread. */
export const MAX_MAP_WAYPOINT_COUNT = 1000;

/** Cells on each axis. Points on the far edges make one more, and 31 × 31 is within `MAX_MAP_WAYPOINT_COUNT`. */
const GRID_SIZE = 30;

/** The waypoints in an area, with `x` and `y` from 0 to 1 across it. `x` continues over the antimeridian. */
const WAYPOINTS_IN_AREA = `(
  SELECT rowid AS sequenceNumber, *, (lon - ?1 + 360 * (lon < ?1)) / ?2 AS x, (lat - ?3) / (?4 - ?3) AS y
  FROM waypoints WHERE lat BETWEEN ?3 AND ?4 AND x <= 1
)`;

/**
 * The first of these that is within `MAX_MAP_WAYPOINT_COUNT`: all waypoints, those in `area`, or the last one added to
 * each cell of a grid over `area`.
 */
export async function listMapWaypoints(reader: SqlReader, area: Bounds): Promise<Waypoint[]> {
  const selection = `SELECT ${WAYPOINT_COLUMNS.join()}`;
  if ((await countWaypoints(reader)) <= MAX_MAP_WAYPOINT_COUNT) return reader.query(`${selection} FROM waypoints`);

  const [west, south, east, north] = area;
  const parameters = [normalizeSignedAngleDeg(west), east - west, south, north];
  const waypointsInArea = await reader.query<Waypoint>(
    `${selection} FROM ${WAYPOINTS_IN_AREA} LIMIT ${MAX_MAP_WAYPOINT_COUNT + 1}`,
    parameters,
  );
  if (waypointsInArea.length <= MAX_MAP_WAYPOINT_COUNT) return waypointsInArea;

  return reader.query(
    `${selection} FROM waypoints WHERE rowid IN (
       SELECT max(sequenceNumber) FROM ${WAYPOINTS_IN_AREA}
       GROUP BY CAST(x * ${GRID_SIZE} AS INTEGER), CAST(y * ${GRID_SIZE} AS INTEGER)
     )`,
    parameters,
  );
}
