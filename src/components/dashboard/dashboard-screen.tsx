import { useAtomValue } from "jotai";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isTripActiveAtom, locationBlockerAtom } from "@/atoms/dashboard-atoms";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ColumnLayout, LandscapePhoneLayout, PortraitTabletLayout } from "./dashboard-layouts";

/** The smallest phone. Only a split screen is both short and narrower. */
const LANDSCAPE_PHONE_MIN_WIDTH = 568;

export function DashboardScreen() {
  const { width, height, isShort, hasTwoColumns } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const blocker = useAtomValue(locationBlockerAtom);
  const isTripActive = useAtomValue(isTripActiveAtom);
  useLocationUpdates();

  const layoutProps = {
    safeAreaWidth: width - insets.left - insets.right,
    // A trip that has lost location access can still be stopped and saved.
    hasControls: blocker === null || isTripActive,
  };
  if (isShort && width >= LANDSCAPE_PHONE_MIN_WIDTH) return <LandscapePhoneLayout {...layoutProps} />;
  if (hasTwoColumns && height > width) return <PortraitTabletLayout {...layoutProps} />;
  return <ColumnLayout {...layoutProps} />;
}
