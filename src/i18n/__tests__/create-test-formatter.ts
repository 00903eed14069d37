import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createFormatter } from "@/i18n/formatter";

export function createTestFormatter(options: Partial<Parameters<typeof createFormatter>[0]> = {}) {
  return createFormatter({ ...DEFAULT_SETTINGS, locale: "en-GB", uses24HourClock: null, ...options });
}
