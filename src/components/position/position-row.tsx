import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { gpsStateAtom } from "@/atoms/dashboard-atoms";
import { lastKnownFixAtom } from "@/atoms/location-atoms";
import { Icon } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { useLiveValue } from "@/hooks/use-live-value";
import { useSetting } from "@/hooks/use-setting";
import { DaylightSummary } from "./daylight-summary";
import { PositionSheet } from "./position-sheet";

/** A hundredth of a degree moves sunset by seconds, so sun times need not be computed at every fix. */
function roundToHundredth(angleDeg: number): number {
  return Math.round(angleDeg * 100) / 100;
}

function PositionText({ children }: { children: string }) {
  return (
    <View style={styles.position}>
      <Icon name="map-marker-outline" size={20} color="secondaryText" />
      <Text variant="captionStrong" isTabular style={styles.positionText}>
        {children}
      </Text>
    </View>
  );
}

export function PositionRow() {
  const { t } = useTranslation();
  const fix = useLiveValue(lastKnownFixAtom);
  const isLive = useLiveValue(gpsStateAtom) === "good";
  const [format] = useSetting("coordinateFormat");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!fix) {
    return (
      <Panel isPadded={false} style={styles.row}>
        <PositionText>{t("dashboard.openSkyHint")}</PositionText>
      </Panel>
    );
  }
  return (
    <Panel isPadded={false}>
      <Touchable onPress={() => setIsSheetOpen(true)} testID="position-row" style={styles.row}>
        <PositionText>{isLive ? formatCoordinates(fix, format).text : t("trek.position.lastKnown")}</PositionText>
        <DaylightSummary lat={roundToHundredth(fix.lat)} lon={roundToHundredth(fix.lon)} />
      </Touchable>
      {isSheetOpen && <PositionSheet fix={fix} onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: SPACING.tight,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  position: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, maxWidth: "100%" },
  positionText: { flexShrink: 1 },
});
