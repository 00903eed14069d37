import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";

const TONES = {
  normal: { fill: "primary", content: "onPrimary" },
  alert: { fill: "error", content: "onError" },
  // The dark theme's error colour is too close to its primary colour to tell apart at a glance.
  darkAlert: { fill: "errorContainer", content: "error" },
  waiting: { fill: "warningContainer", content: "warning" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export function isWrongWay({ kind }: Directions, { navState }: Guidance): boolean {
  return kind === "alongLine" && navState.direction.isWrongWay;
}

/** The colours of a panel that shows `directions`. */
export function getTone(directions: Directions, guidance: Guidance, isDark: boolean) {
  const alertTone = isDark ? TONES.darkAlert : TONES.alert;
  if (directions.kind === "noFix") return TONES.waiting;
  if (directions.kind === "offRoute") return guidance.navState.hasJoined ? alertTone : TONES.waiting;
  return isWrongWay(directions, guidance) ? alertTone : TONES.normal;
}
