import { atom } from "jotai";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createFormatter } from "@/i18n/formatter";
import { languageAtom, localeAtom, timeZoneAtom, uses24HourClockAtom } from "./device-atoms";

export const settingsAtom = atom(DEFAULT_SETTINGS);

/** Formats SI values in the user's units and locale, for screens, glasses and the watch alike. */
export const formatterAtom = atom((get) => {
  // A formatter keeps its time zone, so a new zone needs a new one.
  get(timeZoneAtom);
  return createFormatter({ ...get(settingsAtom), locale: get(localeAtom), uses24HourClock: get(uses24HourClockAtom) });
});

/** A voice expects the number format of its language, which an English phone in Finland does not use. */
export const speechFormatterAtom = atom((get) =>
  createFormatter({ ...get(settingsAtom), locale: get(languageAtom), uses24HourClock: get(uses24HourClockAtom) }),
);
