import type { Language } from "@/domain/settings/language";

export type VibrationSignal = "turn" | "offRoute" | "arrived";

export interface Announcer {
  /** Replaces anything that is still being spoken. */
  speakText: (text: string, language: Language) => Promise<void>;
  stopSpeech: () => Promise<void>;
  playVibration: (signal: VibrationSignal) => void;
}
