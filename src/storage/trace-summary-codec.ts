import polyline from "@mapbox/polyline";
import { z } from "zod/v3";
import type { OverviewVertex } from "@/domain/traces/overview";
import type { ProfileSample } from "@/domain/traces/profile";
import type { Split } from "@/domain/traces/splits";
import type { TraceSummary } from "@/domain/traces/summary";
import { createThumbnailPath } from "@/domain/traces/thumbnail";
import { isNumberRow } from "@/utils/number-row";
import { roundNumber } from "@/utils/round";
import { parseStoredJson } from "./stored-json";

/** About 0.1 m. */
const COORDINATE_DIGITS = 6;
const MEASUREMENT_DIGITS = 2;

// Rows are stored as rounded tuples and lines as encoded polylines, which are smaller and quicker to parse.

type SampleRow = [
  seq: number,
  lat: number,
  lon: number,
  distanceM: number,
  altM: number | null,
  speedMps: number | null,
];
type SplitRow = [distanceM: number, movingMs: number, ascentM: number, descentM: number];

const SAMPLE_VALUE_COUNT = 6;
const REQUIRED_SAMPLE_VALUE_COUNT = 4;
const SPLIT_VALUE_COUNT = 4;

/** `z.array` would run a schema for each of thousands of items, which slows the opening of a long trace. */
function createListSchema<Item>(isItem: (item: unknown) => boolean) {
  return z.custom<Item[]>((items) => Array.isArray(items) && items.every(isItem));
}

const numbersSchema = createListSchema<number>(Number.isFinite);

const segmentSchema = z.object({ line: z.string(), seqDeltas: numbersSchema }).transform(({ line, seqDeltas }) => {
  let seq = 0;
  return polyline.decode(line, COORDINATE_DIGITS).map(([lat, lon], index) => {
    seq += seqDeltas[index] ?? 0;
    return { seq, lat, lon };
  });
});

const sampleRowsSchema = createListSchema<SampleRow>((row) =>
  isNumberRow(row, SAMPLE_VALUE_COUNT, REQUIRED_SAMPLE_VALUE_COUNT),
);

const profileSchema = sampleRowsSchema.transform((rows) =>
  rows.map(([seq, lat, lon, distanceM, altM, speedMps]) => ({ seq, lat, lon, distanceM, altM, speedMps })),
);

const splitsSchema = createListSchema<SplitRow>((row) => isNumberRow(row, SPLIT_VALUE_COUNT)).transform((rows) =>
  rows.map(([distanceM, movingMs, ascentM, descentM]) => ({ distanceM, movingMs, ascentM, descentM })),
);

const summarySchema = z.object({
  segments: z.array(segmentSchema),
  profile: profileSchema,
  splits: z.object({ km: splitsSchema, mi: splitsSchema, nmi: splitsSchema }),
});

function encodeSegment(vertices: OverviewVertex[]): z.input<typeof segmentSchema> {
  const positions = vertices.map(({ lat, lon }): [number, number] => [lat, lon]);
  return {
    line: polyline.encode(positions, COORDINATE_DIGITS),
    seqDeltas: vertices.map(({ seq }, index) => seq - (vertices[index - 1]?.seq ?? 0)),
  };
}

function encodeSample({ seq, lat, lon, distanceM, altM, speedMps }: ProfileSample): SampleRow {
  return [
    seq,
    roundNumber(lat, COORDINATE_DIGITS),
    roundNumber(lon, COORDINATE_DIGITS),
    roundNumber(distanceM, MEASUREMENT_DIGITS),
    altM === null ? null : roundNumber(altM, MEASUREMENT_DIGITS),
    speedMps === null ? null : roundNumber(speedMps, MEASUREMENT_DIGITS),
  ];
}

function encodeSplit({ distanceM, movingMs, ascentM, descentM }: Split): SplitRow {
  return [
    roundNumber(distanceM, MEASUREMENT_DIGITS),
    movingMs,
    roundNumber(ascentM, MEASUREMENT_DIGITS),
    roundNumber(descentM, MEASUREMENT_DIGITS),
  ];
}

export function encodeSummary({ segments, profile, splits }: TraceSummary): {
  thumbnailPath: string;
  summaryJson: string;
} {
  const storedSummary: z.input<typeof summarySchema> = {
    segments: segments.map(encodeSegment),
    profile: profile.map(encodeSample),
    splits: { km: splits.km.map(encodeSplit), mi: splits.mi.map(encodeSplit), nmi: splits.nmi.map(encodeSplit) },
  };
  return { thumbnailPath: createThumbnailPath(segments), summaryJson: JSON.stringify(storedSummary) };
}

export function decodeSummary(summaryJson: string | undefined): TraceSummary | null {
  return parseStoredJson(summaryJson, summarySchema);
}
