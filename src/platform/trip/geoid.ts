import { toByteArray } from "base64-js";
// One base64 row per latitude, from 90° S. A row has big-endian 16-bit decimetres, eastwards from longitude 0.
import encodedRows from "@/assets/geoid/egm96-grid.json";
import { normalizeBearingDeg } from "@/domain/geo/angles";
import type { Coordinates } from "@/domain/geo/coordinates";

const SPACING_DEG = 180 / (encodedRows.length - 1);
const COLUMN_COUNT = 360 / SPACING_DEG;

const decodedRows = new Map<number, DataView>();

function readHeightM(rowIndex: number, columnIndex: number): number {
  let row = decodedRows.get(rowIndex);
  if (!row) {
    row = new DataView(toByteArray(encodedRows[rowIndex] ?? "").buffer);
    decodedRows.set(rowIndex, row);
  }
  return row.getInt16((columnIndex % COLUMN_COUNT) * Int16Array.BYTES_PER_ELEMENT) / 10;
}

function interpolateLinearly(fractionalIndex: number, getValue: (index: number) => number): number {
  const weight = fractionalIndex % 1;
  return (1 - weight) * getValue(Math.floor(fractionalIndex)) + weight * getValue(Math.ceil(fractionalIndex));
}

/** The height of EGM96 mean sea level above the WGS 84 ellipsoid. NaN for coordinates that are out of range. */
export function getGeoidHeightM({ lat, lon }: Coordinates): number {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return NaN;
  return interpolateLinearly((lat + 90) / SPACING_DEG, (rowIndex) =>
    interpolateLinearly(normalizeBearingDeg(lon) / SPACING_DEG, (columnIndex) => readHeightM(rowIndex, columnIndex)),
  );
}
