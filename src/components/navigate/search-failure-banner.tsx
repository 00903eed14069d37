import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import type { SearchFailure } from "@/atoms/destination-atoms";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import type { IconName } from "@/components/common/icon";
import { useOpenMapWithHint } from "@/hooks/use-open-map-with-hint";
import { useRuntime } from "@/hooks/use-runtime";

export function SearchFailureBanner({ failure, searchText }: { failure: SearchFailure; searchText: string }) {
  const { t } = useTranslation();
  const { destinations, device, location, map } = useRuntime();
  const openMap = useOpenMapWithHint(t("navigation.sources.mapHint"));
  const canRequestLocation = useAtomValue(locationAccessAtom).permission === "undetermined";

  const retry = { label: t("common.retry"), onPress: () => void destinations.submitSearch(searchText) };
  const pickOnMap = map.isPressSupported ? { label: t("navigation.openMap"), onPress: openMap } : undefined;
  const openSettings = { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };
  const allow = { label: t("navigation.location.allow"), onPress: () => void location.requestForegroundPermission() };
  const pickAgain = { label: t("navigation.sources.anotherContact"), onPress: () => void destinations.pickContact() };
  const variants: Record<SearchFailure, { icon: IconName; action: typeof pickOnMap }> = {
    noConnection: { icon: "wifi-off", action: retry },
    noGeocoder: { icon: "magnify-close", action: pickOnMap },
    needsLocation: { icon: "map-marker-off-outline", action: canRequestLocation ? allow : openSettings },
    noMatch: { icon: "magnify-close", action: pickOnMap },
    contactsDenied: { icon: "account-lock-outline", action: openSettings },
    contactUnreadable: { icon: "account-lock-outline", action: openSettings },
    contactHasNoAddress: { icon: "account-question-outline", action: pickAgain },
  };
  return (
    <Banner
      tone="warning"
      message={t(`navigation.searchFailure.${failure}`)}
      {...variants[failure]}
      testID="search-failure"
    />
  );
}
