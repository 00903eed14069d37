import { pairs, sum } from "d3-array";
import { getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { MIN_STEP_M } from "@/domain/trip/filters/minimum-step";
import { getIntervalSec, type Sample } from "@/domain/trip/sample";

/** Android phones often report less than this during a slow walk, so such a speed is checked against positions. */
const MIN_RELIABLE_SPEED_MPS = 0.2;
const WINDOW_SEC = 10;
/** Displacement ÷ path length. Jitter stays well below this once the path has `MIN_STRAIGHT_SAMPLE_COUNT` samples. */
const MIN_STRAIGHTNESS = 0.75;
const MIN_STRAIGHT_SAMPLE_COUNT = 4;

type SpeedAndCourse = Pick<Sample, "speedMps" | "courseDeg">;

function hasReliableSpeed(sample: Sample): boolean {
  return sample.speedMps !== null && sample.speedMps >= MIN_RELIABLE_SPEED_MPS;
}

/** The samples of the last `WINDOW_SEC`, or the last two of a sparse log. A reported halt empties the window. */
export function updateSampleWindow(samples: readonly Sample[], sample: Sample): Sample[] {
  const previous = samples[samples.length - 1];
  if (previous && hasReliableSpeed(previous) && sample.speedMps !== null && !hasReliableSpeed(sample)) return [sample];
  return [...samples.filter((older) => older === previous || getIntervalSec(older, sample) <= WINDOW_SEC), sample];
}

function isRealDisplacement(samples: readonly Sample[], displacementM: number, hAccM: number): boolean {
  if (displacementM < MIN_STEP_M) return false;
  if (displacementM > 2 * hAccM) return true;
  if (samples.length < MIN_STRAIGHT_SAMPLE_COUNT) return false;
  return displacementM >= MIN_STRAIGHTNESS * sum(pairs(samples, getDistanceM));
}

/** The reported speed and course of `sample`, the last of `samples`. Distance ÷ time and bearing fill in for them. */
export function deriveVelocity(samples: readonly Sample[], sample: Sample): SpeedAndCourse {
  const { speedMps } = sample;
  // At a standstill, the reported course is noise.
  const courseDeg = speedMps === null || hasReliableSpeed(sample) ? sample.courseDeg : null;
  const [oldest = sample] = samples;
  if (oldest === sample || (hasReliableSpeed(sample) && courseDeg !== null)) return { speedMps, courseDeg };

  const displacementM = getDistanceM(oldest, sample);
  if (!isRealDisplacement(samples, displacementM, sample.hAccM ?? 0)) return { speedMps: speedMps ?? 0, courseDeg };
  return {
    speedMps: hasReliableSpeed(sample) ? speedMps : displacementM / getIntervalSec(oldest, sample),
    courseDeg: getBearingDeg(oldest, sample),
  };
}
