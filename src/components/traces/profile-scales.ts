import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { ProfileQuantity, ProfileSample } from "@/domain/traces/profile";
import { createMeasurement, type Formatter } from "@/i18n/formatter";

export const CHART_HEIGHT = 144;
export const AXIS_FONT_SIZE = 11;

/** Room for the cursor's dot above and beside the plot, and for the distance labels below it. */
const MARGIN = { top: 8, right: 6, bottom: 22 };
const AXIS_CHARACTER_WIDTH = 6.5;
const AXIS_LABEL_GAP = 8;
const VALUE_TICK_COUNT = 4;
const DISTANCE_TICK_SPACING = 85;

/** A smaller range would draw the noise of a level walk as mountains. */
const MIN_RANGE = { altM: 20, speedMps: 1 };

interface Tick {
  /** In pixels along the axis. */
  position: number;
  label: string;
}

/** In SI units. Speed starts from zero. */
export function getValueDomain(samples: ProfileSample[], quantity: ProfileQuantity): [number, number] {
  const [minValue = 0, maxValue = 0] = extent(samples, (sample) => sample[quantity]);
  const lowerBound = quantity === "speedMps" ? 0 : minValue;
  return [lowerBound, Math.max(maxValue, lowerBound + MIN_RANGE[quantity])];
}

/** The pixel positions of the samples that have a value for `quantity`. */
export function projectSamples(
  samples: ProfileSample[],
  quantity: ProfileQuantity,
  getX: (sample: ProfileSample) => number,
  getY: (value: number) => number,
): [x: number, y: number][] {
  return samples.flatMap((sample) => {
    const value = sample[quantity];
    return value === null ? [] : [[getX(sample), getY(value)]];
  });
}

/** The last label ends in `unitLabel`. */
function createTicks(
  values: number[],
  getPosition: (value: number) => number,
  unitLabel: string,
  formatter: Formatter,
): Tick[] {
  const [first = 0, second = first + 1] = values;
  // Steps are 1, 2 or 5 times a power of ten. The factor keeps rounding error from lowering 0.1 below that power.
  const fractionDigits = Math.max(-Math.floor(Math.log10((second - first) * 1.5)), 0);
  return values.map((value, index) => ({
    position: getPosition(value),
    label: createMeasurement(
      formatter.formatNumber(value, fractionDigits),
      index === values.length - 1 ? unitLabel : "",
    ).text,
  }));
}

/** Maps SI values to pixels, with ticks at round numbers in the user's units. */
export function createProfileScales(
  samples: ProfileSample[],
  quantity: ProfileQuantity,
  width: number,
  formatter: Formatter,
) {
  const valueUnit = quantity === "altM" ? formatter.metresPerAltitudeUnit : formatter.mpsPerSpeedUnit;
  const valueUnitLabel = (quantity === "altM" ? formatter.formatAltitude(null) : formatter.formatSpeed(null)).unit;
  const distanceUnit = formatter.metresPerDistanceUnit;
  const [top, right, bottom] = [MARGIN.top, width - MARGIN.right, CHART_HEIGHT - MARGIN.bottom];

  const valueDomain = getValueDomain(samples, quantity).map((value) => value / valueUnit);
  const valueScale = scaleLinear(valueDomain, [bottom, top]).nice(VALUE_TICK_COUNT);
  const valueTicks = createTicks(valueScale.ticks(VALUE_TICK_COUNT), valueScale, valueUnitLabel, formatter);

  const left = Math.max(...valueTicks.map(({ label }) => label.length)) * AXIS_CHARACTER_WIDTH + AXIS_LABEL_GAP;
  const distanceScale = scaleLinear([0, (samples.at(-1)?.distanceM ?? 0) / distanceUnit], [left, right]);
  const distanceTicks = createTicks(
    distanceScale.ticks((right - left) / DISTANCE_TICK_SPACING),
    distanceScale,
    formatter.formatDistance(null).unit,
    formatter,
  );

  return {
    plot: { left, top, right, bottom },
    valueTicks,
    distanceTicks,
    getX: (distanceM: number) => distanceScale(distanceM / distanceUnit),
    getY: (value: number) => valueScale(value / valueUnit),
    getDistanceM: (x: number) => distanceScale.invert(x) * distanceUnit,
  };
}

export type ProfileScales = ReturnType<typeof createProfileScales>;
