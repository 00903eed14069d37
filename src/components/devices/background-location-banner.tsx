import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import { useRuntime } from "@/hooks/use-runtime";

/** Glasses are worn with the phone in a pocket, where foreground-only permission delivers no fixes. */
export function BackgroundLocationBanner() {
  const { t } = useTranslation();
  const { location, device } = useRuntime();
  const { permission, canRequestBackground } = useAtomValue(locationAccessAtom);
  if (permission !== "foreground") return null;

  const action = canRequestBackground
    ? { label: t("glasses.backgroundLocation.allow"), onPress: () => void location.requestBackgroundPermission() }
    : { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };
  return (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      message={t("glasses.backgroundLocation.message")}
      action={action}
    />
  );
}
