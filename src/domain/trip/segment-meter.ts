import type { Coordinates } from "@/domain/geo/coordinates";
import { advanceAltimeter, type Altimeter, type CarriedClimb, isSettled } from "./altimeter";
import { type AltitudeReading, isAltitudeSpike } from "./filters/altitude-spike";
import { addReportedSpeed, addStepSpeed, INITIAL_MAX_SPEED, type MaxSpeed } from "./filters/max-speed";
import { getMinimumStepM } from "./filters/minimum-step";
import { detectMotion, INITIAL_MOTION_DETECTOR, isInMotion, type MotionDetector } from "./filters/motion-detector";
import { advanceOdometer, createOdometer, type Odometer, type OdometerStep } from "./filters/odometer";
import { smoothPosition } from "./filters/position-smoother";
import { isConvergence } from "./filters/receiver-convergence";
import { getIntervalSec, MAX_VELOCITY_INTERVAL_SEC, type Sample } from "./sample";
import { type Totals, ZERO_TOTALS } from "./totals";

const DEFAULT_VERTICAL_ACCURACY_M = 3;
/** Longer than the motion detector takes to notice a slow walk. */
const MIN_WAIT_SEC = 30;

/** The filters' state over one unbroken run of samples. Its size is constant. */
export interface SegmentMeter {
  firstSample: Sample;
  lastSample: Sample;
  position: Coordinates;
  motionDetector: MotionDetector;
  odometer: Odometer;
  maxSpeed: MaxSpeed;
  altimeter: Altimeter | null;
  carriedClimb: CarriedClimb | null;
}

function readAltitude(sample: Sample, lastStep: OdometerStep | null, isExact: boolean): AltitudeReading | null {
  const { timeMs, altM, vAccM, speedMps } = sample;
  if (altM === null) return null;
  const stepSpeedMps = lastStep?.durationSec ? lastStep.lengthM / lastStep.durationSec : 0;
  const groundSpeedMps = Math.max(speedMps ?? 0, stepSpeedMps);
  return { timeMs, altM, vAccM: vAccM ?? DEFAULT_VERTICAL_ACCURACY_M, groundSpeedMps, isExact };
}

export function createSegmentMeter(sample: Sample, carriedClimb: CarriedClimb | null): SegmentMeter {
  return {
    firstSample: sample,
    lastSample: sample,
    position: sample,
    motionDetector: INITIAL_MOTION_DETECTOR,
    odometer: createOdometer(sample),
    maxSpeed: INITIAL_MAX_SPEED,
    altimeter: advanceAltimeter(null, readAltitude(sample, null, false), false, carriedClimb),
    carriedClimb,
  };
}

/** The altitude converges too, so its changes during such a wait are discarded. */
function hasWaitedAtStart({ firstSample, lastSample, motionDetector }: SegmentMeter): boolean {
  return motionDetector.motion === "stationary" && getIntervalSec(firstSample, lastSample) >= MIN_WAIT_SEC;
}

/**
 * Passes `sample` through every filter. Live, saved and imported totals all come from here.
 * An `isExact` sample was drawn, not measured: its step counts however short it is, and it has no speed.
 */
export function measureSample(meter: SegmentMeter | null, sample: Sample, isExact = false): SegmentMeter {
  if (!meter) return createSegmentMeter(sample, null);

  const { firstSample, lastSample: previous, carriedClimb } = meter;
  const motionDetector = detectMotion(meter.motionDetector, previous, sample);
  const isSpeedReliable = sample.speedMps !== null && isInMotion(motionDetector.motion);
  const isAtStart = meter.odometer.lastStep === null;
  if (isAtStart && !isSpeedReliable && !isExact && isConvergence(firstSample, sample)) {
    return { ...createSegmentMeter(sample, carriedClimb), maxSpeed: meter.maxSpeed };
  }

  const position = smoothPosition(meter.position, previous, sample);
  const sinceLastStepMs = sample.timeMs - meter.odometer.anchorTimeMs;
  const minimumStepM = isExact ? 0 : getMinimumStepM(motionDetector.motion, sample.hAccM, sinceLastStepMs);
  const odometer = advanceOdometer(meter.odometer, { previous, sample, position, minimumStepM, isSpeedReliable });
  const step = odometer.lastStep === meter.odometer.lastStep ? null : odometer.lastStep;

  let maxSpeed = isSpeedReliable ? addReportedSpeed(meter.maxSpeed, previous, sample) : meter.maxSpeed;
  const isAfterGap = getIntervalSec(previous, sample) > MAX_VELOCITY_INTERVAL_SEC;
  if (step && !isExact && (!isSpeedReliable || isAfterGap)) maxSpeed = addStepSpeed(maxSpeed, step);

  const isDeparture = isAtStart && isSpeedReliable && hasWaitedAtStart(meter);
  const reading = readAltitude(sample, odometer.lastStep, isExact);
  const altimeter = advanceAltimeter(isDeparture ? null : meter.altimeter, reading, step !== null, carriedClimb);
  return { firstSample, lastSample: sample, position, motionDetector, odometer, maxSpeed, altimeter, carriedClimb };
}

export function getCarriedClimb(meter: SegmentMeter | null): CarriedClimb | null {
  if (!meter?.altimeter) return null;
  const hasStep = meter.odometer.lastStep !== null;
  // Before the first step a change of altitude can be convergence, so only the previous segment's climb is passed on.
  if (!hasStep && !meter.carriedClimb?.isGapCounted)
    return meter.carriedClimb && { ...meter.carriedClimb, isReliable: false };

  const { anchorM, trend } = meter.altimeter.counter;
  const [{ altM, timeMs }] = meter.altimeter.altitude.readings;
  return { anchorM, trend, lastReading: { altM, timeMs }, isReliable: isSettled(meter.altimeter), isGapCounted: false };
}

/** Adds the change of altitude up to `sample`, which the next segment then counts. */
export function extendCarriedClimb(carriedClimb: CarriedClimb | null, sample: Sample): CarriedClimb | null {
  const reading = readAltitude(sample, null, false);
  if (!carriedClimb?.isReliable || !reading || isAltitudeSpike(carriedClimb.lastReading, reading)) return carriedClimb;
  return { ...carriedClimb, lastReading: { altM: reading.altM, timeMs: reading.timeMs } };
}

export function getSegmentTotals(meter: SegmentMeter | null, movingMs: number): Totals {
  if (!meter) return { ...ZERO_TOTALS, movingMs };
  const { odometer, maxSpeed, altimeter } = meter;
  return {
    distanceM: odometer.distanceM,
    movingMs,
    ascentM: altimeter?.counter.ascentM ?? 0,
    descentM: altimeter?.counter.descentM ?? 0,
    maxSpeedMps: maxSpeed.maxSpeedMps,
    altMaxM: altimeter?.altMaxM ?? null,
    altMinM: altimeter?.altMinM ?? null,
  };
}
