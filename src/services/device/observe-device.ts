import {
  deviceProfileAtom,
  isAppActiveAtom,
  localeAtom,
  timeZoneAtom,
  uses24HourClockAtom,
} from "@/atoms/device-atoms";
import { getLanguage, resolveLocale } from "@/domain/settings/language";
import { i18n } from "@/i18n";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";

/** Keeps the device atoms and the interface language in step with the operating system. */
export async function observeDevice({ store, device }: ServiceContext): Promise<void> {
  function readLocale(): void {
    const locale = resolveLocale(device.getLocale());
    const language = getLanguage(locale);
    if (i18n.language !== language) void i18n.changeLanguage(language);
    store.set(localeAtom, locale);
    store.set(uses24HourClockAtom, device.uses24HourClock());
    store.set(timeZoneAtom, device.getTimeZone());
  }

  readLocale();
  store.set(isAppActiveAtom, device.isAppActive());
  device.subscribeToAppState((isAppActive) => {
    // The time zone, and on Android the language, change without a restart of the app.
    if (isAppActive) readLocale();
    store.set(isAppActiveAtom, isAppActive);
  });
  const profile = await device.getProfile().catch(logError);
  if (profile) store.set(deviceProfileAtom, profile);
}
