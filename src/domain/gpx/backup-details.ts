import { z } from "zod/v3";
import type { Trace } from "@/domain/traces/trace";
import { isNumberRow } from "@/utils/number-row";
import { parseJson } from "@/utils/parse-json";
import { roundNumber } from "@/utils/round";
import type { PointDetails, TraceDetails } from "./gpx-content";

// A recorded trace's totals come from every fix, not only from the logged points, so a backup has to carry them.

/** In metres or milliseconds: over 300 years, yet small enough for exact sums. A larger total is corrupt. */
const MAX_TOTAL = 1e13;

const totalSchema = z.number().min(0).max(MAX_TOTAL);
const timeSchema = z.number().min(0).max(Date.UTC(9999, 0));

const traceDetailsSchema: z.ZodType<TraceDetails> = z.object({
  createdAt: timeSchema,
  endedAt: timeSchema.nullable(),
  distanceM: totalSchema,
  durationMs: totalSchema.nullable(),
  ascentM: totalSchema,
  descentM: totalSchema,
  maxSpeedMps: totalSchema,
  altMaxM: z.number().finite().nullable(),
  altMinM: z.number().finite().nullable(),
  pointCount: z.number().int(),
  isUnfinished: z.boolean(),
});

type PointValues = [
  distanceM: number,
  movingMs: number,
  ascentM: number,
  descentM: number,
  speedMps: number | null,
  hAccM: number | null,
  vAccM: number | null,
];

const POINT_VALUE_COUNT = 7;
const REQUIRED_POINT_VALUE_COUNT = 4;

function isPointValues(values: unknown): values is PointValues {
  return (
    isNumberRow(values, POINT_VALUE_COUNT, REQUIRED_POINT_VALUE_COUNT) &&
    values.every((value) => Math.abs(value ?? 0) <= MAX_TOTAL)
  );
}

function roundToThousandths(value: number | null): number | null {
  return value === null ? null : roundNumber(value, 3);
}

export function formatTraceDetails({ id, name, status, ...totals }: Trace): string {
  return JSON.stringify({ ...totals, isUnfinished: status === "recording" } satisfies TraceDetails);
}

export function parseTraceDetails(text: string): TraceDetails | null {
  return traceDetailsSchema.safeParse(parseJson(text)).data ?? null;
}

export function formatPointDetails(point: PointDetails): string {
  const { distanceM, movingMs, ascentM, descentM, speedMps, hAccM, vAccM } = point;
  const values: PointValues = [distanceM, movingMs, ascentM, descentM, speedMps, hAccM, vAccM];
  return JSON.stringify(values.map(roundToThousandths));
}

export function parsePointDetails(text: string): PointDetails | null {
  const values = parseJson(text);
  if (!isPointValues(values)) return null;
  const [distanceM, movingMs, ascentM, descentM, speedMps, hAccM, vAccM] = values;
  return { distanceM, movingMs, ascentM, descentM, speedMps, hAccM, vAccM };
}
