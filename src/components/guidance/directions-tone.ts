import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";

const TONES = {
  normal: { fill: "primary", content: "onPrimary" },
  mutedNormal: { fill: "primaryContainer", content: "primary" },
  alert: { fill: "error", content: "onError" },
  mutedAlert: { fill: "errorContainer", content: "error" },
  waiting: { fill: "warningContainer", content: "warning" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

/** Off a line that the user has joined, or going the wrong way along it. */
function needsAlert({ kind }: Directions, { navState }: Guidance): boolean {
  return (kind === "offRoute" && navState.hasJoined) || kind === "wrongWay";
}

function isWaiting({ kind }: Directions): boolean {
  return kind === "noFix" || kind === "offRoute";
}

/** The colours of a panel that shows `directions`. */
export function getTone(directions: Directions, guidance: Guidance, isDark: boolean) {
  // The dark theme's error colour is too close to its primary colour to tell apart at a glance.
  if (needsAlert(directions, guidance)) return isDark ? TONES.mutedAlert : TONES.alert;
  return isWaiting(directions) ? TONES.waiting : TONES.normal;
}

/** The same states in container colours, for a bar or for a symbol on a plain surface. */
export function getMutedTone(directions: Directions, guidance: Guidance) {
  if (needsAlert(directions, guidance)) return TONES.mutedAlert;
  return isWaiting(directions) ? TONES.waiting : TONES.mutedNormal;
}
