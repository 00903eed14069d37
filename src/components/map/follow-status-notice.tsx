import { atom } from "jotai";
import { useTranslation } from "react-i18next";
import { liveFixAtom } from "@/atoms/location-atoms";
import { hasActiveTraceAtom } from "@/atoms/trip-atoms";
import type { FollowMode } from "@/domain/map/follow";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationBlockerNotice } from "@/hooks/use-location-blocker-notice";
import { useOpenTab } from "@/hooks/use-open-tab";
import { MapNotice } from "./map-notice";

const hasLiveFixAtom = atom((get) => get(liveFixAtom) !== null);

/** Says why the map has no position or active trace to follow. */
export function FollowStatusNotice({ mode }: { mode: FollowMode }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const blockerNotice = useLocationBlockerNotice();
  const hasLiveFix = useLiveValue(hasLiveFixAtom);
  const hasActiveTrace = useLiveValue(hasActiveTraceAtom);

  if (blockerNotice) return <MapNotice icon="crosshairs-off" {...blockerNotice} testID="map-location-blocked" />;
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
