import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { liveFixAtom, locationAccessAtom } from "@/atoms/location-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { findLocationBlocker, type LocationBlocker } from "@/domain/location/location-access";
import type { FollowMode } from "@/domain/map/follow";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";
import { logError } from "@/utils/log-error";
import { MapNotice } from "./map-notice";

const hasLiveFixAtom = atom((get) => get(liveFixAtom) !== null);
const hasActiveTraceAtom = atom((get) => get(tripAtom).activeTraceId !== null);

function LocationBlockerNotice({ blocker }: { blocker: LocationBlocker }) {
  const { t } = useTranslation();
  const { device, location } = useRuntime();
  const resolveBlocker = {
    undetermined: location.requestForegroundPermission,
    denied: device.openAppSettings,
    approximate: device.openAppSettings,
    servicesOff: device.openLocationSettings,
  }[blocker];
  return (
    <MapNotice
      icon="crosshairs-off"
      message={t(`map.status.${blocker}`)}
      action={{
        label: t(blocker === "undetermined" ? "map.status.allow" : "common.openSettings"),
        onPress: () => void resolveBlocker().catch(logError),
      }}
      testID="map-location-blocked"
    />
  );
}

/** Says why the map has no position or active trace to follow. */
export function FollowStatusNotice({ mode }: { mode: FollowMode }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const blocker = findLocationBlocker(useAtomValue(locationAccessAtom));
  const hasLiveFix = useLiveValue(hasLiveFixAtom);
  const hasActiveTrace = useLiveValue(hasActiveTraceAtom);

  if (blocker) return <LocationBlockerNotice blocker={blocker} />;
  if (mode === "activeTrace" && !hasActiveTrace) {
    return (
      <MapNotice
        icon="record-circle-outline"
        message={t("map.status.noActiveTrace")}
        action={{ label: t("common.tabs.Dashboard"), onPress: () => openTab("Dashboard") }}
        testID="map-no-active-trace"
      />
    );
  }
  if (hasLiveFix) return null;
  return <MapNotice icon="crosshairs-question" message={t("map.status.waitingForGps")} testID="map-no-fix" />;
}
