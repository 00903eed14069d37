import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/common/banner";
import { useLocationBlocker } from "@/hooks/use-location-blocker";
import { BackgroundLocationBanner } from "./background-location-banner";

/** Says what limits guidance's access to location, if anything does, and leads to the remedy. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { blocker, resolveBlocker } = useLocationBlocker();
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);

  if (blocker) {
    return (
      <Banner
        tone={blocker === "undetermined" ? "warning" : "error"}
        icon="map-marker-off-outline"
        message={t(`navigation.location.${blocker}`)}
        action={{
          label: t(blocker === "undetermined" ? "navigation.location.allow" : "common.openSettings"),
          onPress: resolveBlocker,
        }}
      />
    );
  }
  if (isWarningDismissed) return null;
  return (
    <BackgroundLocationBanner
      message={t("navigation.location.foregroundOnly")}
      onDismiss={() => setIsWarningDismissed(true)}
    />
  );
}
