import { z } from "zod/v3";
import type { TravelState } from "@/domain/navigation/guidance";
import type { KeyValueStore } from "@/ports/key-value-store";
import { parseStoredJson } from "./stored-json";

const TRAVEL_STATE_KEY = "travelState";

const savedTravelStateSchema = z.object({
  hasTurnedBack: z.boolean(),
  direction: z.object({ isWrongWay: z.boolean(), turningPointM: z.number() }),
  speedRatio: z.number().positive(),
  savedAt: z.number(),
});

/** `savedAt` is that of the guidance progress in SQLite that `state` belongs to. */
export async function saveTravelState(
  keyValueStore: KeyValueStore,
  state: TravelState,
  savedAt: number,
): Promise<void> {
  await keyValueStore.setItem(TRAVEL_STATE_KEY, JSON.stringify({ ...state, savedAt }));
}

/** Null unless it was saved at `savedAt`, because no transaction covers both stores. */
export async function loadTravelState(keyValueStore: KeyValueStore, savedAt: number): Promise<TravelState | null> {
  const state = parseStoredJson(await keyValueStore.getItem(TRAVEL_STATE_KEY), savedTravelStateSchema);
  return state?.savedAt === savedAt ? state : null;
}

export async function deleteTravelState(keyValueStore: KeyValueStore): Promise<void> {
  await keyValueStore.removeItem(TRAVEL_STATE_KEY);
}
