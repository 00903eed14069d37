import type { Coordinates } from "@/domain/geo/coordinates";
import { advanceAltimeter, type Altimeter } from "./altimeter";
import { addReportedSpeed, addStepSpeed, INITIAL_MAX_SPEED, type MaxSpeed } from "./filters/max-speed";
import { getMinimumStepM } from "./filters/minimum-step";
import { detectMotion, updateMeanVelocity } from "./filters/motion-detector";
import { advanceOdometer, createOdometer, type Odometer } from "./filters/odometer";
import { smoothPosition } from "./filters/position-smoother";
import { type Velocity, ZERO_VELOCITY } from "./filters/velocity";
import type { Sample } from "./sample";
import { type Totals, ZERO_TOTALS } from "./totals";

const DEFAULT_VERTICAL_ACCURACY_M = 3;

/** The filters' state over one unbroken run of samples. Its size is constant. */
export interface SegmentMeter {
  lastSample: Sample;
  position: Coordinates;
  meanVelocity: Velocity;
  odometer: Odometer;
  maxSpeed: MaxSpeed;
  altimeter: Altimeter | null;
}

function measureAltitude(altimeter: Altimeter | null, sample: Sample, odometer: Odometer, hasStep: boolean) {
  const { timeMs, altM, vAccM, speedMps } = sample;
  if (altM === null) return altimeter;
  const { lastStep } = odometer;
  const stepSpeedMps = lastStep?.durationSec ? lastStep.lengthM / lastStep.durationSec : 0;
  const groundSpeedMps = Math.max(speedMps ?? 0, stepSpeedMps);
  const reading = { timeMs, altM, vAccM: vAccM ?? DEFAULT_VERTICAL_ACCURACY_M, groundSpeedMps };
  return advanceAltimeter(altimeter, reading, hasStep);
}

function createSegmentMeter(sample: Sample): SegmentMeter {
  const odometer = createOdometer(sample);
  return {
    lastSample: sample,
    position: sample,
    meanVelocity: ZERO_VELOCITY,
    odometer,
    maxSpeed: INITIAL_MAX_SPEED,
    altimeter: measureAltitude(null, sample, odometer, false),
  };
}

/**
 * Passes `sample` through every filter. Live, saved and imported totals all come from here.
 * An `isExact` sample was drawn, not measured: its step counts however short it is, and it has no speed.
 */
export function measureSample(meter: SegmentMeter | null, sample: Sample, isExact = false): SegmentMeter {
  if (!meter) return createSegmentMeter(sample);

  const previous = meter.lastSample;
  const position = smoothPosition(meter.position, previous, sample);
  const meanVelocity = updateMeanVelocity(meter.meanVelocity, previous, sample);
  const motion = detectMotion(meanVelocity, sample);
  const isSpeedReliable = motion === "moving" || motion === "slow";
  const minimumStepM = isExact ? 0 : getMinimumStepM(motion, sample.hAccM);
  const odometer = advanceOdometer(meter.odometer, { previous, sample, position, minimumStepM, isSpeedReliable });
  const step = odometer.lastStep === meter.odometer.lastStep ? null : odometer.lastStep;

  let { maxSpeed } = meter;
  if (isSpeedReliable) maxSpeed = addReportedSpeed(maxSpeed, previous, sample);
  else if (step && !isExact) maxSpeed = addStepSpeed(maxSpeed, step);

  const altimeter = measureAltitude(meter.altimeter, sample, odometer, step !== null);
  return { lastSample: sample, position, meanVelocity, odometer, maxSpeed, altimeter };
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
