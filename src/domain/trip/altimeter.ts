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

/** Passed to the next segment. Without it, each pause would lose the smoother's lag and the counter's threshold. */
export interface CarriedClimb extends Pick<AscentCounter, "anchorM" | "trend"> {
  lastReading: Pick<AltitudeReading, "altM" | "timeMs">;
  /** False while the receiver may still have been converging on its altitude. */
  isReliable: boolean;
  /** Whether the change from `lastReading` to the next segment's first reading counts. */
  isGapCounted: boolean;
}

export function isSettled({ acceptedCount }: Altimeter): boolean {
  return acceptedCount >= SETTLED_READING_COUNT;
}

function createCounter(altM: number, carriedClimb: CarriedClimb | null): AscentCounter {
  if (!carriedClimb) return { anchorM: altM, trend: "level", ascentM: 0, descentM: 0 };
  const { anchorM, trend, lastReading, isGapCounted } = carriedClimb;
  const excludedChangeM = isGapCounted ? 0 : altM - lastReading.altM;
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

/** Across a counted gap the spike filter continues. The result is null while it rejects `reading`. */
function startAltimeter(reading: AltitudeReading, carriedClimb: CarriedClimb | null): Altimeter | null {
  const altimeter = createAltimeter(reading, createCounter(reading.altM, carriedClimb));
  if (!carriedClimb?.isGapCounted) return altimeter;
  return isAltitudeSpike(carriedClimb.lastReading, reading)
    ? null
    : { ...altimeter, acceptedCount: SETTLED_READING_COUNT };
}

/** The vertical filters, in order. Ascent is counted only with a horizontal step, so that a rest adds none. */
export function advanceAltimeter(
  altimeter: Altimeter | null,
  reading: AltitudeReading | null,
  hasStep: boolean,
  carriedClimb: CarriedClimb | null,
): Altimeter | null {
  if (!reading) return altimeter;
  if (!altimeter) return startAltimeter(reading, carriedClimb);

  const { counter, acceptedCount, spikeCount } = altimeter;
  const lastReading = altimeter.altitude.readings[0];
  if (isAltitudeSpike(lastReading, reading)) {
    return !isSettled(altimeter) && spikeCount >= acceptedCount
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
