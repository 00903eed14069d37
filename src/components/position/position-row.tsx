import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { coarseLatAtom, coarseLonAtom, livePositionTextAtom } from "@/atoms/position-atoms";
import { Icon } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useLiveValue } from "@/hooks/use-live-value";
import { DaylightSummary } from "./daylight-summary";
import { PositionSheet } from "./position-sheet";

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
  const positionText = useLiveValue(livePositionTextAtom);
  const lat = useLiveValue(coarseLatAtom);
  const lon = useLiveValue(coarseLonAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (lat === null || lon === null) {
    return (
      <Panel isPadded={false} style={styles.row}>
        <PositionText>{t("dashboard.openSkyHint")}</PositionText>
      </Panel>
    );
  }
  return (
    <Panel isPadded={false}>
      <Touchable onPress={() => setIsSheetOpen(true)} testID="position-row" style={styles.row}>
        <PositionText>{positionText ?? t("trek.position.lastKnown")}</PositionText>
        <DaylightSummary lat={lat} lon={lon} />
      </Touchable>
      {isSheetOpen && <PositionSheet onClose={() => setIsSheetOpen(false)} />}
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
