import { pairs } from "d3-array";
import type { TracePoint } from "@/domain/traces/trace";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { readRowPages } from "./row-pages";
import {
  countWaypoints,
  getWaypointValues,
  WAYPOINT_PLACEHOLDERS,
  WRITTEN_WAYPOINT_COLUMNS,
} from "./waypoint-repository";

/** An export rounds coordinates by less than this. */
const TOLERANCE_DEG = 1e-9;

const STAGED_COLUMNS = WRITTEN_WAYPOINT_COLUMNS.join();

const HAS_SAME_POSITION = `
  value <= imported.lat + ${TOLERANCE_DEG} AND lat = value
  AND lon BETWEEN imported.lon - ${TOLERANCE_DEG} AND imported.lon + ${TOLERANCE_DEG}`;

/**
 * The stored waypoints that duplicate the row `imported`. SQLite cannot search an index past a range of `lat`, so
 * `latitudes` steps through the distinct values in that range.
 */
const SELECT_DUPLICATES = `
  WITH RECURSIVE latitudes (value) AS (
    SELECT (SELECT min(lat) FROM waypoints WHERE lat >= imported.lat - ${TOLERANCE_DEG})
    UNION ALL
    SELECT (SELECT min(lat) FROM waypoints WHERE lat > value) FROM latitudes WHERE value <= imported.lat + ${TOLERANCE_DEG}
  )
  SELECT 1 FROM latitudes
  WHERE EXISTS (SELECT 1 FROM waypoints WHERE ${HAS_SAME_POSITION} AND name = imported.name)
    OR EXISTS (SELECT 1 FROM waypoints WHERE ${HAS_SAME_POSITION} AND createdAt = imported.createdAt)`;

/** Skips a waypoint when a stored one at its position has its name or, in case that has been changed, its time. */
export async function stageWaypoints(transaction: SqlWriter, waypoints: Waypoint[]): Promise<void> {
  await transaction.run(
    `WITH imported (${STAGED_COLUMNS}) AS (VALUES ${waypoints.map(() => WAYPOINT_PLACEHOLDERS).join()})
     INSERT INTO stagedWaypoints (${STAGED_COLUMNS}) SELECT * FROM imported WHERE NOT EXISTS (${SELECT_DUPLICATES})`,
    waypoints.flatMap(getWaypointValues),
  );
}

/** 0 when no waypoint is staged. */
export async function findLastStagedRowid(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ rowid: number | null }>("SELECT max(rowid) AS rowid FROM stagedWaypoints");
  return row?.rowid ?? 0;
}

/** SQLite selects all the rows before it inserts one, so the waypoints of one call are not compared with each other. */
async function copyStagedWaypoints(transaction: SqlWriter, afterRowid: number, lastRowid: number): Promise<void> {
  // `stageWaypoints` has already compared the first document's waypoints with all that precede them.
  const duplicateFilter = afterRowid === 0 ? "" : `AND NOT EXISTS (${SELECT_DUPLICATES})`;
  await transaction.run(
    `INSERT INTO waypoints (${STAGED_COLUMNS}) SELECT ${STAGED_COLUMNS} FROM stagedWaypoints AS imported
     WHERE rowid > ? AND rowid <= ? ${duplicateFilter}`,
    [afterRowid, lastRowid],
  );
}

/**
 * Makes the traces and the staged waypoints visible, and returns the number of waypoints added. `boundaryRowids` has the
 * last staged row of each document that another one follows. A duplicate of an earlier document's waypoint is skipped.
 */
export async function commitImport(
  transaction: SqlWriter,
  traceIds: string[],
  boundaryRowids: number[],
): Promise<number> {
  await transaction.run("UPDATE traces SET status = 'complete' WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(traceIds),
  ]);
  const initialWaypointCount = await countWaypoints(transaction);
  for (const [afterRowid, lastRowid] of pairs([0, ...boundaryRowids, Number.MAX_SAFE_INTEGER])) {
    await copyStagedWaypoints(transaction, afterRowid, lastRowid);
  }
  await transaction.runScript("DELETE FROM stagedWaypoints");
  return (await countWaypoints(transaction)) - initialWaypointCount;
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

/** The first point of a stored trace. */
export interface TraceStart extends TracePoint {
  traceId: string;
  pointCount: number;
}

/** Passes the start of each complete trace, and of the one being recorded, to `handlePage` one page at a time. */
export function readTraceStarts(reader: SqlReader, handlePage: (starts: TraceStart[]) => Promise<void>): Promise<void> {
  return readRowPages(
    reader,
    `SELECT traces.rowid AS rowid, pointCount, tracePoints.* FROM traces JOIN tracePoints ON traceId = id AND seq = (
       SELECT min(seq) FROM tracePoints
       WHERE traceId = id AND seq >= coalesce((SELECT firstSeq FROM pendingTrims WHERE traceId = id), 0)
     ) WHERE status IN ('complete', 'recording')`,
    handlePage,
  );
}
