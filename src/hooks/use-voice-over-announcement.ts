import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Announces `message` on mount, because VoiceOver ignores `aria-live` and `role="alert"`.
 * Later values are not announced: a message can contain a figure that changes every second.
 */
export function useVoiceOverAnnouncement(message: string): void {
  const [initialMessage] = useState(message);
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(initialMessage);
  }, [initialMessage]);
}
