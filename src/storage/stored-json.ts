import type { z } from "zod";
import { parseJson } from "@/utils/parse-json";

/** Null when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | null {
  if (!text) return null;
  return schema.safeParse(parseJson(text)).data ?? null;
}
