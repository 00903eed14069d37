import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import type { TextSharing } from "@/ports/text-sharing";

export function createTextSharing(): TextSharing {
  return {
    copyText: async (text) => void (await setStringAsync(text)),
    shareText: async (text) => void (await Share.share({ message: text })),
  };
}
