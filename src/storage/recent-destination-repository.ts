import { z } from "zod/v3";
import { type Destination, destinationSchema } from "@/domain/navigation/destination";
import type { KeyValueStore } from "@/ports/key-value-store";
import { parseStoredJson } from "./stored-json";

const RECENT_DESTINATIONS_KEY = "recentDestinations";

export async function loadRecentDestinations(keyValueStore: KeyValueStore): Promise<Destination[]> {
  return parseStoredJson(await keyValueStore.getItem(RECENT_DESTINATIONS_KEY), z.array(destinationSchema)) ?? [];
}

export async function saveRecentDestinations(keyValueStore: KeyValueStore, recents: Destination[]): Promise<void> {
  await keyValueStore.setItem(RECENT_DESTINATIONS_KEY, JSON.stringify(recents));
}
