import type { Coordinates } from "@/domain/geo/coordinates";
import { normalizeSearchText } from "@/domain/text/search-text";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlValue, SqlWriter } from "@/ports/sql-database";
import { readRowPages } from "./row-pages";

export const WAYPOINT_COLUMNS = [
  "id",
  "name",
  "symbol",
  "note",
  "lat",
  "lon",
  "altM",
  "createdAt",
] as const satisfies (keyof Waypoint)[];

export const WRITTEN_WAYPOINT_COLUMNS = [...WAYPOINT_COLUMNS, "searchName"];
export const WAYPOINT_PLACEHOLDERS = `(${WRITTEN_WAYPOINT_COLUMNS.map(() => "?").join()})`;

const SELECT_PAGED_WAYPOINTS = `SELECT rowid, ${WAYPOINT_COLUMNS.join()} FROM waypoints`;

// INSERT OR REPLACE would give the row a new rowid, which is the order of waypoints.
const UPSERT_WAYPOINT = `
  INSERT INTO waypoints (${WRITTEN_WAYPOINT_COLUMNS.join()}) VALUES ${WAYPOINT_PLACEHOLDERS}
  ON CONFLICT (id) DO UPDATE SET ${WRITTEN_WAYPOINT_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`;

/** In the order of `WRITTEN_WAYPOINT_COLUMNS`. */
export function getWaypointValues(waypoint: Waypoint): SqlValue[] {
  return [...WAYPOINT_COLUMNS.map((column) => waypoint[column]), normalizeSearchText(waypoint.name)];
}

export async function saveWaypoint(transaction: SqlWriter, waypoint: Waypoint): Promise<void> {
  await transaction.run(UPSERT_WAYPOINT, getWaypointValues(waypoint));
}

export async function findWaypoint(reader: SqlReader, waypointId: string): Promise<Waypoint | null> {
  const sql = `SELECT ${WAYPOINT_COLUMNS.join()} FROM waypoints WHERE id = ?`;
  const [waypoint] = await reader.query<Waypoint>(sql, [waypointId]);
  return waypoint ?? null;
}

/** The name of a waypoint at the given position, which is `preferredName` if any has that. Null when there is none. */
export async function findWaypointName(
  reader: SqlReader,
  { lat, lon }: Coordinates,
  preferredName: string,
): Promise<string | null> {
  const sql = "SELECT name FROM waypoints WHERE lat = ? AND lon = ? ORDER BY name = ? DESC LIMIT 1";
  const [row] = await reader.query<{ name: string }>(sql, [lat, lon, preferredName]);
  return row?.name ?? null;
}

export async function countWaypoints(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>("SELECT count(*) AS count FROM waypoints");
  return row?.count ?? 0;
}

/** Passes every waypoint to `handlePage`, in the order in which they were added, one bounded page at a time. */
export function readWaypoints(reader: SqlReader, handlePage: (waypoints: Waypoint[]) => Promise<void>): Promise<void> {
  return readRowPages(reader, SELECT_PAGED_WAYPOINTS, handlePage);
}

/** As `readWaypoints`, but only those whose `note` and `symbol` together have at least `minByteCount` bytes. */
export function readLongWaypoints(
  reader: SqlReader,
  minByteCount: number,
  handlePage: (waypoints: Waypoint[]) => Promise<void>,
): Promise<void> {
  const sql = `${SELECT_PAGED_WAYPOINTS} WHERE octet_length(note) + octet_length(symbol) >= ${minByteCount}`;
  return readRowPages(reader, sql, handlePage);
}

/** `nameFormat` with its `%d` replaced by the lowest number from 1 that gives a name which no waypoint has. */
export async function findUnusedName(reader: SqlReader, nameFormat: string): Promise<string> {
  const [row] = await reader.query<{ name: string }>(
    `WITH RECURSIVE candidates (number) AS (
       SELECT 1 UNION ALL SELECT number + 1 FROM candidates WHERE printf(?1, number) IN (SELECT name FROM waypoints)
     )
     SELECT printf(?1, max(number)) AS name FROM candidates`,
    [nameFormat],
  );
  return row?.name ?? "";
}

export async function deleteWaypoint(transaction: SqlWriter, waypointId: string): Promise<void> {
  await transaction.run("DELETE FROM waypoints WHERE id = ?", [waypointId]);
}
