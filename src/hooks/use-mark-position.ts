import { useSetAtom } from "jotai";
import { Keyboard } from "react-native";
import { noticeAtom } from "@/atoms/notice-atoms";
import { useLocationBlockerNotice } from "./use-location-blocker-notice";
import { useRuntime } from "./use-runtime";

/** Returns a function that saves the current position as a waypoint, or says why location is unavailable. */
export function useMarkPosition(): () => void {
  const { waypoints } = useRuntime();
  const blockerNotice = useLocationBlockerNotice();
  const showNotice = useSetAtom(noticeAtom);
  return () => {
    // The keyboard would cover the notice.
    Keyboard.dismiss();
    if (blockerNotice) showNotice(blockerNotice);
    else void waypoints.markCurrentPosition();
  };
}
