/** NaN when `expected` is null, so that any comparison with a limit fails. */
export function getRelativeError(actual: number, expected: number | null): number {
  return Math.abs(actual / (expected ?? NaN) - 1);
}
