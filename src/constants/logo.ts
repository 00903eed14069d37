import { DARK_PALETTE, LIGHT_PALETTE } from "./palette";

/** A ridge line that climbs to the sun, in a 100 × 100 square. The header and all icon files are drawn from it. */
export const LOGO = {
  backgroundColor: LIGHT_PALETTE.primary,
  ridge: { path: "M18 72 L37 40 L52 62 L71 33", color: LIGHT_PALETTE.onPrimary, width: 8 },
  sun: { x: 73, y: 30, radius: 10, color: DARK_PALETTE.primary },
};
