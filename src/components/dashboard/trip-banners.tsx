import { useTranslation } from "react-i18next";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { hasWriteFailedAtom, isTripActiveAtom, tripInterruptionAtom, tripStatusAtom } from "@/atoms/trip-atoms";
import { Banner } from "@/components/common/banner";
import { useFormatter } from "@/hooks/use-formatter";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";

export function TripBanners() {
  const { t } = useTranslation();
  const { trip, device } = useRuntime();
  const { formatRoundedDuration } = useFormatter();
  const hasWriteFailed = useLiveValue(hasWriteFailedAtom);
  const interruption = useLiveValue(tripInterruptionAtom);
  const isTripActive = useLiveValue(isTripActiveAtom);
  const isPaused = useLiveValue(tripStatusAtom) === "paused";
  const isForegroundOnly = useLiveValue(locationAccessAtom).permission === "foreground";
  const duration = preventLineBreaks(formatRoundedDuration(interruption?.gapMs ?? 0));
  // `gapMs` is 0 when the clock was set back during the gap.
  const recoveryKey = interruption?.gapMs === 0 ? "recoveredUnknownGap" : "recovered";
  const openSettingsAction = { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };
  return (
    <>
      {hasWriteFailed && (
        <Banner
          tone="error"
          icon="database-alert-outline"
          message={t("dashboard.banners.writeFailed")}
          testID="write-failed-banner"
        />
      )}
      {interruption?.cause === "processDeath" && (
        <Banner
          tone="warning"
          icon="backup-restore"
          message={t(`dashboard.banners.${recoveryKey}.${isPaused ? "paused" : "running"}`, { duration })}
          action={{ label: t("dashboard.banners.batterySettings"), onPress: () => void device.openBatterySettings() }}
          onDismiss={trip.dismissInterruption}
          testID="recovery-banner"
        />
      )}
      {interruption?.cause === "foregroundOnly" && (
        <Banner
          tone="warning"
          icon="map-marker-alert-outline"
          message={t("dashboard.banners.foregroundOnlyGap", { duration })}
          action={openSettingsAction}
          onDismiss={trip.dismissInterruption}
        />
      )}
      {isTripActive && isForegroundOnly && interruption?.cause !== "foregroundOnly" && (
        <Banner
          tone="warning"
          icon="map-marker-alert-outline"
          message={t("dashboard.banners.foregroundOnly")}
          action={openSettingsAction}
        />
      )}
    </>
  );
}
