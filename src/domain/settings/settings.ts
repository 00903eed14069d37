import { z } from "zod/v3";
import { MAX_GRADE } from "@/domain/routing/walking/describe-way";
import { serverUrlSchema } from "./server-url";

export const AUTO_PAUSE_RANGE_KMH = { min: 0.5, max: 3 };
export const LOG_INTERVAL_RANGE_SEC = { min: 1, max: 30 };

export const settingsSchema = z.object({
  speedUnit: z.enum(["kmh", "mph", "knots", "mps"]),
  courseUnit: z.enum(["degrees", "compassPoints"]),
  altitudeUnit: z.enum(["m", "ft"]),
  coordinateFormat: z.enum(["decimalDegrees", "degreesMinutes", "degreesMinutesSeconds", "utm", "mgrs", "tm35fin"]),
  travelMode: z.enum(["walk", "drive"]),
  /** The hardest permitted grade on the SAC hiking scale, T1 to T6. */
  maxHikingDifficulty: z.number().int().min(1).max(MAX_GRADE),
  voiceEnabled: z.boolean(),
  autoPauseKmh: z.number().min(AUTO_PAUSE_RANGE_KMH.min).max(AUTO_PAUSE_RANGE_KMH.max).nullable(),
  loggingEnabled: z.boolean(),
  logIntervalSec: z.number().int().min(LOG_INTERVAL_RANGE_SEC.min).max(LOG_INTERVAL_RANGE_SEC.max),
  glassesLayout: z.enum(["data", "dataAndDirections"]),
  theme: z.enum(["system", "light", "dark"]),
  routerUrl: serverUrlSchema,
  tileSourceUrl: serverUrlSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  speedUnit: "kmh",
  courseUnit: "degrees",
  altitudeUnit: "m",
  coordinateFormat: "decimalDegrees",
  travelMode: "walk",
  maxHikingDifficulty: 3,
  voiceEnabled: true,
  autoPauseKmh: null,
  loggingEnabled: true,
  logIntervalSec: 5,
  glassesLayout: "dataAndDirections",
  theme: "system",
  routerUrl: "",
  tileSourceUrl: "",
};

/** The fields of `storedValue` that are valid settings. One invalid field does not discard the others. */
export function pickValidSettings(storedValue: Record<string, unknown>): Partial<Settings> {
  const validKeys = Object.entries(settingsSchema.shape)
    .filter(([key, fieldSchema]) => fieldSchema.safeParse(storedValue[key]).success)
    .map(([key]) => key);
  return Object.fromEntries(validKeys.map((key) => [key, storedValue[key]]));
}
