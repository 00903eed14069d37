import type { Trace } from "@/domain/traces/trace";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { getWaypointValues, WAYPOINT_PLACEHOLDERS, WRITTEN_WAYPOINT_COLUMNS } from "./waypoint-repository";

/** An export rounds coordinates by less than this. */
const TOLERANCE_DEG = 1e-9;

const STAGED_COLUMNS = WRITTEN_WAYPOINT_COLUMNS.join();

/** Skips a waypoint when a stored one at its position has its name or, in case that has been changed, its time. */
export async function stageWaypoints(transaction: SqlWriter, waypoints: Waypoint[]): Promise<void> {
  await transaction.run(
    `WITH imported (${STAGED_COLUMNS}) AS (VALUES ${waypoints.map(() => WAYPOINT_PLACEHOLDERS).join()})
     INSERT INTO stagedWaypoints (${STAGED_COLUMNS}) SELECT * FROM imported WHERE NOT EXISTS (
       SELECT 1 FROM waypoints
       WHERE lat BETWEEN imported.lat - ${TOLERANCE_DEG} AND imported.lat + ${TOLERANCE_DEG}
         AND abs(lon - imported.lon) <= ${TOLERANCE_DEG}
         AND (name = imported.name OR createdAt = imported.createdAt)
     )`,
    waypoints.flatMap(getWaypointValues),
  );
}

/** Makes the traces and the staged waypoints visible, and returns the number of waypoints added. */
export async function commitImport(transaction: SqlWriter, traceIds: string[]): Promise<number> {
  await transaction.run(
    `UPDATE traces SET status = 'complete' WHERE id IN (${traceIds.map(() => "?").join()})`,
    traceIds,
  );
  await transaction.runScript(
    `INSERT INTO waypoints (${STAGED_COLUMNS}) SELECT ${STAGED_COLUMNS} FROM stagedWaypoints`,
  );
  const [row] = await transaction.query<{ count: number }>("SELECT count(*) AS count FROM stagedWaypoints");
  await transaction.runScript("DELETE FROM stagedWaypoints");
  return row?.count ?? 0;
}

export async function hasUncommittedImport(reader: SqlReader): Promise<boolean> {
  const rows = await reader.query(
    "SELECT 1 FROM traces WHERE status = 'importing' UNION ALL SELECT 1 FROM stagedWaypoints LIMIT 1",
  );
  return rows.length > 0;
}

/** The traces' points remain to be purged. */
export async function discardUncommittedImport(transaction: SqlWriter): Promise<void> {
  await transaction.runScript(
    "UPDATE traces SET status = 'deleting' WHERE status = 'importing'; DELETE FROM stagedWaypoints",
  );
}

/** Stored traces that start as `stagedTrace` does and have as many points, or at least as many if `mayBeLonger`. */
export function listDuplicateCandidates(
  reader: SqlReader,
  stagedTrace: Trace,
  mayBeLonger: boolean,
): Promise<Pick<Trace, "id">[]> {
  return reader.query(
    `SELECT id FROM traces JOIN tracePoints AS staged ON staged.traceId = ? AND staged.seq = 0
     WHERE status IN ('complete', 'recording') AND pointCount ${mayBeLonger ? ">=" : "="} ? AND (
       SELECT abs(lat - staged.lat) <= ${TOLERANCE_DEG} AND (staged.ts IS NULL OR ts = staged.ts) FROM tracePoints
       WHERE traceId = traces.id AND seq >= coalesce((SELECT firstSeq FROM pendingTrims WHERE traceId = traces.id), 0)
       ORDER BY seq LIMIT 1
     )`,
    [stagedTrace.id, stagedTrace.pointCount],
  );
}
