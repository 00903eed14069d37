import { atom } from "jotai";
import { type DeviceProfile, isNavigationSupported } from "@/domain/device/device-profile";
import { getLanguage } from "@/domain/settings/language";

export const localeAtom = atom("en-GB");
export const languageAtom = atom((get) => getLanguage(get(localeAtom)));
export const uses24HourClockAtom = atom<boolean | null>(null);
export const timeZoneAtom = atom<string | null>(null);

/** False while the app is in the background or the screen is off. */
export const isAppActiveAtom = atom(true);

export const deviceProfileAtom = atom<DeviceProfile>({ formFactor: "phone", cellularHardware: "unknown" });
export const isTabletAtom = atom((get) => get(deviceProfileAtom).formFactor === "tablet");
export const isNavigationSupportedAtom = atom((get) => isNavigationSupported(get(deviceProfileAtom)));
