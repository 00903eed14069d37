import { useTranslation } from "react-i18next";
import { accuracyTextAtom, gpsStateAtom, locationBlockerAtom } from "@/atoms/location-atoms";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { tripStatusAtom } from "@/atoms/trip-atoms";
import { Text } from "@/components/common/text";
import { useLiveValue } from "@/hooks/use-live-value";

interface Props {
  maxTextScale?: number;
  warningVariant?: "control" | "screenTitle";
}

function Pace({ maxTextScale }: Props) {
  const { text } = useLiveValue(measurementAtoms.pace);
  return (
    <Text variant="caption" color="secondaryText" isTabular maxFontSizeMultiplier={maxTextScale}>
      {text}
    </Text>
  );
}

/** The pace, unless there is something more urgent to say. */
export function SpeedCaption({ maxTextScale, warningVariant = "control" }: Props) {
  const { t } = useTranslation();
  const blocker = useLiveValue(locationBlockerAtom);
  const gpsState = useLiveValue(gpsStateAtom);
  const accuracy = useLiveValue(accuracyTextAtom);
  const tripStatus = useLiveValue(tripStatusAtom);

  function getWarning(): string | null {
    if (blocker) return t(`common.locationBlocker.${blocker}`);
    if (gpsState === "waiting") return t("dashboard.waitingForGps");
    if (gpsState === "weak") return t("dashboard.weakFix", { accuracy });
    return tripStatus === "paused" || tripStatus === "autoPaused" ? t(`dashboard.status.${tripStatus}`) : null;
  }

  const warning = getWarning();
  if (!warning) return <Pace maxTextScale={maxTextScale} />;
  return (
    <Text
      variant={warningVariant}
      color="accent"
      maxFontSizeMultiplier={maxTextScale}
      // The accuracy of a weak fix changes every second.
      aria-live={gpsState === "weak" ? "off" : "polite"}
      testID="speed-warning"
    >
      {warning}
    </Text>
  );
}
