export function roundNumber(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** From 0 to 100. Reporting progress in whole percentages bounds the number of renders. */
export function getWholePercent(fraction: number): number {
  return Math.min(Math.floor(fraction * 100), 100);
}
