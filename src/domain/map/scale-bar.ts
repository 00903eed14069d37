import type { Settings } from "@/domain/settings/settings";
import { DISTANCE_UNITS, type LengthUnit, METRES_PER_UNIT } from "@/domain/units/units";

const MAX_WIDTH = 100;

/** The longest bar within `MAX_WIDTH` pixels whose length is 1, 2 or 5 times a power of ten. */
export function getScaleBar(
  metresPerPixel: number,
  speedUnit: Settings["speedUnit"],
): { length: number; unit: LengthUnit; width: number } {
  const { long, short } = DISTANCE_UNITS[speedUnit];
  const maxLengthM = metresPerPixel * MAX_WIDTH;
  const unit = maxLengthM >= METRES_PER_UNIT[long] ? long : short;
  const maxLength = maxLengthM / METRES_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = [5 * magnitude, 2 * magnitude].find((candidate) => candidate <= maxLength) ?? magnitude;
  return { length, unit, width: (length * METRES_PER_UNIT[unit]) / metresPerPixel };
}
