import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { View } from "react-native";
import { tabAccessoryHeightAtom } from "@/atoms/overlay-atoms";
import { TripStatusBar } from "@/components/dashboard/trip-status-bar";
import { GuidanceBar } from "@/components/guidance/guidance-bar";
import { useLayoutSize } from "@/hooks/use-layout-size";

/** The bars above the tabs. */
export function TabAccessories({ hasTripStatus }: { hasTripStatus: boolean }) {
  const { height, onLayout } = useLayoutSize();
  const visibleHeight = useIsFocused() ? height : 0;
  const setAccessoryHeight = useSetAtom(tabAccessoryHeightAtom);
  useEffect(() => setAccessoryHeight(visibleHeight), [visibleHeight, setAccessoryHeight]);
  return (
    <View onLayout={onLayout}>
      <GuidanceBar />
      {hasTripStatus && <TripStatusBar />}
    </View>
  );
}
