import { smoothAltitude, type SmoothedAltitude } from "./filters/altitude-smoother";
import { type AltitudeReading, isAltitudeSpike } from "./filters/altitude-spike";
import { type AscentCounter, countAscent } from "./filters/ascent-counter";

/** A receiver's first altitudes are often far off. Until this many agree, a larger group can replace them. */
const SETTLED_READING_COUNT = 5;

export interface Altimeter {
  altitude: SmoothedAltitude;
  counter: AscentCounter;
  altMaxM: number;
  altMinM: number;
  /** Excludes exact repeats, because Android repeats a cached altitude until it has measured one. */
  acceptedCount: number;
  /** Consecutive rejected readings. */
  spikeCount: number;
}

/** What one segment hands to the next. Without it, each pause would lose the smoother's lag and the counter's threshold. */
export interface CarriedClimb extends Pick<AscentCounter, "anchorM" | "trend"> {
  /** The change from this altitude to the next segment's first one is not counted. With null, it is. */
  gapStartAltM: number | null;
}

export function getCarriedClimb(altimeter: Altimeter | null | undefined): CarriedClimb | null {
  if (!altimeter) return null;
  const { anchorM, trend } = altimeter.counter;
  return { anchorM, trend, gapStartAltM: altimeter.altitude.readings[0].altM };
}

function createCounter(altM: number, carriedClimb: CarriedClimb | null): AscentCounter {
  if (!carriedClimb) return { anchorM: altM, trend: "level", ascentM: 0, descentM: 0 };
  const { anchorM, trend, gapStartAltM } = carriedClimb;
  const excludedChangeM = gapStartAltM === null ? 0 : altM - gapStartAltM;
  return { anchorM: anchorM + excludedChangeM, trend, ascentM: 0, descentM: 0 };
}

/** Totals are never retracted, and once there are any they include `carriedClimb`. */
function restartCounter(counter: AscentCounter, altM: number, carriedClimb: CarriedClimb | null): AscentCounter {
  const hasTotals = counter.ascentM > 0 || counter.descentM > 0;
  return hasTotals ? { ...counter, anchorM: altM, trend: "level" } : createCounter(altM, carriedClimb);
}

function createAltimeter(reading: AltitudeReading, counter: AscentCounter): Altimeter {
  return {
    altitude: smoothAltitude(null, reading),
    counter,
    altMaxM: reading.altM,
    altMinM: reading.altM,
    acceptedCount: 1,
    spikeCount: 0,
  };
}

/** The vertical filters, in order. Ascent is counted only with a horizontal step, so that a rest adds none. */
export function advanceAltimeter(
  altimeter: Altimeter | null,
  reading: AltitudeReading | null,
  hasStep: boolean,
  carriedClimb: CarriedClimb | null,
): Altimeter | null {
  if (!reading) return altimeter;
  if (!altimeter) return createAltimeter(reading, createCounter(reading.altM, carriedClimb));

  const { counter, acceptedCount, spikeCount } = altimeter;
  const lastReading = altimeter.altitude.readings[0];
  if (isAltitudeSpike(lastReading, reading)) {
    return acceptedCount < SETTLED_READING_COUNT && spikeCount >= acceptedCount
      ? createAltimeter(reading, restartCounter(counter, reading.altM, carriedClimb))
      : { ...altimeter, spikeCount: spikeCount + 1 };
  }

  const altitude = smoothAltitude(altimeter.altitude, reading);
  return {
    altitude,
    counter: hasStep ? countAscent(counter, altitude.smoothedM, reading.vAccM) : counter,
    altMaxM: Math.max(altimeter.altMaxM, reading.altM),
    altMinM: Math.min(altimeter.altMinM, reading.altM),
    acceptedCount: reading.altM === lastReading.altM ? acceptedCount : acceptedCount + 1,
    spikeCount: 0,
  };
}
