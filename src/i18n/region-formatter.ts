import { type Bounds, measureBounds } from "@/domain/geo/bounds";
import type { RegionFailure } from "@/domain/regions/region-error";
import { MAX_REGION_FILE_BYTES } from "@/domain/regions/region-limits";
import { createMeasurement, type Formatter, type Measurement } from "./formatter";
import { i18n } from "./index";

/** Decimal, as in the storage settings of Android and iOS. */
const BYTES_PER_UNIT = { kilobyte: 1e3, megabyte: 1e6, gigabyte: 1e9 };

function chooseByteUnit(byteCount: number): keyof typeof BYTES_PER_UNIT {
  if (Math.round(byteCount / BYTES_PER_UNIT.kilobyte) < 1000) return "kilobyte";
  return Math.round(byteCount / BYTES_PER_UNIT.megabyte) < 1000 ? "megabyte" : "gigabyte";
}

export function createRegionFormatter({ formatNumber, formatDistance, metresPerDistanceUnit }: Formatter) {
  /** "496 kB", "3.0 MB", "24 GB". */
  function formatBytes(byteCount: number): Measurement {
    const unitName = chooseByteUnit(byteCount);
    const amount = byteCount / BYTES_PER_UNIT[unitName];
    const value = formatNumber(amount, unitName !== "kilobyte" && amount < 9.95 ? 1 : 0);
    const unit = i18n.t(`regions.byteUnits.${unitName}`);
    return createMeasurement(value, unit);
  }

  /** "13 × 25 km". */
  function formatExtent(bounds: Bounds): Measurement {
    const { widthM, heightM } = measureBounds(bounds);
    const fractionDigits = Math.min(widthM, heightM) < 3 * metresPerDistanceUnit ? 1 : 0;
    const { value: height, unit } = formatDistance(heightM, fractionDigits);
    const value = `${formatDistance(widthM, fractionDigits).value} × ${height}`;
    return createMeasurement(value, unit);
  }

  return {
    formatNumber,
    formatBytes,
    formatExtent,
    describeFailure: (failure: RegionFailure) =>
      i18n.t(`regions.failures.${failure}`, { maxSize: formatBytes(MAX_REGION_FILE_BYTES).text }),
  };
}
