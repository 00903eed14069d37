import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isTabletAtom } from "@/atoms/device-atoms";
import { glassesStateAtom } from "@/atoms/glasses-atoms";
import { accuracyTextAtom, gpsStateAtom, locationBlockerAtom } from "@/atoms/location-atoms";
import { dashboardModalAtom } from "@/atoms/overlay-atoms";
import { recordingStatusAtom } from "@/atoms/trip-atoms";
import { watchStateAtom } from "@/atoms/watch-atoms";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { StatusChip } from "./status-chip";

const GPS_APPEARANCES = {
  good: { icon: "crosshairs-gps", color: "success" },
  weak: { icon: "crosshairs", color: "accent" },
  waiting: { icon: "crosshairs-question", color: "secondaryText" },
  blocked: { icon: "crosshairs-off", color: "secondaryText" },
} as const;

const TRIP_APPEARANCES = {
  ready: { icon: "record-circle-outline", color: "secondaryText" },
  notLogging: { icon: "circle-off-outline", color: "secondaryText" },
  running: { icon: "circle-off-outline", color: "secondaryText" },
  logging: { icon: "record-circle", color: "error" },
  paused: { icon: "pause-circle", color: "accent" },
  autoPaused: { icon: "pause-circle", color: "accent" },
  notSaved: { icon: "alert", color: "error" },
} as const;

function GpsChip() {
  const { t } = useTranslation();
  const gpsState = useLiveValue(gpsStateAtom);
  const state = useAtomValue(locationBlockerAtom) ? "blocked" : gpsState;
  const accuracy = useLiveValue(accuracyTextAtom);
  const text = state === "good" ? `±${accuracy}` : t(`dashboard.chips.gps.${state}`);
  return <StatusChip name={t("dashboard.chips.gps.name")} text={text} {...GPS_APPEARANCES[state]} testID="gps-chip" />;
}

function LoggingChip() {
  const { t } = useTranslation();
  const status = useLiveValue(recordingStatusAtom);
  const openModal = useSetAtom(dashboardModalAtom);
  return (
    <StatusChip
      name={t("dashboard.chips.trip.name")}
      text={t(`dashboard.chips.trip.${status}`)}
      {...TRIP_APPEARANCES[status]}
      onPress={() => openModal("logging")}
      testID="logging-chip"
    />
  );
}

function GlassesChip() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const state = useLiveValue(glassesStateAtom);
  const isConnected = state === "connected";
  return (
    <StatusChip
      name={t(isConnected ? "dashboard.chips.connected" : "dashboard.chips.glasses.name")}
      text={t(`dashboard.chips.glasses.${state}`)}
      icon="sunglasses"
      color={isConnected ? "success" : "secondaryText"}
      onPress={() => openTab("Devices")}
      testID="glasses-chip"
    />
  );
}

function WatchChip() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const state = useLiveValue(watchStateAtom);
  const isReachable = state === "reachable";
  return (
    <StatusChip
      name={t(isReachable ? "dashboard.chips.connected" : "dashboard.chips.watch.name")}
      text={t(`dashboard.chips.watch.${state}`)}
      icon="watch"
      color={isReachable ? "success" : "secondaryText"}
      onPress={() => openTab("Devices")}
      testID="watch-chip"
    />
  );
}

export function StatusChips() {
  const isTablet = useAtomValue(isTabletAtom);
  return (
    <View style={styles.row}>
      <GpsChip />
      <LoggingChip />
      <GlassesChip />
      {!isTablet && <WatchChip />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
