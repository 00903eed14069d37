import { z } from "zod/v3";
import { MIN_TRACE_POINT_COUNT } from "@/domain/traces/trace";
import type { TripSnapshot } from "@/domain/trip/trip-snapshot";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { fixSchema } from "./last-fix-repository";
import { parseStoredJson } from "./stored-json";

const runningTotalsShape = { distanceM: z.number(), movingMs: z.number(), ascentM: z.number(), descentM: z.number() };

const totalsSchema = z.object({
  ...runningTotalsShape,
  maxSpeedMps: z.number(),
  altMaxM: z.number().nullable(),
  altMinM: z.number().nullable(),
});

/** An update can arrive during a trip, so a field that a later release adds needs a default. */
const snapshotSchema = z.object({
  status: z.enum(["idle", "recording", "paused"]),
  savedAt: z.number(),
  startedAt: z.number().nullable(),
  closedTotals: totalsSchema,
  isLogging: z.boolean(),
  trace: z
    .object({
      id: z.string(),
      name: z.string(),
      createdAt: z.number(),
      closedTotals: totalsSchema,
      pointCount: z.number().int(),
      segmentIndex: z.number().int(),
    })
    .nullable(),
  closingPoints: z.array(
    fixSchema
      .omit({ courseDeg: true })
      .extend({ ...runningTotalsShape, seq: z.number().int(), segment: z.number().int() }),
  ),
  // The trip can continue without these.
  carriedClimb: z
    .object({
      anchorM: z.number(),
      trend: z.enum(["level", "rising", "falling"]),
      lastReading: z.object({ altM: z.number(), timeMs: z.number() }),
      isReliable: z.boolean(),
      isGapCounted: z.boolean(),
    })
    .nullable()
    .catch(null),
  lastFix: fixSchema.nullable().catch(null),
  recordedFixKeys: z.array(z.string()).catch([]),
  altitudeProfile: z.array(z.tuple([z.number(), z.number()])).catch([]),
  interruption: z
    .object({ cause: z.enum(["processDeath", "foregroundOnly"]), gapMs: z.number() })
    .nullable()
    .catch(null),
});

interface StoredSnapshot extends TripSnapshot {
  /** The keys of the latest fixes, which are not yet in `fixKeyBlocks`. */
  recordedFixKeys: string[];
}

/** Null when no trip is stored or the stored one is unreadable. */
export async function loadTripSnapshot(reader: SqlReader): Promise<StoredSnapshot | null> {
  const [row] = await reader.query<{ snapshot: string }>("SELECT snapshot FROM trip");
  return parseStoredJson(row?.snapshot, snapshotSchema);
}

export async function saveTripSnapshot(transaction: SqlWriter, snapshot: StoredSnapshot): Promise<void> {
  await transaction.run("INSERT OR REPLACE INTO trip (id, snapshot) VALUES (1, ?)", [JSON.stringify(snapshot)]);
}

/** Completes every recording but `activeTraceId`, so that an unreadable snapshot does not hide its trace. */
export async function completeOrphanedTraces(transaction: SqlWriter, activeTraceId: string | null): Promise<void> {
  const isOrphaned = "status = 'recording' AND id IS NOT ?";
  await transaction.run(`DELETE FROM traces WHERE ${isOrphaned} AND pointCount < ?`, [
    activeTraceId,
    MIN_TRACE_POINT_COUNT,
  ]);
  await transaction.run(`UPDATE traces SET status = 'complete', endedAt = createdAt + durationMs WHERE ${isOrphaned}`, [
    activeTraceId,
  ]);
}
