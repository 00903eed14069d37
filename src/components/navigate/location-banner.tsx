import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import { findLocationBlocker } from "@/domain/location/location-access";
import { useRuntime } from "@/hooks/use-runtime";

/** Says what limits guidance's access to location, if anything does, and leads to the remedy. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { location, device } = useRuntime();
  const access = useAtomValue(locationAccessAtom);
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);
  const openAppSettings = { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };

  const blocker = findLocationBlocker(access);
  if (blocker) {
    const actions = {
      undetermined: {
        label: t("navigation.location.allow"),
        onPress: () => void location.requestForegroundPermission(),
      },
      denied: openAppSettings,
      approximate: openAppSettings,
      servicesOff: { label: t("common.openSettings"), onPress: () => void device.openLocationSettings() },
    };
    const message = t(`navigation.location.${blocker}`);
    return <Banner tone="error" icon="map-marker-off-outline" message={message} action={actions[blocker]} />;
  }

  if (access.permission === "background" || isWarningDismissed) return null;
  const requestPermission = {
    label: t("navigation.location.allowBackground"),
    onPress: () => void location.requestBackgroundPermission(),
  };
  return (
    <Banner
      tone="warning"
      icon="cellphone-lock"
      message={t("navigation.location.foregroundOnly")}
      action={access.canRequestBackground ? requestPermission : openAppSettings}
      onDismiss={() => setIsWarningDismissed(true)}
    />
  );
}
