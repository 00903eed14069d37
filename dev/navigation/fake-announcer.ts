import type { Language } from "@/domain/settings/language";
import type { Announcer, VibrationSignal } from "@/ports/announcer";
import { createEventEmitter } from "@/utils/event-emitter";

interface FakeAnnouncer extends Announcer {
  spokenTexts: string[];
  spokenLanguage: Language | null;
  isSpeaking: boolean;
  vibrations: VibrationSignal[];
  subscribeToSpeech: (listener: () => void) => () => void;
}

export function createFakeAnnouncer(): FakeAnnouncer {
  const speech = createEventEmitter();
  const announcer: FakeAnnouncer = {
    spokenTexts: [],
    spokenLanguage: null,
    isSpeaking: false,
    vibrations: [],
    subscribeToSpeech: speech.subscribe,
    async speakText(text, language) {
      announcer.spokenTexts.push(text);
      announcer.spokenLanguage = language;
      announcer.isSpeaking = true;
      speech.emit();
    },
    async stopSpeech() {
      announcer.isSpeaking = false;
    },
    playVibration: (signal) => void announcer.vibrations.push(signal),
  };
  return announcer;
}
