import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import type { SearchFailure } from "@/atoms/destination-atoms";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import type { IconName } from "@/components/common/icon";
import { useRuntime } from "@/hooks/use-runtime";

export function SearchFailureBanner({ failure, searchText }: { failure: SearchFailure; searchText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { destinations, device, location } = useRuntime();
  const { permission } = useAtomValue(locationAccessAtom);

  const retry = { label: t("common.retry"), onPress: () => void destinations.submitSearch(searchText) };
  const openSettings = { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };
  const openMaps = { label: t("navigation.openOfflineMaps"), onPress: () => navigation.navigate("OfflineMaps") };
  const allow = { label: t("navigation.location.allow"), onPress: () => void location.requestForegroundPermission() };
  const pickAgain = { label: t("navigation.sources.anotherContact"), onPress: () => void destinations.pickContact() };
  const locationActions = { undetermined: allow, denied: openSettings, foreground: retry, background: retry };
  const variants: Record<SearchFailure, { icon: IconName; action?: typeof openMaps }> = {
    noConnection: { icon: "wifi-off", action: retry },
    noGeocoder: { icon: "magnify-close", action: openMaps },
    needsLocation: { icon: "map-marker-off-outline", action: locationActions[permission] },
    noMatch: { icon: "magnify-close" },
    contactsDenied: { icon: "account-lock-outline", action: openSettings },
    contactUnreadable: { icon: "account-lock-outline", action: openSettings },
    contactHasNoAddress: { icon: "account-question-outline", action: pickAgain },
  };
  return (
    <Banner
      tone="warning"
      message={t(`navigation.searchFailure.${failure}`)}
      {...variants[failure]}
      // With text in the field, its own button clears the failure.
      onDismiss={searchText === "" ? () => void destinations.changeSearchText("") : undefined}
      testID="search-failure"
    />
  );
}
