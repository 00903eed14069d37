import { atom } from "jotai";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createFormatter } from "@/i18n/formatter";
import { localeAtom, uses24HourClockAtom } from "./device-atoms";

export const settingsAtom = atom(DEFAULT_SETTINGS);

/** Formats SI values in the user's units and locale, for screens, glasses and the watch alike. */
export const formatterAtom = atom((get) =>
  createFormatter({ ...get(settingsAtom), locale: get(localeAtom), uses24HourClock: get(uses24HourClockAtom) }),
);
