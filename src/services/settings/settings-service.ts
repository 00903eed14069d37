import pLimit from "p-limit";
import { settingsAtom } from "@/atoms/settings-atoms";
import { DEFAULT_SETTINGS, pickValidSettings, type Settings, settingsSchema } from "@/domain/settings/settings";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import { loadChangedSettings, saveChangedSettings } from "@/storage/settings-repository";

export interface SettingsService {
  /** Applies `changes` at once, then stores them. Rejects when a value is out of range. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function createSettingsService(
  { store, keyValueStore }: ServiceContext,
  buildDefaults: Partial<Settings>,
): Promise<SettingsService> {
  const enqueueWrite = pLimit(1);
  let changedSettings = await loadChangedSettings(keyValueStore);
  store.set(settingsAtom, { ...DEFAULT_SETTINGS, ...pickValidSettings(buildDefaults), ...changedSettings });

  return {
    async updateSettings(changes) {
      store.set(settingsAtom, settingsSchema.parse({ ...store.get(settingsAtom), ...changes }));
      changedSettings = { ...changedSettings, ...changes };
      try {
        await enqueueWrite(() => saveChangedSettings(keyValueStore, changedSettings));
      } catch (error) {
        reportSaveFailure(store, error);
      }
    },
  };
}
