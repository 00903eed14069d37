import polyline from "@mapbox/polyline";
import { z } from "zod";
import type { OverviewVertex } from "@/domain/traces/overview";
import type { ProfileSample } from "@/domain/traces/profile";
import type { Split } from "@/domain/traces/splits";
import type { TraceSummary } from "@/domain/traces/summary";
import { createThumbnailPath } from "@/domain/traces/thumbnail";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { parseStoredJson } from "./stored-json";

/** About 0.1 m. */
const COORDINATE_DIGITS = 6;

function roundNumber(value: number, fractionDigits = 2): number {
  return Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
}

// Rows are stored as rounded tuples and lines as encoded polylines, in a quarter of the space that objects take.

const segmentCodec = z.codec(z.object({ line: z.string(), seqs: z.array(z.number()) }), z.custom<OverviewVertex[]>(), {
  decode: ({ line, seqs }) =>
    polyline.decode(line, COORDINATE_DIGITS).map(([lat, lon], index) => ({ seq: seqs[index] ?? 0, lat, lon })),
  encode: (vertices) => ({
    line: polyline.encode(
      vertices.map(({ lat, lon }) => [lat, lon]),
      COORDINATE_DIGITS,
    ),
    seqs: vertices.map(({ seq }) => seq),
  }),
});

const sampleRowSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
]);

const sampleCodec = z.codec(sampleRowSchema, z.custom<ProfileSample>(), {
  decode: ([seq, lat, lon, distanceM, altM, speedMps]) => ({ seq, lat, lon, distanceM, altM, speedMps }),
  encode: ({ seq, lat, lon, distanceM, altM, speedMps }): z.infer<typeof sampleRowSchema> => [
    seq,
    roundNumber(lat, COORDINATE_DIGITS),
    roundNumber(lon, COORDINATE_DIGITS),
    roundNumber(distanceM),
    altM === null ? null : roundNumber(altM),
    speedMps === null ? null : roundNumber(speedMps),
  ],
});

const splitRowSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

const splitCodec = z.codec(splitRowSchema, z.custom<Split>(), {
  decode: ([distanceM, movingMs, ascentM, descentM]) => ({ distanceM, movingMs, ascentM, descentM }),
  encode: ({ distanceM, movingMs, ascentM, descentM }): z.infer<typeof splitRowSchema> => [
    roundNumber(distanceM),
    movingMs,
    roundNumber(ascentM),
    roundNumber(descentM),
  ],
});

const summaryCodec = z.object({
  segments: z.array(segmentCodec),
  profile: z.array(sampleCodec),
  splits: z.object({ km: z.array(splitCodec), mi: z.array(splitCodec), nmi: z.array(splitCodec) }),
});

export async function saveTraceSummary(transaction: SqlWriter, traceId: string, summary: TraceSummary): Promise<void> {
  await transaction.run(
    "INSERT OR REPLACE INTO traceSummaries (traceId, thumbnailPath, summaryJson) VALUES (?, ?, ?)",
    [traceId, createThumbnailPath(summary.segments), JSON.stringify(summaryCodec.encode(summary))],
  );
}

/** Null when the summary is missing or unreadable. It can always be built again from the points. */
export async function findTraceSummary(reader: SqlReader, traceId: string): Promise<TraceSummary | null> {
  const [row] = await reader.query<{ summaryJson: string }>(
    "SELECT summaryJson FROM traceSummaries WHERE traceId = ?",
    [traceId],
  );
  return parseStoredJson(row?.summaryJson, summaryCodec);
}

/** Newest first, which is the order in which the list shows them. */
export async function listTraceIdsWithoutSummary(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM traces WHERE status = 'complete' AND id NOT IN (SELECT traceId FROM traceSummaries)
     ORDER BY createdAt DESC`,
  );
  return rows.map(({ id }) => id);
}
