import { normalizeBearingDeg } from "@/domain/geo/angles";
import { getLanguage } from "@/domain/settings/language";
import type { Settings } from "@/domain/settings/settings";
import { DISTANCE_UNITS, getCompassPoint, type LengthUnit, METRES_PER_UNIT, MPS_PER_UNIT } from "@/domain/units/units";
import { createDateFormatter } from "./date-formatter";
import { i18n } from "./index";

export const UNAVAILABLE_VALUE = "—";

/** A slower pace than 99:59 per distance unit says nothing that the speed does not. */
const MAX_PACE_SEC = 5999;

/** `text` joins `value` and `unit`; screens that style them separately use the parts. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

interface FormatterOptions extends Pick<Settings, "speedUnit" | "courseUnit" | "altitudeUnit"> {
  locale: string;
  uses24HourClock: boolean | null;
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createMeasurement(value: string, unit = ""): Measurement {
  return { value, unit, text: unit ? `${value} ${unit}` : value };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function createFormatter({ speedUnit, courseUnit, altitudeUnit, locale, uses24HourClock }: FormatterOptions) {
  const language = getLanguage(locale);
  const unitLabels = i18n.t("common.units", { lng: language, returnObjects: true });
  const distanceUnits = DISTANCE_UNITS[speedUnit];
  const numberFormats: Intl.NumberFormat[] = [];
  let percentFormat: Intl.NumberFormat | undefined;

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat = (numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
    // Intl writes "-0" for a negative value that rounds to zero.
    return numberFormat.format(Math.abs(value) < 0.5 / 10 ** fractionDigits ? 0 : value);
  }

  function formatLength(lengthM: number | null, unit: LengthUnit, fractionDigits: number): Measurement {
    const value = lengthM === null ? UNAVAILABLE_VALUE : formatNumber(lengthM / METRES_PER_UNIT[unit], fractionDigits);
    return createMeasurement(value, unitLabels[unit]);
  }

  return {
    ...createDateFormatter(locale, uses24HourClock),
    formatNumber,
    metresPerDistanceUnit: METRES_PER_UNIT[distanceUnits.long],
    metresPerAltitudeUnit: METRES_PER_UNIT[altitudeUnit],
    mpsPerSpeedUnit: MPS_PER_UNIT[speedUnit],

    /** Rounded down, so that unfinished work never reads 100 %. */
    formatPercentage: (fraction: number): string => {
      percentFormat ??= new Intl.NumberFormat(locale, { style: "percent" });
      return percentFormat.format(Math.floor(fraction * 100) / 100);
    },

    formatSpeed: (speedMps: number | null): Measurement => {
      const value = speedMps === null ? UNAVAILABLE_VALUE : formatNumber(speedMps / MPS_PER_UNIT[speedUnit], 1);
      return createMeasurement(value, unitLabels[speedUnit]);
    },

    /** "13:03 min/km". */
    formatPace: (speedMps: number | null): Measurement => {
      const paceSec = speedMps ? Math.round(METRES_PER_UNIT[distanceUnits.long] / speedMps) : Infinity;
      const value =
        paceSec > MAX_PACE_SEC ? UNAVAILABLE_VALUE : `${Math.floor(paceSec / 60)}:${padToTwoDigits(paceSec % 60)}`;
      return createMeasurement(value, `min/${unitLabels[distanceUnits.long]}`);
    },

    /** A total, always in the long unit: "12.84 km". */
    formatDistance: (distanceM: number | null, fractionDigits = 2): Measurement =>
      formatLength(distanceM, distanceUnits.long, fractionDigits),

    /** The distance to a turn or a place, rounded as on a signpost: "80 m", "240 m", "1.2 km", "130 km". */
    formatRoundedDistance: (distanceM: number | null): Measurement & { lengthUnit: LengthUnit } => {
      const { short, long } = distanceUnits;
      if (distanceM === null) return { ...formatLength(null, short, 0), lengthUnit: short };
      const shortValue = distanceM / METRES_PER_UNIT[short];
      const step = shortValue < 100 ? 5 : 10;
      const roundedValue = Math.round(shortValue / step) * step;
      if (roundedValue < 1000) {
        return { ...createMeasurement(formatNumber(roundedValue), unitLabels[short]), lengthUnit: short };
      }
      return { ...formatLength(distanceM, long, distanceM < 99.95 * METRES_PER_UNIT[long] ? 1 : 0), lengthUnit: long };
    },

    /** Also for ascent, descent and the accuracy of a fix. */
    formatAltitude: (altitudeM: number | null): Measurement => formatLength(altitudeM, altitudeUnit, 0),

    formatCourse: (courseDeg: number | null, unit = courseUnit): Measurement => {
      if (courseDeg === null) return createMeasurement(UNAVAILABLE_VALUE);
      if (unit === "compassPoints") return createMeasurement(getCompassPoint(courseDeg));
      return createMeasurement(`${normalizeBearingDeg(Math.round(courseDeg))}°`);
    },

    /** "3:12:40". Hours do not wrap at 24. */
    formatDuration: (durationMs: number | null): Measurement => {
      if (durationMs === null) return createMeasurement(UNAVAILABLE_VALUE);
      const seconds = Math.floor(durationMs / 1000);
      const minutes = Math.floor(seconds / 60);
      return createMeasurement(
        `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(seconds % 60)}`,
      );
    },

    /** "40 s", "18 min", "3:41 h". */
    formatAge: (ageMs: number): Measurement => {
      const minutes = Math.floor(ageMs / 60_000);
      if (minutes === 0) return createMeasurement(String(Math.floor(ageMs / 1000)), "s");
      if (minutes < 60) return createMeasurement(String(minutes), "min");
      return createMeasurement(`${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`, "h");
    },

    /** "3 h 41 min", "18 min", "40 s". */
    formatRoundedDuration: (durationMs: number): string => {
      if (durationMs < 59_500) return `${Math.round(durationMs / 1000)} s`;
      const minutes = Math.round(durationMs / 60_000);
      return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
    },
  };
}
