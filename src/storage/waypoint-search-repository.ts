import { sort } from "d3-array";
import { RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getDistanceM } from "@/domain/geo/coordinates";
import { normalizeSearchText } from "@/domain/text/search-text";
import type { Waypoint, WaypointSearch } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import type { Database } from "./database";
import { createNameFilter } from "./name-filter";
import { PAGE_SIZE } from "./row-pages";
import { WAYPOINT_COLUMNS } from "./waypoint-repository";

const SEARCH_NAME = "coalesce(searchName, lower(name))";

export async function searchWaypoints(
  reader: SqlReader,
  { searchText, origin, limit }: WaypointSearch,
): Promise<Waypoint[]> {
  const { condition, words } = createNameFilter(searchText, SEARCH_NAME);
  if (!origin) {
    const sql = `SELECT ${WAYPOINT_COLUMNS.join()} FROM waypoints WHERE ${condition} ORDER BY rowid LIMIT ?`;
    return reader.query<Waypoint>(sql, [...words, limit]);
  }

  // SQLite may be built without trigonometry, so it selects by distance on a plane, and the exact order is set here.
  const waypoints = await reader.query<Waypoint>(
    `SELECT ${WAYPOINT_COLUMNS.join()} FROM (
       SELECT *, (180 - abs(180 - abs(lon - ?))) * ? AS x, lat - ? AS y FROM waypoints WHERE ${condition}
     ) ORDER BY x * x + y * y LIMIT ?`,
    [origin.lon, Math.cos(origin.lat * RADIANS_PER_DEGREE), origin.lat, ...words, limit],
  );
  return sort(waypoints, (waypoint) => getDistanceM(origin, waypoint));
}

export async function countMatchingWaypoints(reader: SqlReader, searchText: string): Promise<number> {
  const { condition, words } = createNameFilter(searchText, SEARCH_NAME);
  const sql = `SELECT count(*) AS count FROM waypoints WHERE ${condition}`;
  const [row] = await reader.query<{ count: number }>(sql, words);
  return row?.count ?? 0;
}

export async function deleteMatchingWaypoints(transaction: SqlWriter, searchText: string): Promise<void> {
  const { condition, words } = createNameFilter(searchText, SEARCH_NAME);
  await transaction.run(`DELETE FROM waypoints WHERE ${condition}`, words);
}

/** Sets `searchName` in a page of the rows that were stored before that column existed. False when there were none. */
export async function fillNextSearchNames(database: Database): Promise<boolean> {
  const rows = await database.query<Pick<Waypoint, "id" | "name">>(
    `SELECT id, name FROM waypoints WHERE searchName IS NULL LIMIT ${PAGE_SIZE}`,
  );
  if (rows.length === 0) return false;
  await database.runTransaction((transaction) =>
    transaction.run(
      `WITH filled (id, searchName) AS (VALUES ${rows.map(() => "(?, ?)").join()})
       UPDATE waypoints SET searchName = coalesce(waypoints.searchName, filled.searchName)
       FROM filled WHERE waypoints.id = filled.id`,
      rows.flatMap(({ id, name }) => [id, normalizeSearchText(name)]),
    ),
  );
  return true;
}
