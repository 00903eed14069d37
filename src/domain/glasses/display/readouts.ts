import { HOUR_MS } from "@/domain/units/durations";
import { transliterateText } from "./display-text";

/** A value in ASCII, and the suffix that follows it in small type. */
export interface Readout {
  value: string;
  unit: string;
}

/** The only `unit` that is not ASCII. The layout draws it. */
export const DEGREE_SIGN = "°";

/** The part of the app's formatter that the display needs. */
export interface UnitFormatter {
  metresPerDistanceUnit: number;
  mpsPerSpeedUnit: number;
  formatNumber: (value: number) => string;
  formatSpeed: (speedMps: number | null) => Readout;
  formatDistance: (distanceM: number, fractionDigits: number) => Readout;
  formatRoundedDistance: (distanceM: number | null) => Readout;
  formatAltitude: (altitudeM: number | null) => Readout;
  formatCourse: (courseDeg: number | null) => Readout;
  formatDuration: (durationMs: number) => Readout;
}

/** From here on the hours take two digits, and the seconds no longer fit beside the distance. */
const MAX_DURATION_WITH_SECONDS_MS = 10 * HOUR_MS;

function transliterateReadout({ value, unit }: Readout): Readout {
  return { value: transliterateText(value), unit: transliterateText(unit) };
}

function countFractionDigits(value: number): number {
  if (value < 9.995) return 2;
  return value < 99.95 ? 1 : 0;
}

/** Formats values in the user's units, with fewer digits where two values share a row. */
export function createReadoutFormatter(formatter: UnitFormatter) {
  const formatSpeed = (speedMps: number | null) => transliterateReadout(formatter.formatSpeed(speedMps));
  return {
    formatSpeed,
    formatAltitude: (altitudeM: number | null) => transliterateReadout(formatter.formatAltitude(altitudeM)),
    formatStepDistance: (distanceM: number | null) => transliterateReadout(formatter.formatRoundedDistance(distanceM)),

    /** "5.1", "87". */
    formatCompactSpeed: (speedMps: number | null): Readout => {
      const readout = formatSpeed(speedMps);
      const speed = (speedMps ?? 0) / formatter.mpsPerSpeedUnit;
      return speed < 9.95 ? readout : transliterateReadout({ ...readout, value: formatter.formatNumber(speed) });
    },

    /** Three digits: "3.41", "12.8", "128". */
    formatTripDistance: (distanceM: number): Readout => {
      const fractionDigits = countFractionDigits(distanceM / formatter.metresPerDistanceUnit);
      return transliterateReadout(formatter.formatDistance(distanceM, fractionDigits));
    },

    formatCourse: (courseDeg: number | null): Readout => {
      const { value } = formatter.formatCourse(courseDeg);
      return { value: transliterateText(value), unit: value.endsWith(DEGREE_SIGN) ? DEGREE_SIGN : "" };
    },

    /** "3:12" with ":40" as its suffix, so that most seconds redraw only the suffix. */
    formatDuration: (durationMs: number): Readout => {
      const { value } = formatter.formatDuration(durationMs);
      const secondsIndex = value.lastIndexOf(":");
      const unit = durationMs < MAX_DURATION_WITH_SECONDS_MS ? value.slice(secondsIndex) : "h";
      return { value: value.slice(0, secondsIndex), unit };
    },
  };
}
