import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { isTripActiveAtom, locationBlockerAtom } from "@/atoms/dashboard-atoms";
import { AppLogo } from "@/components/common/app-logo";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { LiveMap } from "@/components/map/live-map";
import { PositionRow } from "@/components/position/position-row";
import { SIDE_COLUMN_WIDTH, SINGLE_COLUMN_MAX_WIDTH, SPACING } from "@/constants/layout";
import { useLocationUpdates } from "@/hooks/use-location-updates";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { LocationAccessCard } from "./location-access-card";
import { MainPanel } from "./main-panel";
import { StatusChips } from "./status-chips";
import { TotalsPanels } from "./totals-panels";
import { TripBanners } from "./trip-banners";
import { TripControls } from "./trip-controls";

/** In a lower window, the chips and the controls move to the map's column, so that the whole main panel is in view. */
const FULL_COLUMN_MIN_HEIGHT = 500;

function DashboardHeader({ hasChips }: { hasChips: boolean }) {
  const { t } = useTranslation();
  const logo = (
    <View style={styles.logo}>
      <AppLogo size={30} />
    </View>
  );
  return (
    <>
      <TabHeader title={t("common.appName")} logo={logo} />
      {hasChips && <StatusChips />}
    </>
  );
}

function TripPanels({ width }: { width: number }) {
  return (
    <>
      <MainPanel width={width} />
      <TotalsPanels width={width} />
      <PositionRow />
    </>
  );
}

function MapWithControls({ controls }: { controls: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.controlColumn}>
      <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
        <Screen header={<StatusChips />} footer={controls} isScrollable={false} isFullWidth>
          <Panel isPadded={false} style={styles.mapPanel}>
            <LiveMap />
          </Panel>
        </Screen>
      </SafeAreaInsetsContext>
    </View>
  );
}

export function DashboardScreen() {
  const { width, height, hasTwoColumns } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const blocker = useAtomValue(locationBlockerAtom);
  const isTripActive = useAtomValue(isTripActiveAtom);
  useLocationUpdates();

  // A trip that has lost location access can still be stopped and saved.
  const controls = (blocker === null || isTripActive) && <TripControls />;
  const areControlsBeside = hasTwoColumns && height < FULL_COLUMN_MIN_HEIGHT;
  const columnWidth = hasTwoColumns
    ? SIDE_COLUMN_WIDTH
    : Math.min(SINGLE_COLUMN_MAX_WIDTH, width - insets.left - insets.right);
  return (
    <View style={[styles.columns, areControlsBeside && styles.lowColumns]}>
      <View style={hasTwoColumns ? { width: SIDE_COLUMN_WIDTH + insets.left } : styles.fill}>
        <SafeAreaInsetsContext value={hasTwoColumns ? { ...insets, right: 0 } : insets}>
          <Screen
            header={<DashboardHeader hasChips={!areControlsBeside} />}
            footer={!areControlsBeside && controls}
            testID="dashboard"
          >
            <TripBanners />
            {blocker ? (
              <LocationAccessCard blocker={blocker} />
            ) : (
              <TripPanels width={columnWidth - 2 * SPACING.screen} />
            )}
          </Screen>
        </SafeAreaInsetsContext>
      </View>
      {hasTwoColumns && (
        <View style={styles.fill}>{areControlsBeside ? <MapWithControls controls={controls} /> : <LiveMap />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: 10 },
  columns: { flex: 1, flexDirection: "row" },
  lowColumns: { paddingTop: SPACING.tight },
  fill: { flex: 1 },
  // Both columns have screen padding, of which one is enough between them.
  controlColumn: { flex: 1, marginLeft: -SPACING.screen },
  mapPanel: { flex: 1, marginHorizontal: SPACING.screen, marginBottom: SPACING.tight, overflow: "hidden" },
});
