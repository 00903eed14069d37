import { z } from "zod/v3";
import type { Fix } from "@/domain/location/fix";
import type { KeyValueStore } from "@/ports/key-value-store";
import { parseStoredJson } from "./stored-json";

const LAST_FIX_KEY = "lastKnownFix";

export const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  altM: z.number().nullable(),
  speedMps: z.number().nullable(),
  courseDeg: z.number().nullable(),
  hAccM: z.number(),
  vAccM: z.number().nullable(),
  ts: z.number(),
  receiverTs: z.number().optional(),
});

export async function loadLastFix(keyValueStore: KeyValueStore): Promise<Fix | null> {
  return parseStoredJson(await keyValueStore.getItem(LAST_FIX_KEY), fixSchema);
}

export async function saveLastFix(keyValueStore: KeyValueStore, fix: Fix): Promise<void> {
  await keyValueStore.setItem(LAST_FIX_KEY, JSON.stringify(fix));
}
