import type { Trace } from "@/domain/traces/trace";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { WAYPOINT_COLUMNS } from "./waypoint-repository";

/** An export rounds coordinates by less than this. */
const TOLERANCE_DEG = 1e-9;

export async function stageWaypoints(transaction: SqlWriter, waypoints: Waypoint[]): Promise<void> {
  const rowPlaceholders = `(${WAYPOINT_COLUMNS.map(() => "?").join()})`;
  await transaction.run(
    `INSERT INTO stagedWaypoints (${WAYPOINT_COLUMNS.join()}) VALUES ${waypoints.map(() => rowPlaceholders).join()}`,
    waypoints.flatMap((waypoint) => WAYPOINT_COLUMNS.map((column) => waypoint[column])),
  );
}

/**
 * Makes the traces and the staged waypoints visible, and returns the number of waypoints added. A waypoint is already
 * stored when one at the same position has the same name or, in case it has been renamed, the same time.
 */
export async function commitImport(transaction: SqlWriter, traceIds: string[]): Promise<number> {
  await transaction.run(
    `UPDATE traces SET status = 'complete' WHERE id IN (${traceIds.map(() => "?").join()})`,
    traceIds,
  );
  await transaction.runScript(`
    DELETE FROM stagedWaypoints AS staged WHERE EXISTS (
      SELECT 1 FROM waypoints
      WHERE lat BETWEEN staged.lat - ${TOLERANCE_DEG} AND staged.lat + ${TOLERANCE_DEG}
        AND abs(lon - staged.lon) <= ${TOLERANCE_DEG}
        AND (name = staged.name OR createdAt = staged.createdAt)
    );
    INSERT INTO waypoints (${WAYPOINT_COLUMNS.join()}) SELECT ${WAYPOINT_COLUMNS.join()} FROM stagedWaypoints`);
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
