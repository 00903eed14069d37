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

function createAltimeter(reading: AltitudeReading, ascentM: number, descentM: number): Altimeter {
  return {
    altitude: smoothAltitude(null, reading),
    counter: { anchorM: reading.altM, trend: "level", ascentM, descentM },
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
): Altimeter | null {
  if (!reading) return altimeter;
  if (!altimeter) return createAltimeter(reading, 0, 0);

  const { counter, acceptedCount, spikeCount } = altimeter;
  const lastReading = altimeter.altitude.readings[0];
  if (isAltitudeSpike(lastReading, reading)) {
    return acceptedCount < SETTLED_READING_COUNT && spikeCount >= acceptedCount
      ? createAltimeter(reading, counter.ascentM, counter.descentM)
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
