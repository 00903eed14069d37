import { z } from "zod/v3";
import type { Bounds } from "@/domain/geo/bounds";

const lonSchema = z.number().min(-360).max(360);
const latSchema = z.number().min(-90).max(90);

/** Bounds in MBTiles metadata or TileJSON, where `east` is less than `west` across the antimeridian. */
export const declaredBoundsSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .refine(([west, south, east, north]) => west !== east && south < north)
  .transform(([west, south, east, north]): Bounds => [west, south, east < west ? east + 360 : east, north]);
