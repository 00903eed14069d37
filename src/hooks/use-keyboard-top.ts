import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTop(): number | undefined {
  const screenY = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
  // iOS reports 0 when Prefer Cross-Fade Transitions is on.
  return screenY === 0 ? undefined : screenY;
}

/** The y of the keyboard's top edge while it is open, also if it opened before the component mounted. */
export function useKeyboardTop(): number | undefined {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
}
