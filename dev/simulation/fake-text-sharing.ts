import type { TextSharing } from "@/ports/text-sharing";

interface FakeTextSharing extends TextSharing {
  copiedTexts: string[];
  sharedTexts: string[];
}

export function createFakeTextSharing(): FakeTextSharing {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  return {
    copiedTexts,
    sharedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    shareText: async (text) => void sharedTexts.push(text),
  };
}
