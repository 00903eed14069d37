import { z } from "zod/v3";
import type { PairedGlasses } from "@/domain/glasses/glasses";
import type { KeyValueStore } from "@/ports/key-value-store";
import { parseStoredJson } from "./stored-json";

const PAIRED_GLASSES_KEY = "pairedGlasses";

const pairedGlassesSchema = z.object({ deviceId: z.string().min(1), name: z.string(), lastConnectedAt: z.number() });

export async function loadPairedGlasses(keyValueStore: KeyValueStore): Promise<PairedGlasses | null> {
  return parseStoredJson(await keyValueStore.getItem(PAIRED_GLASSES_KEY), pairedGlassesSchema);
}

export async function savePairedGlasses(keyValueStore: KeyValueStore, glasses: PairedGlasses | null): Promise<void> {
  if (glasses) await keyValueStore.setItem(PAIRED_GLASSES_KEY, JSON.stringify(glasses));
  else await keyValueStore.removeItem(PAIRED_GLASSES_KEY);
}
