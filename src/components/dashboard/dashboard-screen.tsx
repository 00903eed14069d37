import { useAtomValue } from "jotai";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { locationBlockerAtom } from "@/atoms/location-atoms";
import { isTripActiveAtom } from "@/atoms/trip-atoms";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ColumnLayout, LandscapePhoneLayout, PortraitTabletLayout } from "./dashboard-layouts";
import { DashboardModal } from "./dashboard-modal";

export function DashboardScreen() {
  const { width, isLandscape, isShort, hasTwoColumns } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const blocker = useAtomValue(locationBlockerAtom);
  const isTripActive = useAtomValue(isTripActiveAtom);
  useLocationUpdates();

  const layoutProps = {
    safeAreaWidth: width - insets.left - insets.right,
    // A trip that has lost location access can still be stopped and saved.
    hasControls: blocker === null || isTripActive,
  };

  function renderLayout() {
    if (isShort && isLandscape) return <LandscapePhoneLayout {...layoutProps} />;
    if (hasTwoColumns && !isLandscape) return <PortraitTabletLayout {...layoutProps} />;
    return <ColumnLayout {...layoutProps} />;
  }

  return (
    <>
      {renderLayout()}
      <DashboardModal />
    </>
  );
}
