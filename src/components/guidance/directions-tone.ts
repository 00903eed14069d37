import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";

const TONES = {
  normal: { fill: "primary", content: "onPrimary" },
  mutedNormal: { fill: "primaryContainer", content: "primary" },
  alert: { fill: "error", content: "onError" },
  // The dark theme's error colour is too close to its primary colour to tell apart at a glance.
  darkAlert: { fill: "errorContainer", content: "error" },
  waiting: { fill: "warningContainer", content: "warning" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

/** Off a line that the user has joined, or going the wrong way along it. */
function needsAlert({ kind }: Directions, { navState }: Guidance): boolean {
  return (kind === "offRoute" && navState.hasJoined) || kind === "wrongWay";
}

/** The colours of a panel that shows `directions`. */
export function getTone(directions: Directions, guidance: Guidance, isDark: boolean) {
  if (needsAlert(directions, guidance)) return isDark ? TONES.darkAlert : TONES.alert;
  return directions.kind === "noFix" || directions.kind === "offRoute" ? TONES.waiting : TONES.normal;
}

/** The same states in container colours, for a bar or for a symbol on a plain surface. */
export function getMutedTone(directions: Directions, guidance: Guidance) {
  const tone = getTone(directions, guidance, true);
  return tone === TONES.normal ? TONES.mutedNormal : tone;
}
