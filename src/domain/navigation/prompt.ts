import type { Fix } from "@/domain/location/fix";
import type { Step, Turn } from "@/domain/routing/route";
import { findStartTurn } from "./departure";
import { findJoinTurn, findTurn, getStepEnd, getStepStart, type GuidancePlan } from "./guidance-plan";
import { isApproachingStart, type NavState } from "./nav-state";
import { getManeuverEndM } from "./step-progress";
import { getTarget, type Target } from "./target";

/**
 * A turn is announced as it becomes the next one, again at `ADVANCE_PROMPT_LEAD` on a long leg, and finally at
 * `FINAL_PROMPT_LEAD`.
 */
const URGENCY = { far: 0, near: 1, now: 2 };
const ADVANCE_PROMPT_LEAD = { minDistanceM: 120, leadTimeSec: 30 };
const FINAL_PROMPT_LEAD = { minDistanceM: 30, leadTimeSec: 7 };

/** Off route, the alert repeats at twice this distance and at every doubling after that. */
const OFF_ROUTE_REPEAT_BASE_M = 50;

/** `subject` identifies what the prompt is about. Each subject is announced once for each rise in `urgency`. */
export type Prompt = { subject: string; urgency: number } & (
  | { kind: "turnAhead"; turn: Step; distanceM: number }
  | { kind: "turnNow"; turn: Turn; closeNextTurn: Step | null }
  | { kind: "target"; target: Target; joinTurn: Step | null }
  | { kind: "arrived" }
);

function getLeadDistanceM({ minDistanceM, leadTimeSec }: typeof FINAL_PROMPT_LEAD, fix: Fix): number {
  return Math.max(minDistanceM, leadTimeSec * (fix.speedMps ?? 0));
}

function findTurnPrompt(plan: GuidancePlan, navState: NavState, fix: Fix, turn: Step): Prompt | null {
  const { stepIndex, distToStepM, progressM, opposingFixCount } = navState;
  // The step advances before its turn is made. The next instruction, spoken then, would be taken for that turn.
  if (progressM < getStepStart(plan, stepIndex).progressM) return null;
  if (progressM >= getManeuverEndM(plan, stepIndex)) return null;
  // The turn may be behind the user, with left and right reversed.
  if (opposingFixCount > 0) return null;

  const subject = `turn-${stepIndex}`;
  const nowDistanceM = getLeadDistanceM(FINAL_PROMPT_LEAD, fix);
  const isShortLeg = (index: number) =>
    getStepEnd(plan, index).progressM - getManeuverEndM(plan, index - 1) <= 2 * nowDistanceM;
  const startTurn = findStartTurn(plan, navState);
  if (startTurn) {
    const closeNextTurn = isShortLeg(stepIndex) ? turn : null;
    return { kind: "turnNow", subject: "startTurn", urgency: URGENCY.now, turn: startTurn, closeNextTurn };
  }
  const hasTurnBegun = progressM > getStepEnd(plan, stepIndex).progressM;
  if ((hasTurnBegun || distToStepM <= nowDistanceM) && turn.maneuver !== "arrive") {
    const nextTurn = findTurn(plan, stepIndex + 1);
    const closeNextTurn = nextTurn && isShortLeg(stepIndex + 1) ? nextTurn : null;
    return { kind: "turnNow", subject, urgency: URGENCY.now, turn, closeNextTurn };
  }
  const hasPreviousTurn = stepIndex > 0 || (plan.kind === "route" && plan.startTurn !== null);
  // It was announced with the previous turn, and its final prompt would interrupt another announcement.
  if (hasPreviousTurn && isShortLeg(stepIndex)) return null;

  const nearDistanceM = getLeadDistanceM(ADVANCE_PROMPT_LEAD, fix);
  const isNear = distToStepM <= nearDistanceM && turn.distanceM > 2 * nearDistanceM;
  return { kind: "turnAhead", subject, urgency: isNear ? URGENCY.near : URGENCY.far, turn, distanceM: distToStepM };
}

/** A turn back and the start of a loop change the remaining distance, so the line is announced again. */
function getLineSubject(plan: GuidancePlan, navState: NavState): string {
  if (isApproachingStart(plan, navState)) return "approach";
  return navState.hasTurnedBack ? "returnLeg" : "followLine";
}

/** What there is to say at this moment, whether or not it has been said. */
export function findPrompt(plan: GuidancePlan, navState: NavState, fix: Fix): Prompt | null {
  if (navState.state === "arrived") return { kind: "arrived", subject: "arrived", urgency: 0 };
  // Before the off-route alarm, progress is still that of an earlier fix.
  if (navState.state === "active" && navState.offRouteFixCount > 0) return null;

  const target = getTarget(plan, navState, fix);
  const turn = findTurn(plan, navState.stepIndex);
  if (turn && target.reason === "followLine") return findTurnPrompt(plan, navState, fix, turn);

  // The leg shares its turn's subject, so that a position that drifts between the two repeats neither.
  const joinTurn = target.reason === "offPath" ? findJoinTurn(plan, navState.stepIndex) : null;
  if (joinTurn)
    return { kind: "target", subject: `turn-${navState.stepIndex}`, urgency: URGENCY.far, target, joinTurn };

  const doublingCount = Math.max(0, Math.floor(Math.log2(target.distanceM / OFF_ROUTE_REPEAT_BASE_M)));
  const subject = target.reason === "followLine" ? getLineSubject(plan, navState) : target.reason;
  return { kind: "target", subject, urgency: target.reason === "offRoute" ? doublingCount : 0, target, joinTurn };
}

export function isNewPrompt(prompt: Prompt, lastPrompt: Prompt | null): boolean {
  return prompt.subject !== lastPrompt?.subject || prompt.urgency > lastPrompt.urgency;
}
