import { type Atom, atom, type Getter } from "jotai";
import type { Fix } from "@/domain/location/fix";
import { getAverageSpeedMps, getMaxSpeedMps, type Trip } from "@/domain/trip/trip";
import type { Formatter, Measurement } from "@/i18n/formatter";
import { liveFixAtom } from "./location-atoms";
import { formatterAtom } from "./settings-atoms";
import { tripAtom } from "./trip-atoms";

type FormatName = keyof Pick<
  Formatter,
  "formatSpeed" | "formatPace" | "formatCourse" | "formatDistance" | "formatAltitude" | "formatDuration"
>;

/** Passing through string atoms means that subscribers are notified only when the displayed text changes. */
function createMeasurementAtom(formatName: FormatName, readValue: (get: Getter) => number | null): Atom<Measurement> {
  const sourceAtom = atom((get) => get(formatterAtom)[formatName](readValue(get)));
  const valueAtom = atom((get) => get(sourceAtom).value);
  const unitAtom = atom((get) => get(sourceAtom).unit);
  const textAtom = atom((get) => get(sourceAtom).text);
  return atom((get) => ({ value: get(valueAtom), unit: get(unitAtom), text: get(textAtom) }));
}

function createFixAtom(
  formatName: FormatName,
  field: keyof Pick<Fix, "speedMps" | "courseDeg" | "altM">,
): Atom<Measurement> {
  return createMeasurementAtom(formatName, (get) => get(liveFixAtom)?.[field] ?? null);
}

function createTotalAtom(formatName: FormatName, selectValue: (trip: Trip) => number | null): Atom<Measurement> {
  return createMeasurementAtom(formatName, (get) => {
    const trip = get(tripAtom);
    return trip.startedAt === null ? null : selectValue(trip);
  });
}

/** Live values are unavailable without a fix, and totals before the first Start. */
export const measurementAtoms = {
  speed: createFixAtom("formatSpeed", "speedMps"),
  pace: createFixAtom("formatPace", "speedMps"),
  course: createFixAtom("formatCourse", "courseDeg"),
  altitude: createFixAtom("formatAltitude", "altM"),
  distance: createTotalAtom("formatDistance", (trip) => trip.distanceM),
  duration: createTotalAtom("formatDuration", (trip) => trip.movingMs),
  averageSpeed: createTotalAtom("formatSpeed", (trip) => getAverageSpeedMps(trip.distanceM, trip.movingMs)),
  maxSpeed: createTotalAtom("formatSpeed", (trip) =>
    getMaxSpeedMps(trip.maxSpeedMps, getAverageSpeedMps(trip.distanceM, trip.movingMs)),
  ),
  ascent: createTotalAtom("formatAltitude", (trip) => trip.ascentM),
  descent: createTotalAtom("formatAltitude", (trip) => trip.descentM),
  highest: createTotalAtom("formatAltitude", (trip) => trip.altMaxM),
  lowest: createTotalAtom("formatAltitude", (trip) => trip.altMinM),
};
