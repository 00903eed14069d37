import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { locationBlockerAtom } from "@/atoms/location-atoms";
import { Screen } from "@/components/common/screen";
import { ScrollingColumn } from "@/components/common/scrolling-column";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { LiveMapPanel } from "@/components/map/live-map-panel";
import { SideMapScreen } from "@/components/map/side-map-screen";
import { PositionRow } from "@/components/position/position-row";
import { SIDE_COLUMN_WIDTH, SINGLE_COLUMN_MAX_WIDTH, SPACING } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { DashboardHeader } from "./dashboard-header";
import { LocationAccessCard } from "./location-access-card";
import { MainPanel } from "./main-panel";
import { TotalsPanels } from "./totals-panels";
import { TripBanners } from "./trip-banners";
import { TripControls } from "./trip-controls";

interface LayoutProps {
  safeAreaWidth: number;
  hasControls: boolean;
}

/** The banners, then `children` or the card that replaces them while location is unavailable. */
function TripContent({ children }: { children: ReactNode }) {
  const blocker = useAtomValue(locationBlockerAtom);
  return (
    <>
      <TripBanners />
      {blocker ? <LocationAccessCard blocker={blocker} /> : children}
    </>
  );
}

function StackedPanels({ width }: { width: number }) {
  return (
    <TripContent>
      <MainPanel width={width} />
      <TotalsPanels />
      <PositionRow />
    </TripContent>
  );
}

/** For a phone in portrait and, with the map beside the column, a tablet in landscape. */
export function ColumnLayout({ safeAreaWidth, hasControls }: LayoutProps) {
  const { hasTwoColumns } = useWindowLayout();
  const columnWidth = hasTwoColumns ? SIDE_COLUMN_WIDTH : Math.min(SINGLE_COLUMN_MAX_WIDTH, safeAreaWidth);
  const panelWidth = columnWidth - 2 * SPACING.screen;
  return (
    <SideMapScreen
      header={<DashboardHeader isSingleRow={hasTwoColumns} />}
      footer={hasControls && <TripControls width={panelWidth} />}
      sideMap={<LiveMapPanel />}
      testID="dashboard"
    >
      <StackedPanels width={panelWidth} />
    </SideMapScreen>
  );
}

/** The controls join the map, so that the whole main panel is in view. */
export function LandscapePhoneLayout({ safeAreaWidth, hasControls }: LayoutProps) {
  const panelWidth = (safeAreaWidth - 3 * SPACING.screen) / 2;
  return (
    <Screen header={<DashboardHeader isSingleRow />} isScrollable={false} isFullWidth testID="dashboard">
      <View style={styles.columns}>
        <View style={{ width: panelWidth + 2 * SPACING.screen }}>
          <ScrollingColumn>
            <StackedPanels width={panelWidth} />
          </ScrollingColumn>
        </View>
        <View style={styles.mapColumn}>
          <LiveMapPanel minHeight={0} />
          {hasControls && (
            <SnackbarAnchor>
              <TripControls width={panelWidth} />
            </SnackbarAnchor>
          )}
        </View>
      </View>
    </Screen>
  );
}

export function PortraitTabletLayout({ safeAreaWidth, hasControls }: LayoutProps) {
  const contentWidth = safeAreaWidth - 2 * SPACING.screen;
  const panelWidth = (contentWidth - SPACING.gap) / 2;
  return (
    <Screen
      header={<DashboardHeader isSingleRow />}
      footer={hasControls && <TripControls width={contentWidth} />}
      isFullWidth
      testID="dashboard"
    >
      <TripContent>
        <View style={styles.halves}>
          <View style={styles.half}>
            <MainPanel width={panelWidth} />
            <PositionRow />
          </View>
          <View style={styles.half}>
            <TotalsPanels />
          </View>
        </View>
        <LiveMapPanel />
      </TripContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  mapColumn: { flex: 1, gap: SPACING.gap, paddingRight: SPACING.screen, paddingBottom: SPACING.gap },
  halves: { flexDirection: "row", gap: SPACING.gap },
  half: { flex: 1, gap: SPACING.gap },
});
