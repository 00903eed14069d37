import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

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

export async function saveWaypoint(transaction: SqlWriter, waypoint: Waypoint): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO waypoints (${WAYPOINT_COLUMNS.join()}) VALUES (${WAYPOINT_COLUMNS.map(() => "?").join()})`,
    WAYPOINT_COLUMNS.map((column) => waypoint[column]),
  );
}

export function listWaypoints(reader: SqlReader): Promise<Waypoint[]> {
  return reader.query<Waypoint>(`SELECT ${WAYPOINT_COLUMNS.join()} FROM waypoints ORDER BY rowid`);
}

export async function deleteWaypoint(transaction: SqlWriter, waypointId: string): Promise<void> {
  await transaction.run("DELETE FROM waypoints WHERE id = ?", [waypointId]);
}
