import { getDistanceM } from "@/domain/geo/coordinates";
import { getIntervalSec, MAX_SPEED_MPS, type Sample } from "@/domain/trip/sample";

const MAX_ACCELERATION_MPS2 = 2;
/** Reported speed lags behind, and some phones report too little. */
const SPEED_FACTOR = 1.5;
/** An outlier lasts a few fixes. A position that lasts longer is real. */
const MAX_REJECTED_COUNT = 5;

/** Consecutive samples that are plausible steps from one another. */
interface SampleRun {
  firstSample: Sample;
  lastSample: Sample;
  /** Reported, or else that of the last step. */
  speedMps: number | null;
  sampleCount: number;
}

export interface JumpFilter {
  accepted: SampleRun;
  /** Null when the newest sample was accepted. */
  rejected: SampleRun | null;
  /** True when `accepted` has just replaced another run, and the step between the two was not travelled. */
  isRelocation: boolean;
}

function startRun(sample: Sample): SampleRun {
  return { firstSample: sample, lastSample: sample, speedMps: sample.speedMps, sampleCount: 1 };
}

/** Null when `sample` is out of reach. The reach grows with time, so the step across a tunnel is plausible. */
function extendRun({ firstSample, lastSample, speedMps, sampleCount }: SampleRun, sample: Sample): SampleRun | null {
  const intervalSec = getIntervalSec(lastSample, sample);
  const distanceM = getDistanceM(lastSample, sample);
  const knownSpeedMps = Math.max(speedMps ?? sample.speedMps ?? MAX_SPEED_MPS, sample.speedMps ?? 0);
  const maxSpeedMps = Math.min(SPEED_FACTOR * knownSpeedMps + (MAX_ACCELERATION_MPS2 * intervalSec) / 2, MAX_SPEED_MPS);
  if (distanceM > maxSpeedMps * intervalSec + (lastSample.hAccM ?? 0) + (sample.hAccM ?? 0)) return null;
  return {
    firstSample,
    lastSample: sample,
    speedMps: sample.speedMps ?? distanceM / intervalSec,
    sampleCount: sampleCount + 1,
  };
}

/** `sample.timeMs` must be greater than that of every earlier sample. */
export function filterJump(filter: JumpFilter | null, sample: Sample): JumpFilter {
  if (!filter) return { accepted: startRun(sample), rejected: null, isRelocation: false };

  const { accepted } = filter;
  const extended = extendRun(accepted, sample);
  if (extended) return { accepted: extended, rejected: null, isRelocation: false };

  const rejected = (filter.rejected && extendRun(filter.rejected, sample)) ?? startRun(sample);
  // The first positions were the outliers.
  if (rejected.sampleCount > accepted.sampleCount) return { accepted: rejected, rejected: null, isRelocation: true };
  if (rejected.sampleCount <= MAX_REJECTED_COUNT) return { accepted, rejected, isRelocation: false };

  const speedMps = getDistanceM(accepted.lastSample, sample) / getIntervalSec(accepted.lastSample, sample);
  return { accepted: rejected, rejected: null, isRelocation: speedMps > MAX_SPEED_MPS };
}
