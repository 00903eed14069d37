import polyline from "@mapbox/polyline";
import { z } from "zod";
import type { OverviewVertex } from "@/domain/traces/overview";
import type { ProfileSample } from "@/domain/traces/profile";
import type { Split } from "@/domain/traces/splits";
import type { TraceSummary } from "@/domain/traces/summary";
import { createThumbnailPath } from "@/domain/traces/thumbnail";
import { roundNumber } from "@/utils/round";
import { parseStoredJson } from "./stored-json";

/** About 0.1 m. */
const COORDINATE_DIGITS = 6;
const MEASUREMENT_DIGITS = 2;

// Rows are stored as rounded tuples and lines as encoded polylines, which are smaller and quicker to parse.

const segmentRowSchema = z.object({ line: z.string(), seqDeltas: z.array(z.number()) });

const segmentCodec = z.codec(segmentRowSchema, z.custom<OverviewVertex[]>(), {
  decode({ line, seqDeltas }) {
    let seq = 0;
    return polyline.decode(line, COORDINATE_DIGITS).map(([lat, lon], index) => {
      seq += seqDeltas[index] ?? 0;
      return { seq, lat, lon };
    });
  },
  encode(vertices) {
    const positions = vertices.map(({ lat, lon }): [number, number] => [lat, lon]);
    return {
      line: polyline.encode(positions, COORDINATE_DIGITS),
      seqDeltas: vertices.map(({ seq }, index) => seq - (vertices[index - 1]?.seq ?? 0)),
    };
  },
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
    roundNumber(distanceM, MEASUREMENT_DIGITS),
    altM === null ? null : roundNumber(altM, MEASUREMENT_DIGITS),
    speedMps === null ? null : roundNumber(speedMps, MEASUREMENT_DIGITS),
  ],
});

const splitRowSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

const splitCodec = z.codec(splitRowSchema, z.custom<Split>(), {
  decode: ([distanceM, movingMs, ascentM, descentM]) => ({ distanceM, movingMs, ascentM, descentM }),
  encode: ({ distanceM, movingMs, ascentM, descentM }): z.infer<typeof splitRowSchema> => [
    roundNumber(distanceM, MEASUREMENT_DIGITS),
    movingMs,
    roundNumber(ascentM, MEASUREMENT_DIGITS),
    roundNumber(descentM, MEASUREMENT_DIGITS),
  ],
});

const summaryCodec = z.object({
  segments: z.array(segmentCodec),
  profile: z.array(sampleCodec),
  splits: z.object({ km: z.array(splitCodec), mi: z.array(splitCodec), nmi: z.array(splitCodec) }),
});

export function encodeSummary(summary: TraceSummary): { thumbnailPath: string; summaryJson: string } {
  return {
    thumbnailPath: createThumbnailPath(summary.segments),
    summaryJson: JSON.stringify(summaryCodec.encode(summary)),
  };
}

export function decodeSummary(summaryJson: string | undefined): TraceSummary | null {
  return parseStoredJson(summaryJson, summaryCodec);
}
