import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dashboardModalAtom } from "@/atoms/overlay-atoms";
import { coarseLatAtom, coarseLonAtom, livePositionTextAtom } from "@/atoms/position-atoms";
import { Icon } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useLiveValue } from "@/hooks/use-live-value";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";
import { DaylightSummary } from "./daylight-summary";

/** At normal text size. With less room, the daylight summary moves below the position. */
const MIN_POSITION_WIDTH = 140;

/** Leaves the space between latitude and longitude as the only line break. */
function preventBreaksInAngles(text: string): string {
  return text.replace(/[°′″] /g, preventLineBreaks);
}

function PositionText({ children }: { children: string }) {
  const { fontScale } = useWindowLayout();
  return (
    <View style={[styles.position, { flexBasis: MIN_POSITION_WIDTH * fontScale }]}>
      <Icon name="map-marker-outline" size={20} color="secondaryText" />
      <Text variant="captionStrong" isTabular style={styles.positionText}>
        {preventBreaksInAngles(children)}
      </Text>
    </View>
  );
}

export function PositionRow() {
  const { t } = useTranslation();
  const positionText = useLiveValue(livePositionTextAtom);
  const lat = useLiveValue(coarseLatAtom);
  const lon = useLiveValue(coarseLonAtom);
  const openModal = useSetAtom(dashboardModalAtom);

  if (lat === null || lon === null) {
    return (
      <Panel isPadded={false} style={styles.row}>
        <PositionText>{t("dashboard.openSkyHint")}</PositionText>
      </Panel>
    );
  }
  return (
    <Panel isPadded={false}>
      <Touchable onPress={() => openModal("position")} testID="position-row" style={styles.row}>
        <PositionText>{positionText ?? t("trek.position.lastKnown")}</PositionText>
        <DaylightSummary lat={lat} lon={lon} />
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.tight,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  position: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap, maxWidth: "100%" },
  positionText: { flexShrink: 1 },
});
