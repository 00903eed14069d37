import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { isTripActiveAtom, locationBlockerAtom } from "@/atoms/dashboard-atoms";
import { AppLogo } from "@/components/common/app-logo";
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

function DashboardHeader() {
  const { t } = useTranslation();
  const logo = (
    <View style={styles.logo}>
      <AppLogo size={30} />
    </View>
  );
  return (
    <>
      <TabHeader title={t("common.appName")} logo={logo} />
      <StatusChips />
    </>
  );
}

function TripComputer({ width }: { width: number }) {
  const blocker = useAtomValue(locationBlockerAtom);
  const isTripActive = useAtomValue(isTripActiveAtom);
  // A trip that has lost location access can still be stopped and saved.
  const hasControls = blocker === null || isTripActive;
  return (
    <Screen header={<DashboardHeader />} footer={hasControls && <TripControls />} testID="dashboard">
      <TripBanners />
      {blocker ? (
        <LocationAccessCard blocker={blocker} />
      ) : (
        <>
          <MainPanel width={width - 2 * SPACING.screen} />
          <TotalsPanels width={width - 2 * SPACING.screen} />
          <PositionRow />
        </>
      )}
    </Screen>
  );
}

export function DashboardScreen() {
  const { width, hasTwoColumns } = useWindowLayout();
  const insets = useSafeAreaInsets();
  useLocationUpdates();

  if (!hasTwoColumns)
    return <TripComputer width={Math.min(SINGLE_COLUMN_MAX_WIDTH, width - insets.left - insets.right)} />;
  return (
    <View style={styles.columns}>
      <View style={{ width: SIDE_COLUMN_WIDTH + insets.left }}>
        <SafeAreaInsetsContext value={{ ...insets, right: 0 }}>
          <TripComputer width={SIDE_COLUMN_WIDTH} />
        </SafeAreaInsetsContext>
      </View>
      <View style={styles.map}>
        <LiveMap />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: 10 },
  columns: { flex: 1, flexDirection: "row" },
  map: { flex: 1 },
});
