import type { z } from "zod/v3";
import { parseJson } from "@/utils/parse-json";

/** Its input can differ from `Value`, because a field that an earlier release did not store has a default. */
export type StoredSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Null when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null | undefined, schema: StoredSchema<Value>): Value | null {
  if (!text) return null;
  return schema.safeParse(parseJson(text)).data ?? null;
}
