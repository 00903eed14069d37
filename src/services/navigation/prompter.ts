import { languageAtom } from "@/atoms/device-atoms";
import { settingsAtom, speechFormatterAtom } from "@/atoms/settings-atoms";
import type { Fix } from "@/domain/location/fix";
import { hasDepartedBackwards } from "@/domain/navigation/departure";
import type { Guidance } from "@/domain/navigation/guidance";
import { getReliableCourseDeg } from "@/domain/navigation/motion";
import { findPrompt, isNewPrompt, type Prompt } from "@/domain/navigation/prompt";
import { getArrowDeg, getCardinalDirection, type Target } from "@/domain/navigation/target";
import { i18n } from "@/i18n";
import { formatCorrectiveTurn } from "@/i18n/directions-formatter";
import type { Announcer, VibrationSignal } from "@/ports/announcer";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";

/** An older fix comes from a delayed batch, and its turn may already be behind the user. */
const MAX_PROMPT_FIX_AGE_MS = 5000;

interface Prompter {
  /** Speaks and vibrates when `guidance` has something new to say. */
  announceGuidance: (guidance: Guidance, fix: Fix) => void;
  /** Stops speaking and forgets what has been said. */
  resetPrompts: () => void;
}

function findVibration(prompt: Prompt, { navState }: Guidance): VibrationSignal | null {
  if (prompt.kind === "turnNow") return "turn";
  if (prompt.kind === "arrived") return "arrived";
  if (prompt.kind !== "target" || !navState.hasJoined) return null;
  // A route that starts behind the user follows a press of Go or an off-route alarm, so it needs no alarm of its own.
  const isWrongWayAlarm = prompt.target.reason === "wrongWay" && !hasDepartedBackwards(navState);
  return isWrongWayAlarm || prompt.target.reason === "offRoute" ? "offRoute" : null;
}

export function createPrompter({ store, clock }: ServiceContext, announcer: Announcer): Prompter {
  let lastPrompt: Prompt | null = null;

  /** Units are written out, because speech engines misread abbreviations and do not inflect them in Finnish. */
  function formatSpokenDistance(distanceM: number): string {
    const { value, lengthUnit } = store.get(speechFormatterAtom).formatRoundedDistance(distanceM);
    return i18n.t(`navigation.speech.units.${lengthUnit}`, { value });
  }

  function formatTarget({ reason, bearingDeg, distanceM }: Target, { navState }: Guidance, fix: Fix): string {
    const distance = formatSpokenDistance(distanceM);
    if (reason !== "offRoute") {
      const direction = i18n.t(`navigation.towards.${getCardinalDirection(bearingDeg)}`);
      return i18n.t(`navigation.speech.${reason}`, { distance, direction });
    }
    const arrowDeg = getArrowDeg(bearingDeg, getReliableCourseDeg(fix));
    const instruction = formatCorrectiveTurn(arrowDeg, bearingDeg, store.get(languageAtom));
    return i18n.t(`navigation.speech.${navState.hasJoined ? "offRoute" : "join"}`, { distance, instruction });
  }

  function formatPrompt(prompt: Prompt, guidance: Guidance, fix: Fix): string {
    switch (prompt.kind) {
      case "turnAhead": {
        const { instruction } = prompt.turn;
        return i18n.t("navigation.speech.turnAhead", { distance: formatSpokenDistance(prompt.distanceM), instruction });
      }
      case "turnNow": {
        const { instruction } = prompt.turn;
        const nextInstruction = prompt.closeNextTurn?.instruction;
        return nextInstruction ? i18n.t("navigation.speech.twoTurns", { instruction, nextInstruction }) : instruction;
      }
      case "target": {
        const text = formatTarget(prompt.target, guidance, fix);
        const instruction = prompt.joinTurn?.instruction;
        return instruction ? i18n.t("navigation.speech.thenJoin", { text, instruction }) : text;
      }
      case "arrived":
        return i18n.t("navigation.arrived");
    }
  }

  function stopSpeech(): void {
    announcer.stopSpeech().catch(logError);
  }

  store.sub(settingsAtom, () => {
    if (lastPrompt && !store.get(settingsAtom).voiceEnabled) stopSpeech();
  });

  return {
    announceGuidance(guidance, fix) {
      if (clock.getTimeMs() - fix.ts > MAX_PROMPT_FIX_AGE_MS) return;
      const prompt = findPrompt(guidance.plan, guidance.navState, fix);
      if (!prompt || !isNewPrompt(prompt, lastPrompt)) return;
      const hasRejoined = lastPrompt?.subject === "offRoute" && guidance.navState.state === "active";
      lastPrompt = prompt;

      const vibration = findVibration(prompt, guidance);
      if (vibration) announcer.playVibration(vibration);
      if (!store.get(settingsAtom).voiceEnabled) return;
      const text = formatPrompt(prompt, guidance, fix);
      const fullText = hasRejoined ? i18n.t("navigation.speech.rejoined", { text }) : text;
      announcer.speakText(fullText, store.get(languageAtom)).catch(logError);
    },
    resetPrompts() {
      if (lastPrompt) stopSpeech();
      lastPrompt = null;
    },
  };
}
