import type { z } from "zod";

/** Null when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | null {
  if (!text) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
