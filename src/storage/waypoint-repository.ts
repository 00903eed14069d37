import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";

const COLUMNS = [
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
    `INSERT OR REPLACE INTO waypoints (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => "?").join()})`,
    COLUMNS.map((column) => waypoint[column]),
  );
}

export function listWaypoints(reader: SqlReader): Promise<Waypoint[]> {
  return reader.query<Waypoint>(`SELECT ${COLUMNS.join()} FROM waypoints ORDER BY rowid`);
}

export async function deleteWaypoint(transaction: SqlWriter, waypointId: string): Promise<void> {
  await transaction.run("DELETE FROM waypoints WHERE id = ?", [waypointId]);
}
