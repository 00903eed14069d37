import { useAtomValue } from "jotai";
import { settingsAtom } from "@/atoms/settings-atoms";
import type { Settings } from "@/domain/settings/settings";
import { useRuntime } from "./use-runtime";

export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useRuntime();
  const values = useAtomValue(settingsAtom);
  return [values[key], (value) => void settings.updateSettings({ [key]: value })];
}
