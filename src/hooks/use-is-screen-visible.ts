import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { isAppActiveAtom } from "@/atoms/device-atoms";

/** Screens stay mounted behind other screens and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useAtomValue(isAppActiveAtom);
  return isFocused && isAppActive;
}
