import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import type { Fix } from "@/domain/location/fix";
import { useFormatter } from "@/hooks/use-formatter";
import { useReportFailure } from "@/hooks/use-report-failure";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";

const COPIED_LABEL_DURATION_MS = 3000;

interface Props {
  fix: Fix;
  /** Only a live position can be marked. */
  isLive: boolean;
  coordinatesText: string;
  formatName: string;
  onClose: () => void;
}

export function PositionActions({ fix, isLive, coordinatesText, formatName, onClose }: Props) {
  const { t } = useTranslation();
  const { scheduler, textSharing, waypoints } = useRuntime();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { isShort } = useWindowLayout();
  const reportFailure = useReportFailure();
  const [isCopied, setIsCopied] = useState(false);
  useEffect(
    () => (isCopied ? scheduler.scheduleTask(COPIED_LABEL_DURATION_MS, () => setIsCopied(false)) : undefined),
    [isCopied, scheduler],
  );

  function copyPosition() {
    textSharing.copyText(coordinatesText).then(() => setIsCopied(true), reportFailure);
  }

  function sharePosition() {
    const description = t("trek.position.shareText", {
      coordinates: coordinatesText,
      format: formatName,
      accuracy: formatter.formatAltitude(fix.hAccM).text,
      date: formatter.formatDate(fix.ts),
      time: formatter.formatTime(fix.ts),
    });
    textSharing.shareText(`${description}\ngeo:${fix.lat.toFixed(5)},${fix.lon.toFixed(5)}`).catch(reportFailure);
  }

  function openWaypoints() {
    onClose();
    navigation.navigate("Waypoints");
  }

  function markPosition() {
    onClose();
    void waypoints.markCurrentPosition();
  }

  const markButton: ButtonProps = {
    label: t("trek.waypoints.mark"),
    icon: "flag-plus-outline",
    isLarge: !isShort,
    onPress: markPosition,
    testID: "position-mark",
  };
  return (
    <ButtonRow
      buttons={[
        {
          label: t(isCopied ? "trek.position.copied" : "trek.position.copy"),
          icon: isCopied ? "check" : "content-copy",
          variant: "secondary",
          onPress: copyPosition,
          testID: "position-copy",
        },
        {
          label: t("trek.position.share"),
          icon: "export-variant",
          variant: "secondary",
          onPress: sharePosition,
          testID: "position-share",
        },
        {
          label: t("trek.waypoints.title"),
          icon: "flag-outline",
          variant: "secondary",
          onPress: openWaypoints,
          testID: "position-waypoints",
        },
        ...(isLive ? [markButton] : []),
      ]}
    />
  );
}
