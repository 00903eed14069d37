/**
 * True for an array of `valueCount` finite numbers, of which those after the first `requiredCount` may be null.
 * It is for rows that come by the thousand, where a zod tuple is several times slower.
 */
export function isNumberRow(row: unknown, valueCount: number, requiredCount = valueCount): row is (number | null)[] {
  return (
    Array.isArray(row) &&
    row.length === valueCount &&
    row.every((value, index) => (value === null ? index >= requiredCount : Number.isFinite(value)))
  );
}
