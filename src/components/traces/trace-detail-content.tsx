import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { Button } from "@/components/common/button";
import { ButtonRow } from "@/components/common/button-row";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { MapPanel } from "@/components/map/map-panel";
import { TraceMap } from "@/components/map/trace-map";
import { TraceDirectionSheet } from "@/components/navigate/trace-direction-sheet";
import { LARGE_TOUCH_TARGET_SIZE, SPACING } from "@/constants/layout";
import { listProfileQuantities, type ProfileSample } from "@/domain/traces/profile";
import type { TraceDetail } from "@/domain/traces/summary";
import { DISTANCE_UNITS } from "@/domain/units/units";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useRuntime } from "@/hooks/use-runtime";
import { useShowTraceOnMap } from "@/hooks/use-show-trace-on-map";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { ProfilePanel } from "./profile-panel";
import { SplitsPanel } from "./splits-panel";
import { TraceStatisticsPanel } from "./trace-statistics-panel";

const MAP_HEIGHT_FRACTION = 0.3;
const MAP_MIN_HEIGHT = 170;

/** From this width, in landscape at normal text size, the statistics stand beside the map and the buttons share a row. */
const WIDE_MIN_WIDTH = 650;
const THREE_COLUMN_MIN_WIDTH = 360;

/** The window heights, at normal text size, below which buttons scroll with the content instead of covering it. */
const PINNED_MIN_HEIGHT = { primary: 400, secondary: 700 };

function SecondaryButtons({ traceId, buttonStyle }: { traceId: string; buttonStyle?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { gpx } = useRuntime();
  const showOnMap = useShowTraceOnMap(traceId);
  return (
    <ButtonRow
      buttons={[
        {
          label: t("traces.showOnMap"),
          icon: "map-outline",
          variant: "secondary",
          style: buttonStyle,
          onPress: showOnMap,
          testID: "show-trace-on-map",
        },
        {
          label: t("traces.exportGpx"),
          icon: "export-variant",
          variant: "secondary",
          style: buttonStyle,
          onPress: () => void gpx.exportTrace(traceId),
          testID: "export-gpx",
        },
      ]}
    />
  );
}

export function TraceDetailContent({ detail: { trace, segments, profile, splits } }: { detail: TraceDetail }) {
  const { t } = useTranslation();
  const { speedUnit } = useAtomValue(settingsAtom);
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  const { width: windowWidth, height, fontScale } = useWindowLayout();
  const { width, onLayout } = useLayoutSize();
  const [touchedSample, setTouchedSample] = useState<ProfileSample | null>(null);
  const [isDirectionSheetOpen, setIsDirectionSheetOpen] = useState(false);

  // The sample may belong to the previously selected trace, or to a part that has since been trimmed.
  const cursor = touchedSample && profile.includes(touchedSample) ? touchedSample : null;
  const isPrimaryPinned = height / fontScale >= PINNED_MIN_HEIGHT.primary;
  const isSecondaryPinned = height / fontScale >= PINNED_MIN_HEIGHT.secondary;
  const isWide = windowWidth > height && width / fontScale >= WIDE_MIN_WIDTH;
  // A trace without a profile has too few statistics to fill a column.
  const areStatisticsBeside = isWide && listProfileQuantities(profile).length > 0;
  const isNarrow = windowWidth / fontScale < THREE_COLUMN_MIN_WIDTH;
  const mapMinHeight = Math.max(height * MAP_HEIGHT_FRACTION, MAP_MIN_HEIGHT);

  const followButton = isNavigationSupported && (
    <Button
      label={t("navigation.trace.followThis")}
      icon="navigation-variant"
      isLarge
      onPress={() => setIsDirectionSheetOpen(true)}
      testID="follow-trace"
    />
  );
  const hasFooter = isSecondaryPinned || (isPrimaryPinned && isNavigationSupported);
  return (
    <>
      <ScrollView onLayout={onLayout} contentContainerStyle={styles.content} testID="trace-detail">
        <View style={styles.mapRow}>
          <View style={[styles.fill, { minHeight: mapMinHeight }]}>
            <MapPanel>
              <TraceMap segments={segments} cursor={cursor} />
            </MapPanel>
          </View>
          {areStatisticsBeside && <TraceStatisticsPanel trace={trace} columnCount={2} style={styles.sideColumn} />}
        </View>
        <ProfilePanel samples={profile} cursor={cursor} onCursorChange={setTouchedSample} />
        {!areStatisticsBeside && <TraceStatisticsPanel trace={trace} columnCount={isNarrow ? 2 : 3} />}
        {!isSecondaryPinned && <SecondaryButtons traceId={trace.id} />}
        {!isPrimaryPinned && followButton}
        <SplitsPanel key={trace.id} trace={trace} splits={splits[DISTANCE_UNITS[speedUnit].long]} />
      </ScrollView>
      {hasFooter && (
        <SnackbarAnchor style={[styles.footer, isWide && styles.wideFooter]}>
          {isSecondaryPinned && (
            <View style={isWide && styles.fill}>
              <SecondaryButtons traceId={trace.id} buttonStyle={isWide && styles.largeButton} />
            </View>
          )}
          {followButton && <View style={isWide && styles.sideColumn}>{followButton}</View>}
        </SnackbarAnchor>
      )}
      {isDirectionSheetOpen && (
        <TraceDirectionSheet traceId={trace.id} onClose={() => setIsDirectionSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  mapRow: { flexGrow: 1, flexDirection: "row", gap: SPACING.gap },
  sideColumn: { width: "38%", minWidth: 270 },
  footer: { gap: SPACING.gap, marginHorizontal: SPACING.screen, marginVertical: SPACING.gap },
  wideFooter: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  largeButton: { minHeight: LARGE_TOUCH_TARGET_SIZE },
  fill: { flex: 1 },
});
