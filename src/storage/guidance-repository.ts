import { z } from "zod/v3";
import type { LineVertex } from "@/domain/geo/line";
import { destinationSchema } from "@/domain/navigation/destination";
import type { GuidanceProgress } from "@/domain/navigation/guidance";
import { createPlan, type GuidancePlan, type PlanDetails } from "@/domain/navigation/guidance-plan";
import type { Maneuver } from "@/domain/routing/route";
import { settingsSchema } from "@/domain/settings/settings";
import type { SqlReader, SqlWriter } from "@/ports/sql-database";
import { parseStoredJson, type StoredSchema } from "./stored-json";

const VALUES_PER_VERTEX = 4;

type SavedProgress = GuidanceProgress & { savedAt: number };

const legSchema = z.object({ endIndex: z.number().int().min(0), isOffPath: z.boolean() });

const stepSchema = legSchema.extend({
  instruction: z.string(),
  maneuver: z.custom<Maneuver>((value) => typeof value === "string"),
  name: z.string().nullable(),
  exitNumber: z.number().nullable(),
  /** Versions up to 1.3.0 stored none. */
  roundaboutLengthM: z.number().default(0),
  distanceM: z.number(),
  /** Version 1.0.0 stored none. */
  durationMs: z.number().default(0),
  maneuverBearingDeg: z.number(),
  endLat: z.number(),
  endLon: z.number(),
});

const turnSchema = stepSchema.omit({ durationMs: true, endIndex: true, endLat: true, endLon: true });

const sharedDetailsSchema = z.object({ destination: destinationSchema, travelMode: settingsSchema.shape.travelMode });

const planDetailsSchema: StoredSchema<PlanDetails> = z.discriminatedUnion("kind", [
  sharedDetailsSchema.extend({
    kind: z.literal("route"),
    steps: z.array(stepSchema).min(1),
    /** Versions up to 1.1.0 stored none. */
    startName: z.string().nullable().default(null),
    /** Versions up to 1.3.0 stored neither this nor `endGapM`. */
    startTurn: turnSchema.nullable().default(null),
    endGapM: z.number().default(0),
    durationMs: z.number(),
    hardestGrade: z.number().nullable(),
    isFromServer: z.boolean().optional(),
  }),
  sharedDetailsSchema.extend({
    kind: z.enum(["trace", "straightLine"]),
    steps: z.array(legSchema).min(1),
    isLoop: z.boolean().optional(),
  }),
]);

/** Binary, because parsing the JSON of a long trace would stall the launch. */
function encodeVertices(vertices: readonly LineVertex[]): Uint8Array {
  const values = new Float64Array(vertices.length * VALUES_PER_VERTEX);
  vertices.forEach(({ lat, lon, progressM, ascentM }, index) => {
    const offset = index * VALUES_PER_VERTEX;
    values[offset] = lat;
    values[offset + 1] = lon;
    values[offset + 2] = progressM;
    values[offset + 3] = ascentM;
  });
  return new Uint8Array(values.buffer);
}

function decodeVertices(bytes: Uint8Array): LineVertex[] {
  // The copy starts at offset 0, which gives Float64Array the alignment that it needs.
  const values = new Float64Array(bytes.slice().buffer);
  const vertices: LineVertex[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_VERTEX) {
    vertices.push({
      lat: values[offset] ?? 0,
      lon: values[offset + 1] ?? 0,
      progressM: values[offset + 2] ?? 0,
      ascentM: values[offset + 3] ?? 0,
    });
  }
  return vertices;
}

export async function saveGuidancePlan(transaction: SqlWriter, plan: GuidancePlan): Promise<void> {
  const { vertices, lineIndex, ...details } = plan;
  await transaction.run("INSERT OR REPLACE INTO guidancePlan (id, detailsJson, vertices) VALUES (1, ?, ?)", [
    JSON.stringify(details),
    encodeVertices(vertices),
  ]);
}

/** Null when no valid plan is stored. */
export async function loadGuidancePlan(reader: SqlReader): Promise<GuidancePlan | null> {
  const [row] = await reader.query<{ detailsJson: string; vertices: Uint8Array }>(
    "SELECT detailsJson, vertices FROM guidancePlan",
  );
  const details = parseStoredJson(row?.detailsJson, planDetailsSchema);
  return row && details ? createPlan(details, decodeVertices(row.vertices)) : null;
}

export async function saveGuidanceProgress(
  transaction: SqlWriter,
  { progressM, travelledM, savedAt }: SavedProgress,
): Promise<void> {
  await transaction.run(
    "INSERT OR REPLACE INTO guidanceProgress (id, progressM, travelledM, savedAt) VALUES (1, ?, ?, ?)",
    [progressM, travelledM, savedAt],
  );
}

export async function loadGuidanceProgress(reader: SqlReader): Promise<SavedProgress | null> {
  const [progress] = await reader.query<SavedProgress>("SELECT progressM, travelledM, savedAt FROM guidanceProgress");
  return progress ?? null;
}

export async function deleteGuidance(transaction: SqlWriter): Promise<void> {
  await transaction.runScript("DELETE FROM guidancePlan; DELETE FROM guidanceProgress;");
}
