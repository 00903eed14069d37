import { speak, stop } from "expo-speech";
import { Platform, Vibration } from "react-native";
import { systemModule } from "@/platform/system/system-module";
import type { Announcer, VibrationSignal } from "@/ports/announcer";
import { logError } from "@/utils/log-error";

/** Android alternates pauses and pulses. iOS has one pulse length, and takes the delay before each pulse. */
const VIBRATION_PATTERNS_MS: Record<VibrationSignal, { android: number[]; ios: number[] }> = {
  arrived: { android: [0, 800], ios: [0] },
  turn: { android: [0, 200, 150, 200], ios: [0, 600] },
  offRoute: { android: [0, 600, 200, 600, 200, 600], ios: [0, 600, 600] },
};

/** The session lowers other audio and, on iOS, makes speech audible on a locked phone. It fails during a call. */
function setSessionActive(isActive: boolean): Promise<void> {
  return systemModule.setSpeechSessionActive(isActive).catch(logError);
}

export function createAnnouncer(): Announcer {
  let latestUtteranceId = 0;

  return {
    async speakText(text, language) {
      const utteranceId = ++latestUtteranceId;
      const releaseSession = () => {
        if (utteranceId === latestUtteranceId) void setSessionActive(false);
      };
      await Promise.all([stop(), setSessionActive(true)]);
      if (utteranceId !== latestUtteranceId) return;
      // Android needs a bare language code: it falls back to the device's language for "fi-FI".
      speak(text, { language, onDone: releaseSession, onStopped: releaseSession, onError: releaseSession });
    },
    async stopSpeech() {
      const utteranceId = ++latestUtteranceId;
      await stop();
      if (utteranceId === latestUtteranceId) await setSessionActive(false);
    },
    playVibration(signal) {
      Vibration.vibrate(VIBRATION_PATTERNS_MS[signal][Platform.OS === "ios" ? "ios" : "android"]);
    },
  };
}
