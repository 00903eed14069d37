import { z } from "zod/v3";
import { pickValidSettings, type Settings } from "@/domain/settings/settings";
import type { KeyValueStore } from "@/ports/key-value-store";
import { parseStoredJson } from "./stored-json";

const SETTINGS_KEY = "settings";

/** Only the fields that the user has changed are stored, so the others follow the defaults of the installed build. */
export async function loadChangedSettings(keyValueStore: KeyValueStore): Promise<Partial<Settings>> {
  const storedValue = parseStoredJson(await keyValueStore.getItem(SETTINGS_KEY), z.record(z.string(), z.unknown()));
  return pickValidSettings(storedValue ?? {});
}

export async function saveChangedSettings(keyValueStore: KeyValueStore, settings: Partial<Settings>): Promise<void> {
  await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
